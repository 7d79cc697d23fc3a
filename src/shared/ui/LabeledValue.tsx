import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme/metrics';
import {AppText} from './AppText';

type LabeledValueProps = {label: string; value: string; isLarge?: boolean};

export const LabeledValue = ({label, value, isLarge}: LabeledValueProps) => (
  <View accessible style={styles.pair}>
    <AppText variant={isLarge ? 'body' : 'caption'} color="muted">
      {label}
    </AppText>
    <AppText variant={isLarge ? 'large' : 'body'}>{value}</AppText>
  </View>
);

const styles = StyleSheet.create({pair: {paddingVertical: spacing.small}});
