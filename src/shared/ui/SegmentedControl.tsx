import {StyleSheet, View} from 'react-native';

import {colors} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import type {Option} from './option';
import {Tappable} from './Tappable';

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

export const SegmentedControl = <Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => (
  <View role="tablist" aria-label={label} style={styles.track}>
    {options.map(option => {
      const isSelected = option.value === value;
      return (
        <Tappable
          key={option.value}
          role="tab"
          aria-selected={isSelected}
          onPress={() => onChange(option.value)}
          style={[styles.segment, isSelected && styles.selected]}
        >
          <AppText variant="strong" color={isSelected ? 'ink' : 'muted'} isCentered>
            {option.label}
          </AppText>
        </Tappable>
      );
    })}
  </View>
);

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
    paddingHorizontal: spacing.card,
    borderRadius: radii.field,
  },
  selected: {backgroundColor: colors.card},
});
