import {StyleSheet, useWindowDimensions, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {Option} from './option';
import {Tappable} from './Tappable';

const MAX_NARROW_ROW_OPTION_COUNT = 4;

/** From this window width, six options fit in one row of a split view's detail. */
const WIDE_WINDOW_MIN_WIDTH = 1000;

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  /** Fills the selected segment with blue, for a choice that will be recorded. */
  isProminent?: boolean;
  onChange: (value: Value) => void;
};

/** In a narrow window, five or more options are laid out in three equal columns. */
export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  isProminent,
  onChange,
}: SegmentedControlProps<Value>) => {
  const {width} = useWindowDimensions();
  const isGrid = options.length > MAX_NARROW_ROW_OPTION_COUNT && width < WIDE_WINDOW_MIN_WIDTH;
  const selectedStyle = isProminent ? styles.prominent : styles.selected;
  const selectedColor = isProminent ? 'onBrand' : 'ink';

  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isGrid && styles.gridSegment, isSelected && selectedStyle]}
          >
            <AppText variant="strong" color={isSelected ? selectedColor : 'muted'} isCentered>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    borderRadius: radii.card,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.field,
  },
  // A minimum, so that large text widens a segment instead of breaking its label.
  gridSegment: {minWidth: '33%', paddingHorizontal: spacing.tiny},
  prominent: {backgroundColor: colors.blue},
  selected: {backgroundColor: colors.card},
});
