import {useTranslation} from 'react-i18next';

import type {Invoice} from '../../../domain/billing/invoice';
import {getFirstDate} from '../../../domain/time/localMonth';
import {useFormat} from '../../features/localisation/useFormat';
import {useHasRight} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {LabeledValue} from '../../shared/ui/LabeledValue';
import {Row} from '../../shared/ui/Layout';
import {InvoiceStatusBadge} from './InvoiceStatusBadge';
import {useFormatMoney} from './useFormatMoney';

type InvoiceHeaderCardProps = {invoice: Invoice};

export const InvoiceHeaderCard = ({invoice}: InvoiceHeaderCardProps) => {
  const {t} = useTranslation('billing');
  const {formatDate} = useFormat();
  const formatMoney = useFormatMoney();
  const isLarge = useHasRight('readFamilySummary');
  const monthText = formatDate(getFirstDate(invoice.month), 'monthYear');

  return (
    <Card>
      <AppText variant="name">{invoice.residentName}</AppText>
      <Row isWrapping isSpread>
        <AppText variant="figure">{formatMoney(invoice.total, invoice.currency)}</AppText>
        <InvoiceStatusBadge invoice={invoice} />
      </Row>
      <Row gap="large" isWrapping>
        <LabeledValue label={t('fields.month')} value={monthText} isLarge={isLarge} />
        <LabeledValue
          label={t('fields.dueDate')}
          value={formatDate(invoice.dueDate)}
          isLarge={isLarge}
        />
      </Row>
    </Card>
  );
};
