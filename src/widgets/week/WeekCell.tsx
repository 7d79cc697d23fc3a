import {StyleSheet, View} from 'react-native';

import type {DisplayState} from '../../../domain/doses/doseTiming';
import {colors, tints} from '../../shared/theme/colors';
import {radii, TOUCH_TARGET_SIZE} from '../../shared/theme/metrics';
import {Icon} from '../../shared/ui/Icon';
import {Tappable} from '../../shared/ui/Tappable';
import {getDoseAppearance} from '../medication/doseAppearance';
import {MIN_CELL_WIDTH} from './weekLayout';

type WeekCellProps = {state: DisplayState; label: string; onPress: () => void};

export const WeekCell = ({state, label, onPress}: WeekCellProps) => {
  const {icon, tone} = getDoseAppearance(state);
  return (
    <Tappable
      aria-label={label}
      onPress={onPress}
      style={[styles.cell, {backgroundColor: tints[tone]}]}
    >
      <Icon icon={icon} color={tone} size={20} />
    </Tappable>
  );
};

export const EmptyWeekCell = () => (
  <View style={styles.cell}>
    <View style={styles.dot} />
  </View>
);

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    flexBasis: MIN_CELL_WIDTH,
    minWidth: MIN_CELL_WIDTH,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  dot: {width: 3, height: 3, borderRadius: radii.pill, backgroundColor: colors.outline},
});
