import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {ACCEPTED_RANGES, DIASTOLIC_RANGE} from '../../../domain/vitals/vitalTypes';
import type {NumberFieldName, VitalsFormValues} from '../../../domain/vitals/vitalsForm';
import {useVitalText} from '../../features/vitals/useVitalText';
import {AppText} from '../../shared/ui/AppText';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';

type VitalNumberFieldProps = {
  form: AppForm<VitalsFormValues>;
  name: NumberFieldName;
  label: string;
  unit: string | null;
};

export const VitalNumberField = ({form, name, label, unit}: VitalNumberFieldProps) => {
  const {t} = useTranslation('vitals');
  const {formatUnit} = useVitalText();
  const acceptedRange = name === 'diastolic' ? DIASTOLIC_RANGE : ACCEPTED_RANGES[name];
  const isOutOfRange = (): boolean => form.getFieldState(name).error?.message === 'outOfRange';

  return (
    <View style={styles.field}>
      <FormField form={form} name={name}>
        {field => (
          <TextField
            {...field}
            label={label}
            error={isOutOfRange() ? t('form.acceptedRange', acceptedRange) : field.error}
            inputMode="decimal"
            autoComplete="off"
            trailing={
              unit && (
                <AppText variant="caption" style={styles.unit}>
                  {formatUnit(unit)}
                </AppText>
              )
            }
          />
        )}
      </FormField>
    </View>
  );
};

const styles = StyleSheet.create({
  field: {flexGrow: 1, flexShrink: 1, flexBasis: 140, alignSelf: 'flex-start'},
  unit: {flexShrink: 0},
});
