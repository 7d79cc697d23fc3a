import Building2 from 'lucide-react-native/icons/building-2';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {INVOICE_FILTERS} from '../../../domain/billing/invoiceFilter';
import {useInvoices} from '../../features/api/billingApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {IconButton} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {ALL_RESIDENTS, ResidentSelectField} from '../residents/ResidentSelectField';
import {BillingOverview} from './BillingOverview';
import {renderInvoiceRow} from './InvoiceRow';

export const AdminBilling = () => {
  const {t} = useTranslation(['billing', 'common']);
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<(typeof INVOICE_FILTERS)[number]>('all');
  const [residentId, setResidentId] = useState(ALL_RESIDENTS);
  const invoices = useInvoices(filter, residentId);
  const isFiltered = filter !== 'all' || residentId !== ALL_RESIDENTS;

  const header = (
    <>
      <BillingOverview />
      <Row gap="small" isWrapping style={styles.filters}>
        <View style={styles.filter}>
          <SelectField
            label={t('fields.status')}
            options={buildOptions(INVOICE_FILTERS, value => t(`filters.${value}`))}
            value={filter}
            onChange={setFilter}
          />
        </View>
        <View style={styles.filter}>
          <ResidentSelectField hasAllOption value={residentId} onChange={setResidentId} />
        </View>
      </Row>
    </>
  );

  return (
    <Screen
      title={t('common:tabs.Billing')}
      action={
        <Row gap="none">
          <IconButton
            label={t('export.title')}
            icon={FileSpreadsheet}
            color="blue"
            onPress={() => navigation.navigate('ExportInvoices')}
          />
          <IconButton
            label={t('settings.title')}
            icon={Building2}
            color="blue"
            onPress={() => navigation.navigate('BillingSettings')}
          />
        </Row>
      }
    >
      <DataList
        source={invoices}
        header={header}
        renderItem={renderInvoiceRow}
        empty={
          <EmptyState
            icon={ReceiptText}
            title={t('empty.title')}
            message={t(isFiltered ? 'empty.filteredMessage' : 'empty.adminMessage')}
          />
        }
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  filters: {alignItems: 'flex-start'},
  filter: {flexGrow: 1, maxWidth: '100%'},
});
