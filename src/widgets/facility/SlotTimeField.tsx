import {useTranslation} from 'react-i18next';

import {DEFAULT_SLOT_TIMES, type Slot} from '../../../domain/facility/slots';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';

type SlotTimeFieldProps = Omit<FieldProps<string>, 'label'> & {slot: Slot};

export const SlotTimeField = ({slot, ...field}: SlotTimeFieldProps) => {
  const {t} = useTranslation();
  return (
    <DateTimeField
      {...field}
      mode="time"
      label={t(`slots.${slot}`)}
      initialValue={DEFAULT_SLOT_TIMES[slot]}
    />
  );
};
