import Download from 'lucide-react-native/icons/download';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Settings from 'lucide-react-native/icons/settings';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {INVOICE_FILTERS} from '../../../domain/billing/invoiceFilter';
import {useInvoices} from '../../features/api/billingApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {useIsTablet} from '../../shared/hooks/useIsTablet';
import {Button, IconButton} from '../../shared/ui/Button';
import {EmptyState} from '../../shared/ui/EmptyState';
import {SelectField} from '../../shared/ui/fields/SelectField';
import {Row} from '../../shared/ui/Layout';
import {buildOptions} from '../../shared/ui/option';
import {DataList} from '../../shared/ui/screen/DataList';
import {Screen} from '../../shared/ui/screen/Screen';
import {ALL_RESIDENTS, ResidentSelectField} from '../residents/ResidentSelectField';
import {BillingOverview} from './BillingOverview';
import {renderInvoiceRow} from './InvoiceRow';

const HEADER_ACTIONS = [
  {route: 'ExportInvoices', labelKey: 'export.title', icon: Download},
  {route: 'BillingSettings', labelKey: 'settings.title', icon: Settings},
] as const;

export const AdminBilling = () => {
  const {t} = useTranslation(['billing', 'common']);
  const navigation = useAppNavigation();
  const isTablet = useIsTablet();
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
        <Row gap={isTablet ? 'small' : 'none'} isWrapping style={styles.actions}>
          {HEADER_ACTIONS.map(({route, labelKey, icon}) => {
            const buttonProps = {
              label: t(labelKey),
              icon,
              onPress: () => navigation.navigate(route),
            };
            return isTablet ? (
              <Button key={route} {...buttonProps} variant="secondary" />
            ) : (
              <IconButton key={route} {...buttonProps} color="blue" />
            );
          })}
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
  actions: {maxWidth: '100%'},
  filters: {alignItems: 'flex-start'},
  filter: {flexGrow: 1, maxWidth: '100%'},
});
