import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import type {Order} from '../../../domain/prescriptions/prescription';
import {useFormat} from '../../features/localisation/useFormat';
import {AppText} from '../../shared/ui/AppText';
import {Card} from '../../shared/ui/Card';
import {Column} from '../../shared/ui/Layout';
import {useDoseText} from '../medication/useDoseText';
import {useOrderText} from './useOrderText';

type OrderSummaryCardProps = {order: Order; children?: ReactNode};

export const OrderSummaryCard = ({order, children}: OrderSummaryCardProps) => {
  const {t} = useTranslation('prescriptions');
  const {formatDate, joinParts} = useFormat();
  const {formatName, formatDirections} = useDoseText();
  const {formatRegimen} = useOrderText();

  return (
    <Card>
      <Column gap="tiny">
        <AppText variant="title">{formatName(order)}</AppText>
        <AppText variant="large">{formatDirections(order)}</AppText>
        <AppText variant="large">{formatRegimen(order)}</AppText>
        <AppText variant="caption">
          {joinParts(
            t('words.from', {date: formatDate(order.startDate)}),
            order.unitsPerDose !== null && t('words.controlled', {units: order.unitsPerDose}),
          )}
        </AppText>
      </Column>
      {children}
    </Card>
  );
};
