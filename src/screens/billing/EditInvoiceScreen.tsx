import {useTranslation} from 'react-i18next';

import {useInvoice} from '../../features/api/billingApi';
import type {AppScreenProps} from '../../features/navigation/routes';
import {LoadStatus} from '../../shared/ui/DataView';
import {ScrollScreen} from '../../shared/ui/screen/Screen';
import {InvoiceForm} from '../../widgets/billing/InvoiceForm';

export const EditInvoiceScreen = ({route}: AppScreenProps<'EditInvoice'>) => {
  const {t} = useTranslation('billing');
  const invoiceId = route.params?.invoiceId ?? null;
  const draft = useInvoice(invoiceId);
  const title = t(invoiceId ? 'form.editTitle' : 'form.newTitle');

  if (draft.data === undefined) {
    return (
      <ScrollScreen title={title} width="form">
        <LoadStatus source={draft} />
      </ScrollScreen>
    );
  }
  return <InvoiceForm key={invoiceId} title={title} draft={draft.data} />;
};
