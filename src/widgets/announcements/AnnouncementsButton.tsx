import Bell from 'lucide-react-native/icons/bell';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {useLatestAnnouncements, useUnreadIds} from '../../features/api/announcementsApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {IconButton} from '../../shared/ui/Button';

/** The bell on the gradient header. It is marked while one of the latest announcements is unread. */
export const AnnouncementsButton = () => {
  const {t} = useTranslation('announcements');
  const navigation = useAppNavigation();
  const hasUnread = useUnreadIds(useLatestAnnouncements().data).length > 0;

  return (
    <View>
      <IconButton
        label={t(hasUnread ? 'bellWithUnread' : 'title')}
        icon={Bell}
        color="onBrand"
        onPress={() => navigation.navigate('Announcements')}
      />
      {hasUnread && <View style={styles.unreadMark} />}
    </View>
  );
};

const styles = StyleSheet.create({
  unreadMark: {
    position: 'absolute',
    top: spacing.small,
    end: spacing.small,
    width: 14,
    height: 14,
    borderWidth: 2,
    borderColor: colors.onBrand,
    borderRadius: radii.pill,
    backgroundColor: colors.red,
    pointerEvents: 'none',
  },
});
