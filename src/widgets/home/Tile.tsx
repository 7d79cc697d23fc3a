import type {LucideIcon} from 'lucide-react-native';
import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {colors, type Tone} from '../../shared/theme/colors';
import {radii, spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {IconDisc} from '../../shared/ui/Icon';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';

/** Shown instead of 0 until the server has answered. */
export const UNKNOWN_COUNT = '–';

type TileProps = {
  label: string;
  count: number | undefined;
  icon: LucideIcon;
  tone: Tone;
  onPress: () => void;
};

/** A live count that opens the list behind it. */
export const Tile = ({label, count, icon, tone, onPress}: TileProps) => (
  <Tappable onPress={onPress} style={styles.tile}>
    <Row isWrapping>
      <IconDisc icon={icon} tone={tone} />
      <AppText variant="figure">{count ?? UNKNOWN_COUNT}</AppText>
    </Row>
    <AppText variant="caption">{label}</AppText>
  </Tappable>
);

type TileGridProps = {children: ReactNode};

export const TileGrid = ({children}: TileGridProps) => (
  <Row isWrapping style={styles.grid}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  grid: {alignItems: 'stretch'},
  tile: {
    flexGrow: 1,
    flexBasis: 150,
    justifyContent: 'flex-start',
    gap: spacing.tiny,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
