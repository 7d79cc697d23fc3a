import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {TabRoutes} from '../../features/navigation/routes';
import {colors, tints} from '../../shared/theme/colors';
import {contentWidths, radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';
import {TAB_SCREENS} from '../routes/tabScreens';

/** Unlike the library's bar, this one grows and wraps with the system text size. */
export const TabBar = ({state, navigation, insets}: BottomTabBarProps) => {
  const {t} = useTranslation();

  return (
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" aria-label={t('mainMenu')} style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabRoutes;
          const {icon, badge: TabBadge} = TAB_SCREENS[name];
          const isSelected = index === state.index;
          const color = isSelected ? 'blue' : 'muted';
          return (
            <Tappable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View collapsable={false} style={[styles.pill, isSelected && styles.selectedPill]}>
                <Icon icon={icon} color={color} size={24} />
                {TabBadge && <TabBadge />}
              </View>
              <AppText variant="tab" color={color} isCentered>
                {t(`tabs.${name}`)}
              </AppText>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {borderTopWidth: 1, borderColor: colors.track, backgroundColor: colors.card},
  tabs: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'center',
    width: '100%',
    maxWidth: contentWidths.form,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.small,
  },
  pill: {paddingHorizontal: spacing.card, paddingVertical: spacing.tiny, borderRadius: radii.pill},
  selectedPill: {backgroundColor: tints.blue},
});
