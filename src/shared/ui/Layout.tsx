import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';

import {colors} from '../theme/colors';
import {spacing, type SpacingName} from '../theme/metrics';

type ColumnProps = ViewProps & {gap?: SpacingName; isFilling?: boolean};

export const Column = ({gap = 'gutter', isFilling, style, ...viewProps}: ColumnProps) => (
  <View {...viewProps} style={[{gap: spacing[gap]}, isFilling && styles.filling, style]} />
);

type RowProps = ColumnProps & {
  /** Moves children to a new line when they do not fit, as with large text. */
  isWrapping?: boolean;
  isSpread?: boolean;
};

export const Row = ({isWrapping, isSpread, style, ...columnProps}: RowProps) => (
  <Column
    {...columnProps}
    style={[styles.row, isWrapping && styles.wrapping, isSpread && styles.spread, style]}
  />
);

type TwoColumnsProps = {first: ReactNode; second: ReactNode};

/** Side by side where both fit, and one below the other on a phone. */
export const TwoColumns = ({first, second}: TwoColumnsProps) => (
  <Row isWrapping style={styles.columns}>
    <Column style={styles.column}>{first}</Column>
    <Column style={styles.column}>{second}</Column>
  </Row>
);

export const Divider = () => <View style={styles.divider} />;

const styles = StyleSheet.create({
  filling: {flex: 1},
  row: {flexDirection: 'row', alignItems: 'center'},
  wrapping: {flexWrap: 'wrap', alignContent: 'center'},
  spread: {justifyContent: 'space-between'},
  columns: {alignItems: 'flex-start'},
  column: {flexGrow: 1, flexShrink: 1, flexBasis: 340},
  divider: {height: 1, backgroundColor: colors.field},
});
