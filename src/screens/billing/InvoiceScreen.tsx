import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import {useTranslation} from 'react-i18next';

import {useInvoice} from '../../features/api/billingApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {Button} from '../../shared/ui/Button';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {InvoiceActions} from '../../widgets/billing/InvoiceActions';
import {InvoiceHeaderCard} from '../../widgets/billing/InvoiceHeaderCard';
import {InvoiceHistory} from '../../widgets/billing/InvoiceHistory';
import {InvoiceLinesCard} from '../../widgets/billing/InvoiceLinesCard';

export const InvoiceScreen = ({route, navigation}: AppScreenProps<'Invoice'>) => {
  const {t} = useTranslation(['billing', 'common']);
  const {invoiceId} = route.params;
  const source = useInvoice(invoiceId);
  const canManage = useHasRight('manageInvoices');
  const invoice = source.data;

  return (
    <ScrollScreen
      title={invoice?.number ? t('invoiceNumber', {number: invoice.number}) : t('invoice')}
      width="form"
      action={
        invoice?.status === 'draft' && (
          <Button
            label={t('common:edit')}
            variant="secondary"
            icon={Pencil}
            onPress={() => navigation.navigate('EditInvoice', {invoiceId})}
          />
        )
      }
    >
      <LoadStatus source={source} />
      {invoice && (
        <>
          <InvoiceHeaderCard invoice={invoice} />
          <InvoiceLinesCard invoice={invoice} />
          <Button
            label={t('openPdf')}
            variant={canManage ? 'secondary' : 'primary'}
            icon={FileText}
            onPress={() =>
              navigation.navigate('Document', {
                kind: 'invoice',
                invoiceId,
                subject: invoice.number ?? invoice.residentName,
              })
            }
          />
          {canManage && <InvoiceActions invoice={invoice} />}
          <InvoiceHistory history={invoice.history} />
        </>
      )}
    </ScrollScreen>
  );
};
