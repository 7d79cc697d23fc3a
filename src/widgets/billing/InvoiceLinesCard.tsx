import {useTranslation} from 'react-i18next';

import {calculateLineTotal, type Invoice} from '../../../domain/billing/invoice';
import {formatQuantity} from '../../../domain/billing/money';
import {useLanguage} from '../../shared/hooks/useLanguage';
import {AppText} from '../../shared/ui/AppText';
import {RowsCard} from '../../shared/ui/Card';
import {ListRow} from '../../shared/ui/ListRow';
import {useFormatMoney} from './useFormatMoney';

type InvoiceLinesCardProps = {invoice: Invoice};

export const InvoiceLinesCard = ({invoice: {lines, total, currency}}: InvoiceLinesCardProps) => {
  const {t} = useTranslation('billing');
  const language = useLanguage();
  const formatMoney = useFormatMoney();

  return (
    <RowsCard>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.label}
          titleVariant="body"
          subtitle={t('lineCalculation', {
            quantity: formatQuantity(line.qty, language),
            price: formatMoney(line.unitPrice, currency),
          })}
          trailing={<AppText>{formatMoney(calculateLineTotal(line), currency)}</AppText>}
        />
      ))}
      <ListRow
        title={t('fields.total')}
        titleVariant="name"
        trailing={<AppText variant="name">{formatMoney(total, currency)}</AppText>}
      />
    </RowsCard>
  );
};
