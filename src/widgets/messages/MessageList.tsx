import type {FlashListRef} from '@shopify/flash-list';
import {upperFirst} from 'es-toolkit';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useEffect, useMemo, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Message} from '../../../domain/messages/message';
import type {LocalDate} from '../../../domain/time/localDate';
import type {LivePages} from '../../features/api/live/useLive';
import {useFormat} from '../../features/localisation/useFormat';
import {
  addCommittedMessages,
  buildThreadItems,
  type ThreadItem,
} from '../../features/messages/threadItems';
import {useCommittedMessages} from '../../features/messages/useCommittedMessages';
import {useUnsentMessages} from '../../features/messages/useUnsentMessages';
import {useFacility} from '../../features/session/useSession';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {LoadStatus} from '../../shared/ui/DataView';
import {EmptyState} from '../../shared/ui/EmptyState';
import {Column} from '../../shared/ui/Layout';
import {RecyclingList} from '../../shared/ui/RecyclingList';
import {EmergencyNote} from './EmergencyNote';
import {SentMessage} from './SentMessage';
import {UnsentMessageItem} from './UnsentMessageItem';

const SCROLL_BEHAVIOR = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.3,
  animateAutoScrollToBottom: false,
};

type DayMarkProps = {date: LocalDate};

const DayMark = ({date}: DayMarkProps) => (
  <AppText
    role="heading"
    aria-level={2}
    variant="label"
    color="muted"
    isCentered
    style={styles.day}
  >
    {upperFirst(useFormat().formatDay(date))}
  </AppText>
);

const renderItem = ({item}: {item: ThreadItem}) => (
  <View style={styles.item}>
    {item.type === 'day' && <DayMark date={item.id} />}
    {item.type === 'sent' && <SentMessage message={item.message} />}
    {item.type === 'unsent' && <UnsentMessageItem message={item.message} />}
  </View>
);

const getItemKey = (item: ThreadItem): string => item.id;

const getItemType = (item: ThreadItem): string => item.type;

type MessageListProps = {conversationId: string; messages: LivePages<Message>};

export const MessageList = ({conversationId, messages}: MessageListProps) => {
  const {t} = useTranslation('messages');
  const {timezone} = useFacility();
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const unsent = useUnsentMessages(conversationId);
  const committed = useCommittedMessages(conversationId);
  const items = useMemo(
    () => buildThreadItems(addCommittedMessages(messages.data ?? [], committed), unsent, timezone),
    [committed, messages.data, timezone, unsent],
  );

  const newestUnsentId = unsent.at(-1)?.clientId;
  useEffect(() => {
    if (newestUnsentId) {
      listRef.current?.scrollToEnd({animated: false});
    }
  }, [newestUnsentId]);

  const header = (
    <Column style={styles.item}>
      {!messages.hasError && <LoadStatus source={messages} />}
      {messages.data && items.length === 0 && (
        <EmptyState icon={MessageCircle} title={t('empty.title')} message={t('empty.thread')} />
      )}
      {messages.hasMore && (
        <Button label={t('showEarlier')} variant="link" onPress={messages.loadMore} />
      )}
    </Column>
  );

  return (
    <View style={styles.list}>
      <RecyclingList
        // The list scrolls to its end only at its first layout, so it remounts once loaded.
        key={messages.data ? 'loaded' : 'loading'}
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        ListHeaderComponent={header}
        ListFooterComponent={EmergencyNote}
        maintainVisibleContentPosition={SCROLL_BEHAVIOR}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  list: {flex: 1},
  item: {paddingBottom: spacing.small},
  day: {paddingVertical: spacing.tiny},
});
