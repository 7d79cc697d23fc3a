import {useTranslation} from 'react-i18next';

import {CURRENCIES} from '../../../domain/facility/currencies';
import {useBillingSummary} from '../../features/api/billingApi';
import {useFormat} from '../../features/localisation/useFormat';
import {useFacility} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Column} from '../../shared/ui/Layout';
import {UNKNOWN_COUNT} from '../home/Tile';
import {useFormatMoney} from './useFormatMoney';

export const OutstandingTotal = () => {
  const {t} = useTranslation('billing');
  const {joinParts} = useFormat();
  const formatMoney = useFormatMoney();
  const facility = useFacility();
  const summary = useBillingSummary().data;

  const amounts = CURRENCIES.flatMap(currency => {
    const amount = summary?.outstandingByCurrency[currency] ?? 0;
    return amount !== 0 || currency === facility.currency ? formatMoney(amount, currency) : [];
  });

  return (
    <Column accessible gap="none">
      <AppText variant="caption">
        {joinParts(t('outstanding'), summary && t('invoiceCount', {count: summary.unpaidCount}))}
      </AppText>
      <AppText variant="figure">{summary ? joinParts(...amounts) : UNKNOWN_COUNT}</AppText>
    </Column>
  );
};
