import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {MAX_EXACT_UNREAD_COUNT} from '../../../domain/messages/activity';
import {useConversations} from '../../features/api/messagesApi';
import {useUnreadCount} from '../../features/messages/useUnread';
import {colors} from '../../shared/theme/colors';
import {radii} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';

/** A larger badge would cover the tab's icon, which does not scale. */
const MAX_TAB_TEXT_SCALE = 1.3;

type UnreadBadgeProps = {count: number; isOnTab?: boolean};

export const UnreadBadge = ({count, isOnTab}: UnreadBadgeProps) => {
  const {t} = useTranslation('messages');
  if (count === 0) {
    return null;
  }
  const countText = count > MAX_EXACT_UNREAD_COUNT ? `${MAX_EXACT_UNREAD_COUNT}+` : String(count);
  return (
    <View
      role="img"
      aria-label={t('unread', {countText})}
      style={[styles.badge, isOnTab && styles.onTab]}
    >
      <AppText
        variant={isOnTab ? 'tab' : 'label'}
        color="onBrand"
        isCentered
        maxFontSizeMultiplier={isOnTab ? MAX_TAB_TEXT_SCALE : undefined}
      >
        {countText}
      </AppText>
    </View>
  );
};

/** Counts over the first page of conversations, whose listener the list shares. */
export const MessagesTabBadge = () => (
  <UnreadBadge count={useUnreadCount(useConversations().data ?? [])} isOnTab />
);

const styles = StyleSheet.create({
  badge: {
    minWidth: 25,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.blue,
  },
  onTab: {position: 'absolute', top: -4, end: 4, minWidth: 20, paddingVertical: 1},
});
