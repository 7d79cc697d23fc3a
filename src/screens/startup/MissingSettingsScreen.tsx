import {StyleSheet, Text, View} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {spacing} from '../../shared/theme/metrics';
import {typography} from '../../shared/theme/typography';

type MissingSettingsScreenProps = {settingNames: string[]};

/** Addresses whoever built the release, before any service exists, so it is not translated. */
export const MissingSettingsScreen = ({settingNames}: MissingSettingsScreenProps) => (
  <View style={styles.page}>
    <Text role="heading" style={styles.title}>
      This build has no Firebase settings
    </Text>
    <Text style={styles.text}>Set these in .env and build again:</Text>
    <Text style={styles.text}>{settingNames.join('\n')}</Text>
  </View>
);

const styles = StyleSheet.create({
  page: {
    flex: 1,
    justifyContent: 'center',
    gap: spacing.gutter,
    padding: spacing.large,
    backgroundColor: colors.page,
  },
  title: {...typography.title, color: colors.ink},
  text: {...typography.body, color: colors.ink},
});
