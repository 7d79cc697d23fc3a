import {useTranslation} from 'react-i18next';

import type {Resident} from '../../../domain/residents/resident';
import {getLocalTime} from '../../../domain/time/zone';
import {GLUCOSE_UNITS} from '../../../domain/vitals/measurement';
import {EMPTY_VITALS_FORM, vitalsFormSchema} from '../../../domain/vitals/vitalsForm';
import {VITAL_UNITS} from '../../../domain/vitals/vitalTypes';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility, useToday} from '../../features/session/useSession';
import {useRecordVitals} from '../../features/vitals/useRecordVitals';
import {useNow} from '../../shared/hooks/useNow';
import {Card} from '../../shared/ui/Card';
import {CheckboxField} from '../../shared/ui/fields/CheckboxField';
import {ChoiceField} from '../../shared/ui/fields/ChoiceField';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {FormField} from '../../shared/ui/form/FormField';
import {FormScreen} from '../../shared/ui/form/FormScreen';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Row} from '../../shared/ui/Layout';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {useFinishEntry} from '../residents/useFinishEntry';
import {AssessmentFields} from './AssessmentFields';
import {VitalNumberField} from './VitalNumberField';
import {VitalsPreview} from './VitalsPreview';

type VitalsFormProps = {resident: Resident};

export const VitalsForm = ({resident}: VitalsFormProps) => {
  const {t} = useTranslation('vitals');
  const {addHomeTimeLabel} = useFormat();
  const today = useToday();
  const currentTime = getLocalTime(useNow(), useFacility().timezone);
  const recordVitals = useRecordVitals(resident.id);
  const finishEntry = useFinishEntry();
  const form = useAppForm({
    schema: vitalsFormSchema,
    defaultValues: {...EMPTY_VITALS_FORM, date: today, time: currentTime},
    onSubmit: async submitted => {
      await recordVitals(submitted);
      finishEntry();
    },
  });
  const values = form.watch();

  const renderField = (type: 'pulse' | 'temp' | 'spo2' | 'resp' | 'weight') => (
    <VitalNumberField form={form} name={type} label={t(`types.${type}`)} unit={VITAL_UNITS[type]} />
  );

  return (
    <FormScreen title={t('form.title')} form={form} submitLabel={t('form.submit')}>
      <ResidentIdentity resident={resident} />
      <Card>
        <Row isWrapping>
          <VitalNumberField form={form} name="bp" label={t('systolic')} unit={VITAL_UNITS.bp} />
          <VitalNumberField
            form={form}
            name="diastolic"
            label={t('diastolic')}
            unit={VITAL_UNITS.bp}
          />
        </Row>
        <Row isWrapping>
          {renderField('pulse')}
          {renderField('temp')}
        </Row>
        <Row isWrapping>
          {renderField('spo2')}
          {renderField('resp')}
        </Row>
        <Row isWrapping>
          {renderField('weight')}
          <VitalNumberField
            form={form}
            name="glucose"
            label={t('types.glucose')}
            unit={values.glucoseUnit}
          />
        </Row>
        {values.glucose !== '' && (
          <FormField form={form} name="glucoseUnit">
            {field => (
              <ChoiceField
                {...field}
                label={t('form.glucoseUnit')}
                options={GLUCOSE_UNITS.map(unit => ({value: unit, label: unit}))}
              />
            )}
          </FormField>
        )}
      </Card>
      <AssessmentFields form={form} />
      <Card>
        <FormField form={form} name="isBackdated">
          {field => (
            <CheckboxField
              {...field}
              label={t('form.takenEarlier')}
              hint={t('form.currentTime', {time: addHomeTimeLabel(currentTime)})}
            />
          )}
        </FormField>
        {values.isBackdated && (
          <>
            <FormField form={form} name="date">
              {field => (
                <DateTimeField {...field} mode="date" label={t('form.date')} initialValue={today} />
              )}
            </FormField>
            <FormField form={form} name="time">
              {field => (
                <DateTimeField
                  {...field}
                  mode="time"
                  label={t('form.time')}
                  initialValue={currentTime}
                />
              )}
            </FormField>
          </>
        )}
      </Card>
      <VitalsPreview resident={resident} values={values} />
    </FormScreen>
  );
};
