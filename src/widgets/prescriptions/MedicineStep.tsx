import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {suggestDrugNames} from '../../../domain/medicines/lookup';
import {checkAllergies} from '../../../domain/prescriptions/orderChecks';
import type {OrderFormValues} from '../../../domain/prescriptions/orderForm';
import {type Prescription, ROUTES} from '../../../domain/prescriptions/prescription';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceChips} from '../../shared/ui/fields/ChoiceField';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {buildOptions} from '../../shared/ui/option';
import {useDoseText} from '../medication/useDoseText';
import {AmountField} from './AmountField';
import {OrderNumberField} from './OrderNumberField';
import {OrderWarningNotices} from './OrderWarningNotices';

type MedicineStepProps = {
  form: AppForm<OrderFormValues>;
  current: Prescription | null;
  allergies: string[];
};

export const MedicineStep = ({form, current, allergies}: MedicineStepProps) => {
  const {t} = useTranslation('prescriptions');
  const {formatRoute} = useDoseText();
  const [drug, route, isControlled] = useWatch({
    control: form.control,
    name: ['drug', 'route', 'isControlled'],
  });
  const suggestions = suggestDrugNames(drug, useLanguage());

  return (
    <Card>
      {current ? (
        <LabeledValue label={t('fields.drug')} value={drug} isLarge />
      ) : (
        <FormField form={form} name="drug">
          {field => (
            <>
              <TextField {...field} label={t('fields.drug')} autoCorrect={false} />
              {suggestions.length > 0 && (
                <ChoiceChips
                  label={t('suggestions')}
                  options={buildOptions(suggestions, String)}
                  value={null}
                  onChange={field.onChange}
                />
              )}
            </>
          )}
        </FormField>
      )}
      <OrderWarningNotices warnings={checkAllergies(drug, allergies)} />
      <AmountField form={form} name="strength" />
      <AmountField form={form} name="dose" />
      <FormField form={form} name="route">
        {field => (
          <SelectField
            {...field}
            label={t('fields.route')}
            options={buildOptions([...new Set([...ROUTES, route])], formatRoute)}
          />
        )}
      </FormField>
      <FormField form={form} name="instructions">
        {field => <TextField {...field} label={t('fields.instructions')} />}
      </FormField>
      {!current?.unitsPerDose && (
        <FormField form={form} name="isControlled">
          {field => (
            <CheckboxField {...field} label={t('controlled')} hint={t('hints.controlled')} />
          )}
        </FormField>
      )}
      {isControlled && <OrderNumberField form={form} name="unitsPerDose" />}
    </Card>
  );
};
