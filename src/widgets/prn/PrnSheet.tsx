import {sortBy} from 'es-toolkit';
import {useTranslation} from 'react-i18next';

import type {Prescription} from '../../../domain/prescriptions/prescription';
import type {Resident} from '../../../domain/residents/resident';
import {useActivePrnOrders} from '../../features/api/prescriptionsApi';
import {useFormat} from '../../features/localisation/useFormat';
import {usePrnUsage} from '../../features/medication/usePrnUsage';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useHasRight} from '../../features/session/useSession';
import {AppText} from '../../shared/ui/AppText';
import {Notice} from '../../shared/ui/Notice';
import {Sheet} from '../../shared/ui/overlay/Sheet';
import {RejectedEntryNotice} from '../medication/RejectedEntryNotice';
import {useDoseText} from '../medication/useDoseText';
import {OrderWarningNotices} from '../prescriptions/OrderWarningNotices';
import {useOrderText} from '../prescriptions/useOrderText';
import {ResidentIdentity} from '../residents/ResidentIdentity';
import {PrnEntryForm} from './PrnEntryForm';
import {PrnEntryRow} from './PrnEntryRow';
import {usePrnText} from './usePrnText';

type PrnSheetProps = {resident: Resident; openedOrder: Prescription; onClose: () => void};

/** Stays open if the order is stopped meanwhile, since the nurse may have given the dose already. */
export const PrnSheet = ({resident, openedOrder, onClose}: PrnSheetProps) => {
  const {t} = useTranslation('doses');
  const {joinParts} = useFormat();
  const {formatName, formatDirections} = useDoseText();
  const {formatPrnLimits} = useOrderText();
  const {formatUsage, formatNextAllowed} = usePrnText();
  const canRecord = useHasRight('recordDoses');
  const activeOrders = useActivePrnOrders().data ?? [openedOrder];
  const activeOrder = activeOrders.find(({id}) => id === openedOrder.id);
  const order = activeOrder ?? openedOrder;
  const {entries, status} = usePrnUsage(order);
  const rejectedRecords = useOutboxRecords(
    record =>
      record.status === 'rejected' &&
      record.entry.kind === 'prn' &&
      record.entry.prescriptionId === order.id,
  );
  const block = status?.block;

  return (
    <Sheet title={formatName(order)} onClose={onClose}>
      <AppText color="muted">{joinParts(formatDirections(order), formatPrnLimits(order))}</AppText>
      <ResidentIdentity resident={resident} />
      {!activeOrder && <Notice tone="red" message={t('stoppedNotice')} />}
      <OrderWarningNotices warnings={order.warnings} overrideReason={order.overrideReason} />
      <Notice tone={status ? 'blue' : 'amber'} message={formatUsage(status)} />
      {block && (
        <Notice
          tone="red"
          message={joinParts(
            t(`prn.limits.${block.limit}`),
            formatNextAllowed(block.nextAllowedAt),
          )}
        />
      )}
      {rejectedRecords.map(record => (
        <RejectedEntryNotice key={record.entry.clientId} record={record} />
      ))}
      {canRecord && (
        <PrnEntryForm order={order} isPastLimit={Boolean(block)} onRecorded={onClose} />
      )}
      {entries.length > 0 && <AppText variant="caption">{t('history.title')}</AppText>}
      {sortBy(entries, [entry => -entry.at.getTime()]).map(entry => (
        <PrnEntryRow
          key={entry.id}
          entry={entry}
          isOfOtherOrder={entry.prescriptionId !== order.id}
        />
      ))}
    </Sheet>
  );
};
