import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {
  DURATIONS,
  FREQUENCIES,
  type OrderFormValues,
} from '../../../domain/prescriptions/orderForm';
import {useToday} from '../../features/session/useSession';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import type {AppForm} from '../../shared/ui/form/useAppForm';
import {buildOptions} from '../../shared/ui/option';
import {DoseTimesFields} from './DoseTimesFields';
import {OrderNumberField} from './OrderNumberField';
import {WeekdaysField} from './WeekdaysField';

type ScheduleStepProps = {form: AppForm<OrderFormValues>; isNewOrder: boolean};

export const ScheduleStep = ({form, isNewOrder}: ScheduleStepProps) => {
  const {t} = useTranslation('prescriptions');
  const today = useToday();
  const [frequency, duration, firstDoseNow] = useWatch({
    control: form.control,
    name: ['frequency', 'duration', 'firstDoseNow'],
  });
  const isPrn = frequency === 'prn';
  const isOnce = frequency === 'once';
  const isSingleDoseNow = isOnce && firstDoseNow;
  const durations = DURATIONS.filter(option => !isPrn || option !== 'doseCount');

  return (
    <Card>
      <FormField form={form} name="frequency">
        {field => (
          <ChoiceField
            {...field}
            label={t('fields.frequency')}
            options={buildOptions(FREQUENCIES, option => t(`frequencies.${option}`))}
          />
        )}
      </FormField>
      {frequency === 'weekdays' && (
        <FormField form={form} name="weekdays">
          {field => <WeekdaysField {...field} />}
        </FormField>
      )}
      {frequency === 'everyDays' && <OrderNumberField form={form} name="everyDays" />}
      {isPrn && (
        <>
          <FormField form={form} name="indication">
            {field => <TextField {...field} label={t('fields.indication')} />}
          </FormField>
          <OrderNumberField form={form} name="minIntervalHours" />
          <OrderNumberField form={form} name="maxPerDay" />
        </>
      )}
      {!isPrn && !isSingleDoseNow && <DoseTimesFields form={form} />}
      {!isPrn && isNewOrder && (
        <FormField form={form} name="firstDoseNow">
          {field => <CheckboxField {...field} label={t('fields.firstDoseNow')} />}
        </FormField>
      )}
      {!isSingleDoseNow && (
        <FormField form={form} name="startDate">
          {field => (
            <DateTimeField
              {...field}
              mode="date"
              label={t('fields.startDate')}
              initialValue={today}
            />
          )}
        </FormField>
      )}
      {!isOnce && (
        <>
          <FormField form={form} name="duration">
            {field => (
              <ChoiceField
                {...field}
                label={t('fields.duration')}
                options={buildOptions(durations, option => t(`durations.${option}`))}
              />
            )}
          </FormField>
          {duration === 'endDate' && (
            <FormField form={form} name="endDate">
              {field => (
                <DateTimeField
                  {...field}
                  mode="date"
                  label={t('fields.endDate')}
                  initialValue={today}
                />
              )}
            </FormField>
          )}
          {duration === 'doseCount' && !isPrn && (
            <OrderNumberField
              form={form}
              name="doseCount"
              hint={isNewOrder ? undefined : t('hints.editedDoseCount')}
            />
          )}
        </>
      )}
    </Card>
  );
};
