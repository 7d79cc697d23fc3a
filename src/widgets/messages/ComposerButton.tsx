import type {ReactNode} from 'react';
import {ActivityIndicator, StyleSheet} from 'react-native';

import {colors} from '../../shared/theme/colors';
import {radii} from '../../shared/theme/metrics';
import {BrandGradient} from '../../shared/ui/BrandGradient';
import {Tappable, type TappableProps} from '../../shared/ui/Tappable';

const BUTTON_SIZE = 56;

type ComposerButtonProps = TappableProps & {label: string; isBusy?: boolean; children: ReactNode};

/** The thread's main action: send or record. */
export const ComposerButton = ({
  label,
  isBusy,
  children,
  ...tappableProps
}: ComposerButtonProps) => (
  <Tappable aria-label={label} aria-busy={isBusy} {...tappableProps} style={styles.button}>
    <BrandGradient isDiagonal />
    {isBusy ? <ActivityIndicator aria-hidden color={colors.onBrand} /> : children}
  </Tappable>
);

const styles = StyleSheet.create({
  button: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
    backgroundColor: colors.violet,
    // The icon changes during a hold, so it must not be the touch's target.
    pointerEvents: 'box-only',
  },
});
