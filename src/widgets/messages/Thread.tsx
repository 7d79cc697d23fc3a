import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useConversation, useMessages} from '../../features/api/messagesApi';
import {useMessaging} from '../../features/messages/MessagingProvider';
import {useIsScreenVisible} from '../../features/messages/useIsScreenVisible';
import {useMarkAsRead} from '../../features/messages/useUnread';
import {spacing} from '../../shared/theme/metrics';
import {combineSources} from '../../shared/ui/DataView';
import {ErrorNotice, Notice} from '../../shared/ui/Notice';
import {Screen} from '../../shared/ui/screen/Screen';
import {Composer} from './Composer';
import {MessageList} from './MessageList';
import {ThreadHeader} from './ThreadHeader';

type ThreadProps = {conversationId: string};

export const Thread = ({conversationId}: ThreadProps) => {
  const {t} = useTranslation(['messages', 'common']);
  const {player} = useMessaging();
  const isVisible = useIsScreenVisible();
  const liveConversation = useConversation(conversationId);
  const messages = useMessages(conversationId);
  const conversation = liveConversation.data ?? null;
  const {hasError, retry} = combineSources(null, [liveConversation, messages]);
  const isAlone = conversation?.kind !== 'careTeam' && conversation?.memberIds.length === 1;

  useMarkAsRead(isVisible && messages.data ? conversation : null);
  useEffect(() => (isVisible ? () => player.stopClip() : undefined), [isVisible, player]);

  const renderFooter = () => {
    if (hasError) {
      return (
        <ErrorNotice
          message={t('unavailable')}
          action={{label: t('common:retry'), onPress: retry}}
        />
      );
    }
    if (isAlone) {
      return <Notice tone="muted" message={t('othersLeft')} />;
    }
    return <Composer conversationId={conversationId} isVisible={isVisible} />;
  };

  return (
    <Screen title="" action={<ThreadHeader conversation={conversation} />}>
      <MessageList conversationId={conversationId} messages={messages} />
      <View style={styles.footer}>{renderFooter()}</View>
    </Screen>
  );
};

const styles = StyleSheet.create({footer: {flexShrink: 1, paddingBottom: spacing.gutter}});
