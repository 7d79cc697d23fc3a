import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

import {type DoseEntry, type DoseEvent, RECORDED_STATES} from '../../../domain/doses/dose';
import {
  buildDoseFormSchema,
  isReasonRequired,
  isTimeRequired,
} from '../../../domain/doses/doseForm';
import {PRESET_REASONS} from '../../../domain/doses/doseReasons';
import {isEarly} from '../../../domain/doses/doseTiming';
import {getInstant, getLocalDate, getLocalTime} from '../../../domain/time/zone';
import {type DoseOutcome, useRecordDoses} from '../../features/medication/useRecordDoses';
import {useFacility} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import {ReasonField} from '../../shared/ui/fields/ReasonField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Notice} from '../../shared/ui/Notice';
import {buildOptions} from '../../shared/ui/option';
import {SegmentedControl} from '../../shared/ui/SegmentedControl';
import {CorrectionDialog} from './CorrectionDialog';

type DoseEntryFormProps = {dose: DoseEvent; correctedEntry?: DoseEntry; onRecorded: () => void};

export const DoseEntryForm = ({dose, correctedEntry, onRecorded}: DoseEntryFormProps) => {
  const {t} = useTranslation('doses');
  const {timezone} = useFacility();
  const now = useNow();
  const recordDoses = useRecordDoses();
  const [unconfirmedCorrection, setUnconfirmedCorrection] = useState<DoseOutcome | null>(null);
  const context = {dose, isCorrection: correctedEntry !== undefined, now, timezone};

  const recordOutcome = (outcome: DoseOutcome) => recordDoses([dose], outcome).then(onRecorded);

  const form = useAppForm({
    schema: buildDoseFormSchema(context),
    defaultValues: {
      state: correctedEntry?.state ?? 'given',
      reason: '',
      date: correctedEntry ? getLocalDate(correctedEntry.at, timezone) : dose.localDate,
      time: correctedEntry ? getLocalTime(correctedEntry.at, timezone) : '',
    },
    onSubmit: async ({date, time, ...outcome}) => {
      const statedTime = isTimeRequired(outcome.state, context)
        ? getInstant(date, time, timezone).toISOString()
        : undefined;
      if (correctedEntry) {
        setUnconfirmedCorrection({
          ...outcome,
          corrects: correctedEntry.id,
          correctedTime: statedTime,
        });
      } else {
        await recordOutcome(statedTime ? {...outcome, at: statedTime} : outcome);
      }
    },
  });
  // `form.watch` does not re-render after a reset.
  const state = useWatch({control: form.control, name: 'state'});
  const states: readonly DoseEntry['state'][] = correctedEntry
    ? [...RECORDED_STATES, 'due']
    : RECORDED_STATES;
  const hasReasonField = state !== 'due' && isReasonRequired(state, context);
  const timing = isEarly(dose, now) ? 'early' : 'late';

  const handleStateChange = (newState: DoseEntry['state']) =>
    form.reset({...form.getValues(), state: newState, reason: ''}, {keepDefaultValues: true});

  const cancelCorrection = () => {
    setUnconfirmedCorrection(null);
    // The form would otherwise count as saved, and its sheet would close without asking.
    form.reset(form.getValues(), {keepDefaultValues: true});
  };

  return (
    <>
      <SegmentedControl
        isProminent
        label={t('form.outcome')}
        options={buildOptions(states, option => t(`outcomes.${option}`))}
        value={state}
        onChange={handleStateChange}
      />
      {hasReasonField && state === 'given' && (
        <Notice tone="amber" message={t(`form.${timing}Notice`)} />
      )}
      {isTimeRequired(state, context) && (
        <>
          <FormField form={form} name="date">
            {field => (
              <DateTimeField
                {...field}
                mode="date"
                label={t('form.date')}
                initialValue={dose.localDate}
              />
            )}
          </FormField>
          <FormField form={form} name="time">
            {field => (
              <DateTimeField
                {...field}
                mode="time"
                label={t('form.time')}
                initialValue={dose.localTime}
              />
            )}
          </FormField>
        </>
      )}
      {hasReasonField && (
        <FormField key={state} form={form} name="reason">
          {field => (
            <ReasonField
              {...field}
              label={t('form.reason')}
              presets={buildOptions(PRESET_REASONS[state === 'given' ? timing : state], code =>
                t(`reasons.${code}`),
              )}
            />
          )}
        </FormField>
      )}
      <SubmitButton
        form={form}
        label={correctedEntry || state === 'due' ? t('correction.save') : t(`form.record.${state}`)}
      />
      {unconfirmedCorrection && (
        <CorrectionDialog
          newOutcome={t(`outcomes.${unconfirmedCorrection.state}`)}
          onConfirm={() => recordOutcome(unconfirmedCorrection)}
          onCancel={cancelCorrection}
        />
      )}
    </>
  );
};
