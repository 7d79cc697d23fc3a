import {useTranslation} from 'react-i18next';

import {DATE_ORDERS, type DateOrder} from '../../../domain/import/dateCell';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {ChoiceChips} from '../../shared/ui/fields/ChoiceField';
import {Notice} from '../../shared/ui/Notice';
import {buildOptions} from '../../shared/ui/option';

type DateOrderQuestionProps = {
  example: string;
  value: DateOrder | undefined;
  onChange: (dateOrder: DateOrder) => void;
};

export const DateOrderQuestion = ({example, value, onChange}: DateOrderQuestionProps) => {
  const {t} = useTranslation('residentImport');
  const question = t('dateOrder.question', {example});

  return (
    <Card>
      {value ? <AppText>{question}</AppText> : <Notice tone="amber" message={question} />}
      <ChoiceChips
        label={question}
        options={buildOptions(DATE_ORDERS, order => t(`dateOrder.${order}`))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
};
