import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useTranslation} from 'react-i18next';

import {useInvoices} from '../../features/api/billingApi';
import {Card} from '../../shared/ui/Card';
import {EmptyState} from '../../shared/ui/EmptyState';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {renderInvoiceRow} from '../../widgets/billing/InvoiceRow';
import {OutstandingTotal} from '../../widgets/billing/OutstandingTotal';

export const UnpaidInvoicesScreen = () => {
  const {t} = useTranslation('billing');
  const invoices = useInvoices('issued');

  return (
    <Screen title={t('unpaid.title')}>
      <DataList
        source={invoices}
        header={
          <Card>
            <OutstandingTotal />
          </Card>
        }
        renderItem={renderInvoiceRow}
        empty={
          <EmptyState
            icon={CircleCheck}
            title={t('unpaid.emptyTitle')}
            message={t('unpaid.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};
