import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import {MANUAL_MOVEMENTS, type ManualMovement} from '../../../domain/stock/stock';
import {useFormat} from '../../features/localisation/useFormat';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useHasRight} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Button} from '../../shared/ui/Button';
import {Card} from '../../shared/ui/Card';
import {Column, Row} from '../../shared/ui/Layout';
import {Notice} from '../../shared/ui/Notice';
import {UNKNOWN_COUNT} from '../home/Tile';
import {useDoseText} from '../medication/useDoseText';
import {OrderResident} from '../prescriptions/OrderResident';
import {MovementSheet} from './MovementSheet';

type RegisterHeaderProps = {order: Prescription; balance: number | undefined};

export const RegisterHeader = ({order, balance}: RegisterHeaderProps) => {
  const {t} = useTranslation(['stock', 'doses']);
  const {joinParts} = useFormat();
  const {formatName} = useDoseText();
  const canRecord = useHasRight('recordDoses');
  const pendingRecords = useOutboxRecords(
    ({entry, status}) =>
      entry.kind === 'stock' && entry.prescriptionId === order.id && status === 'pending',
  );
  const [movement, setMovement] = useState<ManualMovement | null>(null);

  return (
    <>
      <OrderResident residentId={order.residentId} />
      <Card>
        <Column gap="none">
          <AppText variant="name">{formatName(order)}</AppText>
          <AppText variant="figure">{t('balance', {balance: balance ?? UNKNOWN_COUNT})}</AppText>
        </Column>
        {canRecord && (
          <Row gap="small" isWrapping>
            {MANUAL_MOVEMENTS.map(option => (
              <Button
                key={option}
                label={t(`movements.${option}`)}
                variant="secondary"
                isGrowing
                onPress={() => setMovement(option)}
              />
            ))}
          </Row>
        )}
        {pendingRecords.map(({entry, label}) => (
          <Notice
            key={entry.clientId}
            tone="amber"
            message={joinParts(t('doses:marks.pending'), label)}
          />
        ))}
      </Card>
      {movement && (
        <MovementSheet order={order} movement={movement} onClose={() => setMovement(null)} />
      )}
    </>
  );
};
