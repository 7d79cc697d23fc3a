import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {colors} from '../../theme/colors';
import {radii} from '../../theme/metrics';
import {ListRow} from '../ListRow';
import type {FieldProps} from './FieldFrame';

type SwitchFieldProps = FieldProps<boolean> & {leading?: ReactNode; disabled?: boolean};

/** A setting that applies at once. The whole row is the switch, so it is easy to hit. */
export const SwitchField = ({
  label,
  hint,
  value,
  leading,
  disabled,
  onChange,
}: SwitchFieldProps) => (
  <ListRow
    role="switch"
    aria-checked={Boolean(value)}
    title={label}
    subtitle={hint}
    leading={leading}
    trailing={
      <View style={[styles.track, value && styles.checkedTrack]}>
        <View style={styles.thumb} />
      </View>
    }
    disabled={disabled}
    onPress={() => onChange(!value)}
  />
);

const styles = StyleSheet.create({
  track: {width: 52, padding: 3, borderRadius: radii.pill, backgroundColor: colors.outline},
  checkedTrack: {alignItems: 'flex-end', backgroundColor: colors.blue},
  thumb: {width: 26, height: 26, borderRadius: radii.pill, backgroundColor: colors.card},
});
