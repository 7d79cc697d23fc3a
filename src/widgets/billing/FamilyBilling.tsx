import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {useInvoices} from '../../features/api/billingApi';
import {useRelatives} from '../../features/api/familyApi';
import {useMember} from '../../features/session/useSession';
import {EmptyState} from '../../shared/ui/EmptyState';
import {ChoiceChips} from '../../shared/ui/fields/ChoiceField';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {renderInvoiceRow} from './InvoiceRow';

export const FamilyBilling = () => {
  const {t} = useTranslation(['billing', 'common']);
  const relatives = useRelatives().data ?? [];
  const [residentId, setResidentId] = useState(useMember().residentIds[0]);
  const invoices = useInvoices('numbered', residentId);

  return (
    <Screen title={t('common:tabs.Billing')}>
      <DataList
        source={invoices}
        header={
          relatives.length > 1 && (
            <ChoiceChips
              label={t('fields.resident')}
              options={relatives.map(({id, fullName}) => ({value: id, label: fullName}))}
              value={residentId}
              onChange={setResidentId}
            />
          )
        }
        renderItem={renderInvoiceRow}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('empty.title')}
            message={t('empty.familyMessage')}
          />
        }
      />
    </Screen>
  );
};
