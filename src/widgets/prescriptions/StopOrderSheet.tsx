import {useTranslation} from 'react-i18next';

import {stopPrescriptionCall} from '../../../domain/prescriptions/calls';
import {formatMedicineName, type Prescription} from '../../../domain/prescriptions/prescription';
import {useCall} from '../../features/api/useCall';
import {AppText} from '../../shared/ui/AppText';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';

type StopOrderSheetProps = {prescription: Prescription; onClose: () => void};

export const StopOrderSheet = ({prescription, onClose}: StopOrderSheetProps) => {
  const {t} = useTranslation('prescriptions');
  const {showSuccess} = useToast();
  const stopPrescription = useCall(stopPrescriptionCall);
  const form = useAppForm({
    schema: stopPrescriptionCall.input,
    defaultValues: {prescriptionId: prescription.id, reason: ''},
    onSubmit: async values => {
      await stopPrescription.mutateAsync(values);
      showSuccess(t('stop.done'));
      onClose();
    },
  });

  return (
    <Sheet title={t('stop.title', {medicine: formatMedicineName(prescription)})} onClose={onClose}>
      <AppText color="muted">{t('stop.message')}</AppText>
      <FormField form={form} name="reason">
        {field => <TextField {...field} label={t('stop.reason')} />}
      </FormField>
      <SubmitButton form={form} label={t('stop.submit')} />
    </Sheet>
  );
};
