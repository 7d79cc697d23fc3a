import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';

import {useAnnouncement} from '../../hooks/useAnnouncement';
import {colors} from '../../theme/colors';
import {radii, spacing} from '../../theme/metrics';
import {AppText} from '../AppText';
import {Column} from '../Layout';

export type FieldLabels = {label: string; hint?: string; error?: string};

/** The props of every input. `FormField` supplies all but the labels. */
export type FieldProps<Value> = FieldLabels & {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

type FieldFrameProps = FieldLabels & {children: ReactNode};

export const FieldFrame = ({label, hint, error, children}: FieldFrameProps) => {
  useAnnouncement(error);
  return (
    <Column gap="tiny">
      <AppText variant="caption" style={styles.text}>
        {label}
      </AppText>
      {children}
      {hint && !error ? (
        <AppText variant="caption" style={styles.text}>
          {hint}
        </AppText>
      ) : null}
      {error ? (
        <AppText role="alert" variant="label" color="red" style={styles.text}>
          {error}
        </AppText>
      ) : null}
    </Column>
  );
};

const styles = StyleSheet.create({text: {paddingHorizontal: spacing.tiny}});

export const fieldStyles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: 50,
    paddingHorizontal: spacing.card,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.field,
  },
  focused: {
    borderColor: colors.blue,
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.blue,
  },
  invalid: {borderColor: colors.red},
});
