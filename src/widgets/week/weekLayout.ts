import type {LucideIcon} from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import {StyleSheet, useWindowDimensions} from 'react-native';

import type {Slot} from '../../../domain/facility/slots';
import {colors} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';

export const MIN_CELL_WIDTH = 36;

/** The narrowest window that fits a name column and 21 cells. */
const WIDE_GRID_MIN_WIDTH = 1020;

export const SLOT_ICONS: Record<Slot, LucideIcon> = {
  morning: Sunrise,
  afternoon: Sun,
  evening: Moon,
};

/** A wide grid has a column per slot. A narrow one stacks each day's slots, so seven days still fit. */
export const useIsWideGrid = (): boolean => useWindowDimensions().width >= WIDE_GRID_MIN_WIDTH;

export const gridStyles = StyleSheet.create({
  row: {flexDirection: 'row', paddingHorizontal: spacing.tiny},
  nameColumn: {width: '19%', justifyContent: 'center'},
  slotColumn: {width: 22, alignItems: 'center', justifyContent: 'space-around'},
  day: {flex: 1, gap: 2, padding: 1},
  wideDay: {flexDirection: 'row', alignItems: 'center', gap: 1, paddingHorizontal: 2},
  today: {borderRadius: radii.tile, backgroundColor: colors.field},
});
