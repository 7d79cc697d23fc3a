import {union} from 'es-toolkit';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useTranslation} from 'react-i18next';

import {getCareTeamConversationId} from '../../../domain/messages/conversation';
import {useConversations} from '../../features/api/messagesApi';
import {useFailedMessages} from '../../features/messages/useUnsentMessages';
import {useAppNavigation} from '../../features/navigation/routes';
import {useMember} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {ConversationRow, PinnedConversationRow} from './ConversationRow';
import {EmergencyNote} from './EmergencyNote';

/** A family's care teams, then threads with unsent messages. Both are known without a network. */
const usePinnedIds = (): string[] => {
  const careTeamIds = useMember().residentIds.map(getCareTeamConversationId);
  const unsentIds = useFailedMessages().map(({conversationId}) => conversationId);
  return union(careTeamIds, unsentIds);
};

type ConversationListProps = {selectedId?: string; onSelect: (conversationId: string) => void};

export const ConversationList = ({selectedId, onSelect}: ConversationListProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const navigation = useAppNavigation();
  const conversations = useConversations();
  const pinnedIds = usePinnedIds();
  const unpinned = conversations.data?.filter(({id}) => !pinnedIds.includes(id));

  const getRowProps = (conversationId: string) => ({
    conversationId,
    isSelected: conversationId === selectedId,
    onPress: () => onSelect(conversationId),
  });

  return (
    <Screen
      title={t('common:tabs.Messages')}
      action={
        <Button
          label={t('new.button')}
          aria-label={t('new.title')}
          variant="secondary"
          icon={SquarePen}
          onPress={() => navigation.navigate('NewConversation')}
        />
      }
    >
      <DataList
        source={{...conversations, data: unpinned}}
        header={
          <>
            <EmergencyNote />
            {pinnedIds.map(id => (
              <PinnedConversationRow key={id} {...getRowProps(id)} />
            ))}
          </>
        }
        renderItem={conversation => (
          <ConversationRow conversation={conversation} {...getRowProps(conversation.id)} />
        )}
        empty={
          <>
            {pinnedIds.length === 0 && (
              <EmptyState
                icon={MessageCircle}
                title={t('empty.title')}
                message={t('empty.message')}
              />
            )}
          </>
        }
      />
    </Screen>
  );
};
