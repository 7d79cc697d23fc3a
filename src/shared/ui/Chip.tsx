import type {LucideIcon} from 'lucide-react-native';
import {StyleSheet} from 'react-native';

import {colors, tints} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

type ChipProps = Omit<TappableProps, 'children'> & {
  label: string;
  isSelected?: boolean;
  trailingIcon?: LucideIcon;
};

export const Chip = ({label, isSelected, trailingIcon, style, ...tappableProps}: ChipProps) => {
  const color = isSelected ? 'blue' : 'ink';
  return (
    <Tappable {...tappableProps} style={[styles.chip, isSelected && styles.selected, style]}>
      <AppText color={color} isCentered>
        {label}
      </AppText>
      {trailingIcon && <Icon icon={trailingIcon} color={color} size={18} />}
    </Tappable>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderWidth: 2,
    borderColor: colors.field,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  selected: {borderColor: colors.blue, backgroundColor: tints.blue},
});
