import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {shortenForPreview} from '../../../domain/messages/activity';
import type {Conversation} from '../../../domain/messages/conversation';
import type {MessageContent} from '../../../domain/messages/message';
import {isolateText} from '../../../domain/text/isolate';
import {useConversation} from '../../features/api/messagesApi';
import {useFormat} from '../../features/localisation/useFormat';
import {getDraftContent, isDraftBlank} from '../../features/messages/draft';
import {isBeingSent} from '../../features/messages/messageQueue';
import {useDraft} from '../../features/messages/useDraft';
import {useUnreadCount} from '../../features/messages/useUnread';
import {useUnsentMessages} from '../../features/messages/useUnsentMessages';
import {useMember} from '../../features/session/useSession';
import {useIsOnline} from '../../shared/hooks/useIsOnline';
import {type ColorName, colors, tints} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Column, Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';
import {UnreadBadge} from './UnreadBadge';
import {useConversationHeading} from './useConversationHeading';

type Preview = {label: string; content: Pick<MessageContent, 'kind' | 'text'>; color?: ColorName};

/** What waits on this device comes before the conversation's last message. */
const usePreview = (conversationId: string, conversation: Conversation | null): Preview | null => {
  const {t} = useTranslation('messages');
  const member = useMember();
  const isOnline = useIsOnline();
  const draft = useDraft(conversationId);
  const [unsent] = useUnsentMessages(conversationId);
  const lastMessage = conversation?.lastMessage;

  if (unsent) {
    const content = getDraftContent(unsent);
    const isSending = isBeingSent(unsent, isOnline);
    return isSending ? {label: t('you'), content} : {label: t('notSent'), content, color: 'red'};
  }
  if (!isDraftBlank(draft)) {
    return {label: t('draft'), content: getDraftContent(draft), color: 'amber'};
  }
  if (!lastMessage) {
    return null;
  }
  if (lastMessage.senderId === member.id) {
    return {label: t('you'), content: lastMessage};
  }
  return {
    label: conversation.kind === 'direct' ? '' : lastMessage.senderName,
    content: lastMessage,
  };
};

type ConversationRowProps = {
  conversationId: string;
  conversation: Conversation | null;
  isSelected: boolean;
  onPress: () => void;
};

export const ConversationRow = ({
  conversationId,
  conversation,
  isSelected,
  onPress,
}: ConversationRowProps) => {
  const {t} = useTranslation('messages');
  const {formatTimeOrDay} = useFormat();
  const {title, subtitle, avatar} = useConversationHeading(conversation);
  const preview = usePreview(conversationId, conversation);
  const unreadCount = useUnreadCount(conversation ? [conversation] : []);

  const formatPreview = ({label, content}: Preview): string => {
    const text = content.text
      ? shortenForPreview(content.text)
      : t(content.kind === 'voice' ? 'voiceMessage' : 'photo');
    return isolateText(label ? t('preview', {label, text}) : text);
  };

  return (
    <Tappable onPress={onPress} style={[styles.row, isSelected && styles.selected]}>
      {avatar}
      <Column gap="none" isFilling>
        <View style={styles.titleRow}>
          <AppText variant="name" style={styles.title}>
            {title}
          </AppText>
          {conversation?.lastMessageAt && (
            <AppText variant="caption">{formatTimeOrDay(conversation.lastMessageAt)}</AppText>
          )}
        </View>
        {subtitle ? <AppText variant="caption">{subtitle}</AppText> : null}
        <Row gap="small" isSpread>
          <AppText color={preview?.color ?? (unreadCount > 0 ? 'ink' : 'muted')}>
            {preview ? formatPreview(preview) : t('writeMessage')}
          </AppText>
          <UnreadBadge count={unreadCount} />
        </Row>
      </Column>
    </Tappable>
  );
};

/** A row that loads its own conversation, and can be opened even if that fails. */
export const PinnedConversationRow = (props: Omit<ConversationRowProps, 'conversation'>) => (
  <ConversationRow {...props} conversation={useConversation(props.conversationId).data ?? null} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.gutter,
    padding: spacing.gutter,
    paddingEnd: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  selected: {backgroundColor: tints.blue},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.small,
  },
  title: {flexGrow: 1, flexBasis: 130},
});
