import {useTranslation} from 'react-i18next';

import type {OrderFormValues} from '../../../domain/prescriptions/orderForm';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';

type OrderNumberFieldProps = {
  form: AppForm<OrderFormValues>;
  name: 'unitsPerDose' | 'everyDays' | 'doseCount' | 'minIntervalHours' | 'maxPerDay';
  hint?: string;
};

export const OrderNumberField = ({form, name, hint}: OrderNumberFieldProps) => {
  const {t} = useTranslation('prescriptions');
  return (
    <FormField form={form} name={name}>
      {field => (
        <TextField {...field} label={t(`fields.${name}`)} hint={hint} inputMode="decimal" />
      )}
    </FormField>
  );
};
