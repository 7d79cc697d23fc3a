import {useTranslation} from 'react-i18next';

import {formatMedicineName, type Prescription} from '../../../domain/prescriptions/prescription';
import type {ManualMovement} from '../../../domain/stock/stock';
import {stockFormSchema} from '../../../domain/stock/stockEntryInput';
import {useFormat} from '../../features/localisation/useFormat';
import {useEntryStamp, useOutbox} from '../../features/outbox/useOutbox';
import {AppText} from '../../shared/ui/AppText';
import {TextField} from '../../shared/ui/fields/TextField';
import {FormField} from '../../shared/ui/form/FormField';
import {SubmitButton} from '../../shared/ui/form/SubmitButton';
import {useAppForm} from '../../shared/ui/form/useAppForm';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {useToast} from '../../shared/ui/overlay/Toast';

type MovementSheetProps = {order: Prescription; movement: ManualMovement; onClose: () => void};

export const MovementSheet = ({order, movement, onClose}: MovementSheetProps) => {
  const {t} = useTranslation('stock');
  const {joinParts} = useFormat();
  const {showSuccess} = useToast();
  const outbox = useOutbox();
  const createStamp = useEntryStamp();

  const form = useAppForm({
    schema: stockFormSchema,
    defaultValues: {quantity: '', note: ''},
    onSubmit: async values => {
      const {quantity, note} = stockFormSchema.parse(values);
      await outbox.enqueue([
        {
          residentId: order.residentId,
          label: joinParts(formatMedicineName(order), t(`lines.${movement}`, {quantity})),
          entry: {
            ...createStamp(),
            kind: 'stock',
            prescriptionId: order.id,
            movement,
            quantity,
            note,
          },
        },
      ]);
      showSuccess(t('recorded'));
      onClose();
    },
  });

  return (
    <Sheet title={t(`movements.${movement}`)} onClose={onClose}>
      <AppText color="muted">{joinParts(formatMedicineName(order))}</AppText>
      <FormField form={form} name="quantity">
        {field => <TextField {...field} label={t(`quantities.${movement}`)} inputMode="decimal" />}
      </FormField>
      <FormField form={form} name="note">
        {field => <TextField {...field} label={t('note')} />}
      </FormField>
      <SubmitButton form={form} label={t('submit')} />
    </Sheet>
  );
};
