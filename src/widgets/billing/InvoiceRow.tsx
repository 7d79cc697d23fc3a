import {upperFirst} from 'es-toolkit';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import type {Invoice} from '../../../domain/billing/invoice';
import {getFirstDate} from '../../../domain/time/localMonth';
import {useFormat} from '../../features/localisation/useFormat';
import {useAppNavigation} from '../../features/navigation/routes';
import {useHasRight} from '../../features/session/useSession';
import {spacing} from '../../shared/theme/metrics';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Row} from '../../shared/ui/Layout';
import {Tappable} from '../../shared/ui/Tappable';
import {InvoiceStatusBadge} from './InvoiceStatusBadge';
import {useFormatMoney} from './useFormatMoney';

type InvoiceRowProps = {invoice: Invoice};

/** Leads with the resident for an admin, and with the month, in larger text, for family. */
export const InvoiceRow = ({invoice}: InvoiceRowProps) => {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const {formatDate, formatDay, joinParts} = useFormat();
  const formatMoney = useFormatMoney();
  const isAdmin = useHasRight('manageInvoices');
  const monthText = formatDate(getFirstDate(invoice.month), 'monthYear');
  const detailVariant = isAdmin ? 'caption' : 'body';
  const isPayable = invoice.status === 'draft' || invoice.status === 'issued';

  return (
    <Tappable onPress={() => navigation.navigate('Invoice', {invoiceId: invoice.id})}>
      <Card style={styles.card}>
        <Row gap="small" isWrapping style={styles.heading}>
          <AppText variant="name" style={styles.title}>
            {isAdmin ? invoice.residentName : upperFirst(monthText)}
          </AppText>
          <AppText variant="name">{formatMoney(invoice.total, invoice.currency)}</AppText>
        </Row>
        <Row gap="small" isWrapping isSpread>
          <View style={styles.details}>
            <AppText variant={detailVariant} color="muted">
              {joinParts(invoice.number, isAdmin && monthText)}
            </AppText>
            {isPayable && (
              <AppText variant={detailVariant} color="muted">
                {t('dueOn', {date: formatDay(invoice.dueDate)})}
              </AppText>
            )}
          </View>
          <InvoiceStatusBadge invoice={invoice} />
        </Row>
      </Card>
    </Tappable>
  );
};

export const renderInvoiceRow = (invoice: Invoice) => <InvoiceRow invoice={invoice} />;

const styles = StyleSheet.create({
  card: {gap: spacing.tiny},
  heading: {alignItems: 'flex-start'},
  title: {flexGrow: 1, flexBasis: 180},
  details: {flexShrink: 1},
});
