import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {type ReactNode, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';

import {useFormat} from '../../features/localisation/useFormat';
import {useFailedMessages} from '../../features/messages/useUnsentMessages';
import {useAppNavigation} from '../../features/navigation/routes';
import {useIsSyncBlocked} from '../../features/outbox/useIsSyncBlocked';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useAppSelector} from '../../features/redux/store';
import {useMember} from '../../features/session/useSession';
import {useAnnouncement} from '../../shared/hooks/useAnnouncement';
import {tints} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';

const useBanner = (): {message: string; needsAttention: boolean; isAboutMessages: boolean} => {
  const {t} = useTranslation(['outbox', 'messages']);
  const {joinParts} = useFormat();
  const member = useMember();
  const isOffline = useIsSyncBlocked();
  const hasUnreadableRecords = useAppSelector(state => state.outbox.hasUnreadableRecords);
  const pending = useOutboxRecords(record => record.status === 'pending');
  const rejectedCount = useOutboxRecords(record => record.status === 'rejected').length;
  const messageCount = useFailedMessages().length;
  const colleagueCount = pending.filter(record => record.memberId !== member.id).length;

  const message = joinParts(
    isOffline && t('banner.offline', {pendingCount: pending.length}),
    !isOffline && colleagueCount > 0 && t('banner.colleagues', {entryCount: colleagueCount}),
    rejectedCount > 0 && t('banner.rejected', {entryCount: rejectedCount}),
    hasUnreadableRecords && t('banner.unreadable'),
    messageCount > 0 && t('messages:banner', {count: messageCount}),
  );
  const needsAttention = rejectedCount > 0 || hasUnreadableRecords;
  const isAboutMessages = messageCount > 0 && pending.length === 0 && !needsAttention;
  return {message, needsAttention, isAboutMessages};
};

type SyncBannerLayoutProps = {children: ReactNode};

/** Shows the offline banner above every screen. The banner then takes over the top safe area. */
export const SyncBannerLayout = ({children}: SyncBannerLayoutProps) => {
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();
  const {message, needsAttention, isAboutMessages} = useBanner();
  const isShown = message !== '';
  const tone = needsAttention ? 'red' : 'amber';
  const contentInsets = useMemo(() => (isShown ? {...insets, top: 0} : insets), [insets, isShown]);
  useAnnouncement(message);

  const handlePress = () =>
    isAboutMessages
      ? navigation.navigate('Tabs', {screen: 'Messages'}, {pop: true})
      : navigation.navigate('Outbox');

  return (
    <>
      <View role="status">
        {isShown && (
          <Tappable
            onPress={handlePress}
            style={[styles.banner, {paddingTop: insets.top, backgroundColor: tints[tone]}]}
          >
            <Icon icon={needsAttention ? TriangleAlert : CloudOff} color={tone} size={20} />
            <AppText variant="label" color={tone}>
              {message}
            </AppText>
          </Tappable>
        )}
      </View>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.gutter,
  },
});
