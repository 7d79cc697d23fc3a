import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii} from '../theme/metrics';

type ProgressBarProps = {label: string; value: number; total: number; isOnBrand?: boolean};

export const ProgressBar = ({label, value, total, isOnBrand}: ProgressBarProps) => {
  const percent = total > 0 ? Math.round((value / total) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnBrand && styles.brandTrack]}
    >
      <View style={[styles.fill, isOnBrand && styles.brandFill, {width: `${percent}%`}]} />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {height: 8, borderRadius: radii.pill, backgroundColor: colors.track},
  fill: {height: 8, borderRadius: radii.pill, backgroundColor: colors.blue},
  brandTrack: {backgroundColor: colors.brandTrack},
  brandFill: {backgroundColor: colors.onBrand},
});
