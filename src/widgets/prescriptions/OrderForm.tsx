import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';

import {savePrescriptionCall} from '../../../domain/prescriptions/calls';
import {
  buildEmptyOrderForm,
  buildOrderForm,
  convertOrderForm,
  orderFormSchema,
} from '../../../domain/prescriptions/orderForm';
import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {Resident} from '../../../domain/residents/resident';
import type {LocalDate} from '../../../domain/time/localDate';
import {useCall} from '../../features/api/useCall';
import {useToday} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {DiscardGuard} from '../../shared/ui/form/DiscardGuard';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Column} from '../../shared/ui/Layout';
import {ProgressBar} from '../../shared/ui/ProgressBar';
import {ScrollArea} from '../../shared/ui/screen/Screen';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {MedicineStep} from './MedicineStep';
import {ReviewStep} from './ReviewStep';
import {ScheduleStep} from './ScheduleStep';

const STEPS = ['medicine', 'schedule', 'review'] as const;

const FIELDS_BY_STEP = {
  medicine: ['drug', 'strength', 'dose', 'route', 'instructions', 'unitsPerDose'],
  schedule: [
    'weekdays',
    'everyDays',
    'indication',
    'minIntervalHours',
    'maxPerDay',
    'slots',
    'customTimes',
    'startDate',
    'endDate',
    'doseCount',
  ],
  review: ['overrideReason'],
} as const;

type OrderFormProps = {
  resident: Resident;
  current: Prescription | null;
  onSaved: (firstDoseDate: LocalDate | null) => void;
};

export const OrderForm = ({resident, current, onSaved}: OrderFormProps) => {
  const {t} = useTranslation(['prescriptions', 'common']);
  const today = useToday();
  const savePrescription = useCall(savePrescriptionCall);
  const [stepIndex, setStepIndex] = useState(0);
  const [isStepInvalid, setIsStepInvalid] = useState(false);
  const step = STEPS[stepIndex] ?? 'medicine';

  const form = useAppForm({
    schema: orderFormSchema,
    defaultValues: current ? buildOrderForm(current) : buildEmptyOrderForm(resident.id, today),
    onSubmit: async values =>
      onSaved((await savePrescription.mutateAsync(convertOrderForm(values))).firstDoseDate),
  });
  const {watch, trigger} = form;

  // Once a step has been refused, its errors clear as the doctor corrects them.
  useEffect(() => {
    const subscription = isStepInvalid ? watch(() => trigger(FIELDS_BY_STEP[step])) : null;
    return subscription?.unsubscribe;
  }, [isStepInvalid, step, trigger, watch]);

  const handleContinue = async () => {
    const isValid = await trigger(FIELDS_BY_STEP[step], {shouldFocus: true});
    setIsStepInvalid(!isValid);
    if (isValid) {
      setStepIndex(stepIndex + 1);
    }
  };

  const stepLabel = t('steps.progress', {
    step: stepIndex + 1,
    total: STEPS.length,
    name: t(`steps.${step}`),
  });

  return (
    <>
      <Column gap="tiny">
        <AppText variant="caption">{stepLabel}</AppText>
        <ProgressBar label={stepLabel} value={stepIndex + 1} total={STEPS.length} />
      </Column>
      <ScrollArea key={step}>
        <ResidentIdentity resident={resident} />
        {step === 'medicine' && (
          <MedicineStep form={form} current={current} allergies={resident.allergies} />
        )}
        {step === 'schedule' && <ScheduleStep form={form} isNewOrder={current === null} />}
        {step === 'review' ? (
          <ReviewStep form={form} resident={resident} current={current} />
        ) : (
          <Button label={t('common:continue')} onPress={handleContinue} />
        )}
        {stepIndex > 0 && (
          <Button
            label={t('steps.previous')}
            variant="link"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
      </ScrollArea>
      <DiscardGuard form={form} />
    </>
  );
};
