import {useTranslation} from 'react-i18next';

import type {LocalDate} from '../../../domain/time/localDate';
import {useToday} from '../../features/session/useSession';
import {DateTimeField} from '../../shared/ui/fields/DateTimeField';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';

type DueDateFieldProps = Omit<FieldProps<LocalDate>, 'label'>;

export const DueDateField = (fieldProps: DueDateFieldProps) => {
  const {t} = useTranslation('billing');
  const today = useToday();
  return (
    <DateTimeField {...fieldProps} label={t('fields.dueDate')} mode="date" initialValue={today} />
  );
};
