import {useTranslation} from 'react-i18next';

import {MultiChoiceField} from '../../shared/ui/fields/ChoiceField';
import type {FieldProps} from '../../shared/ui/fields/FieldFrame';
import {buildOptions} from '../../shared/ui/option';
import {useOrderText} from './useOrderText';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const WeekdaysField = (field: Omit<FieldProps<number[]>, 'label'>) => {
  const {t} = useTranslation('prescriptions');
  const {formatWeekday} = useOrderText();
  return (
    <MultiChoiceField
      {...field}
      label={t('fields.weekdays')}
      options={buildOptions(ISO_WEEKDAYS, formatWeekday)}
    />
  );
};
