import {union, without} from 'es-toolkit';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {SLOTS} from '../../../domain/facility/slots';
import type {OrderFormValues} from '../../../domain/prescriptions/orderForm';
import {useFacility} from '../../features/session/useSession';
import {ChipListField} from '../../shared/ui/fields/ChipListField';
import {MultiChoiceField} from '../../shared/ui/fields/ChoiceField';
import {LocalizedPicker} from '../../shared/ui/fields/DateTimeField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';

const INITIAL_CUSTOM_TIME = '12:00';

type DoseTimesFieldsProps = {form: AppForm<OrderFormValues>};

export const DoseTimesFields = ({form}: DoseTimesFieldsProps) => {
  const {t} = useTranslation(['prescriptions', 'common']);
  const {slotTimes} = useFacility();
  const [isPicking, setIsPicking] = useState(false);

  const handlePickedTime = (time: string) => {
    setIsPicking(false);
    form.setValue('customTimes', union(form.getValues('customTimes'), [time]).sort(), {
      shouldDirty: true,
    });
  };

  return (
    <>
      <FormField form={form} name="slots">
        {field => (
          <MultiChoiceField
            {...field}
            label={t('fields.slots')}
            options={buildOptions(SLOTS, slot => `${t(`common:slots.${slot}`)} ${slotTimes[slot]}`)}
          />
        )}
      </FormField>
      <FormField form={form} name="customTimes">
        {({value, error, onChange}) => (
          <ChipListField
            label={t('fields.customTimes')}
            error={error}
            items={buildOptions(value, String)}
            addLabel={t('addTime')}
            onAdd={() => setIsPicking(true)}
            onRemove={time => onChange(without(value, time))}
          />
        )}
      </FormField>
      {isPicking && (
        <LocalizedPicker
          title={t('addTime')}
          mode="time"
          value={INITIAL_CUSTOM_TIME}
          onConfirm={handlePickedTime}
          onCancel={() => setIsPicking(false)}
        />
      )}
    </>
  );
};
