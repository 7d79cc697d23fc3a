import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {type ColorName, colors, tints} from '../theme/colors';
import {radii, spacing} from '../theme/metrics';
import {AppText} from './AppText';
import {BrandGradient} from './BrandGradient';
import {DirectionalIcon, Icon} from './Icon';
import {Tappable, type TappableProps} from './Tappable';

const VARIANTS = {
  /** The one main action of a screen, card or sheet. */
  primary: {color: 'onBrand', backgroundColor: colors.violet},
  secondary: {color: 'blue', backgroundColor: tints.blue},
  neutral: {color: 'ink', backgroundColor: colors.field},
  danger: {color: 'red', backgroundColor: tints.red},
  link: {color: 'blue', backgroundColor: colors.transparent},
} as const;

type ButtonProps = Omit<TappableProps, 'children'> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isBusy?: boolean;
  /** Takes a share of the free width in a row of buttons. */
  isGrowing?: boolean;
};

export const Button = ({
  label,
  variant = 'primary',
  icon,
  isBusy,
  isGrowing,
  disabled,
  style,
  ...tappableProps
}: ButtonProps) => {
  const {color, backgroundColor} = VARIANTS[variant];
  return (
    <Tappable
      aria-label={label}
      {...tappableProps}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isGrowing && styles.growing, {backgroundColor}, style]}
    >
      {variant === 'primary' && <BrandGradient />}
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon icon={icon} color={color} size={20} />}
      <AppText variant="strong" color={color} isCentered>
        {label}
      </AppText>
    </Tappable>
  );
};

type IconButtonProps = Omit<TappableProps, 'children'> & {
  label: string;
  icon: LucideIcon;
  color?: ColorName;
  isDirectional?: boolean;
};

export const IconButton = ({
  label,
  icon,
  color,
  isDirectional,
  style,
  ...tappableProps
}: IconButtonProps) => {
  const Glyph = isDirectional ? DirectionalIcon : Icon;
  return (
    <Tappable aria-label={label} {...tappableProps} style={[styles.iconButton, style]}>
      <Glyph icon={icon} color={color} size={24} />
    </Tappable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    maxWidth: '100%',
    paddingHorizontal: 18,
    paddingVertical: spacing.small,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  growing: {flexGrow: 1, paddingHorizontal: spacing.gutter},
  iconButton: {alignItems: 'center', borderRadius: radii.pill},
});
