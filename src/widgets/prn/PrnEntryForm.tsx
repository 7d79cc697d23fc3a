import {useTranslation} from 'react-i18next';

import {
  formatMedicineName,
  pickMedicine,
  type Prescription,
} from '../../../domain/prescriptions/prescription';
import {prnReasonsSchema} from '../../../domain/prn/prnEntryInput';
import {useEntryStamp, useOutbox} from '../../features/outbox/useOutbox';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {useToast} from '../../shared/ui/overlay/Toast';

type PrnEntryFormProps = {order: Prescription; isPastLimit: boolean; onRecorded: () => void};

export const PrnEntryForm = ({order, isPastLimit, onRecorded}: PrnEntryFormProps) => {
  const {t} = useTranslation('doses');
  const {showSuccess} = useToast();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();

  const form = useAppForm({
    schema: prnReasonsSchema.refine(values => !isPastLimit || values.overrideReason, {
      error: 'reasonRequired',
      path: ['overrideReason'],
    }),
    defaultValues: {reason: order.indication, overrideReason: ''},
    onSubmit: async reasons => {
      await outbox.enqueue([
        {
          residentId: order.residentId,
          label: formatMedicineName(order),
          medicine: pickMedicine(order),
          entry: {
            ...createStamp(),
            ...reasons,
            kind: 'prn',
            prescriptionId: order.id,
            prescriptionVersion: order.version,
          },
        },
      ]);
      showSuccess(t('prn.recorded'));
      onRecorded();
    },
  });

  return (
    <>
      <FormField form={form} name="reason">
        {field => <TextField {...field} label={t('prn.reason')} />}
      </FormField>
      {isPastLimit && (
        <FormField form={form} name="overrideReason">
          {field => (
            <TextField {...field} label={t('prn.overrideReason')} hint={t('prn.overrideHint')} />
          )}
        </FormField>
      )}
      <SubmitButton form={form} label={t('form.record.given')} />
    </>
  );
};
