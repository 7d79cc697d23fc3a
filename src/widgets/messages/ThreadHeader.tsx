import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Conversation} from '../../../domain/messages/conversation';
import {AppText} from '../../shared/ui/AppText';
import {IconButton} from '../../shared/ui/Button';
import {Column, Row} from '../../shared/ui/Layout';
import {MembersSheet} from './MembersSheet';
import {useConversationHeading} from './useConversationHeading';

type ThreadHeaderProps = {conversation: Conversation | null};

export const ThreadHeader = ({conversation}: ThreadHeaderProps) => {
  const {t} = useTranslation('messages');
  const {title, subtitle} = useConversationHeading(conversation);
  const [isShowingMembers, setIsShowingMembers] = useState(false);

  return (
    <Row gap="none" isFilling>
      <Column gap="none" isFilling>
        <AppText role="heading" variant="name">
          {title}
        </AppText>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
      </Column>
      {conversation && (
        <IconButton
          label={t('members.title')}
          icon={Users}
          color="blue"
          onPress={() => setIsShowingMembers(true)}
        />
      )}
      {conversation && isShowingMembers && (
        <MembersSheet
          memberIds={conversation.memberIds}
          onClose={() => setIsShowingMembers(false)}
        />
      )}
    </Row>
  );
};
