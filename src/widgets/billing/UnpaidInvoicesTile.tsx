import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useTranslation} from 'react-i18next';

import {useBillingSummary} from '../../features/api/billingApi';
import {useAppNavigation} from '../../features/navigation/routes';
import {Tile} from '../home/Tile';

export const UnpaidInvoicesTile = () => {
  const {t} = useTranslation('billing');
  const navigation = useAppNavigation();
  const summary = useBillingSummary();
  return (
    <Tile
      label={t('unpaid.title')}
      count={summary.data?.unpaidCount}
      icon={ReceiptText}
      tone="teal"
      onPress={() => navigation.navigate('UnpaidInvoices')}
    />
  );
};
