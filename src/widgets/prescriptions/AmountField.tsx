import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {listAmountReadings} from '../../../domain/prescriptions/amounts';
import type {OrderFormValues} from '../../../domain/prescriptions/orderForm';
import {AMOUNT_FIELDS} from '../../../domain/prescriptions/orderInput';
import {useFormat} from '../../features/localisation/useFormat';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';

type AmountFieldProps = {form: AppForm<OrderFormValues>; name: (typeof AMOUNT_FIELDS)[number]};

/** A strength or dose. It asks which is meant when the number can be read in two ways. */
export const AmountField = ({form, name}: AmountFieldProps) => {
  const {t} = useTranslation('prescriptions');
  const {joinParts} = useFormat();
  const [amount, confirmedAmounts] = useWatch({
    control: form.control,
    name: [name, 'confirmedAmounts'],
  });
  const readings = confirmedAmounts.includes(amount) ? [] : listAmountReadings(amount);

  const handleReading = (reading: string) => {
    const stillConfirmed = form
      .getValues(AMOUNT_FIELDS)
      .filter(value => confirmedAmounts.includes(value));
    form.setValue('confirmedAmounts', [...stillConfirmed, reading]);
    form.setValue(name, reading, {shouldValidate: true});
  };

  return (
    <>
      <FormField form={form} name={name}>
        {field => (
          <TextField
            {...field}
            label={t(`fields.${name}`)}
            hint={t(`hints.${name}`)}
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </FormField>
      {readings.length > 0 && (
        <ChoiceField
          label={t('whichAmount')}
          options={buildOptions(readings, joinParts)}
          value={null}
          onChange={handleReading}
        />
      )}
    </>
  );
};
