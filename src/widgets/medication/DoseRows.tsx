import {useEffect, useEffectEvent, useState} from 'react';

import type {DoseEvent} from '../../../domain/doses/dose';
import type {Resident} from '../../../domain/residents/resident';
import {listBulkDoses, type Round, sortDoses} from '../../../domain/round/round';
import {useCurrentDoses} from '../../features/medication/queuedDoses';
import type {OutboxRecord} from '../../features/outbox/outboxRecord';
import {useOutboxRecords} from '../../features/outbox/useOutbox';
import {useHasRight} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {DoseRow} from './DoseRow';
import {DoseSheet} from './DoseSheet';
import {GiveRemainingButton} from './GiveRemainingButton';
import {RejectedEntryNotice} from './RejectedEntryNotice';

type DoseRowsProps = {
  resident: Resident;
  doses: readonly DoseEvent[];
  /** Offers "Give the remaining" for this round's doses. */
  round?: Round;
  /** Reports the dose whose sheet is open, so that a filtered list can keep it. */
  onOpenDoseChange?: (doseId: string | null) => void;
};

const isRecordOfDose = ({entry}: OutboxRecord, dose: DoseEvent): boolean =>
  entry.kind === 'dose' && entry.doseEventId === dose.id;

/** One resident's doses with this device's queued entries applied, and the sheet of each. */
export const DoseRows = ({
  resident,
  doses: storedDoses,
  round,
  onOpenDoseChange,
}: DoseRowsProps) => {
  const now = useNow();
  const doses = sortDoses(useCurrentDoses(resident, storedDoses));
  const canRecord = useHasRight('recordDoses') && resident.status === 'active';
  const canGiveQuickly = canRecord && resident.awaySince === null;
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const openDose = doses.find(dose => dose.id === openDoseId);

  const shownDoseId = openDose?.id;
  const reportOpenDose = useEffectEvent((doseId: string | null) => onOpenDoseChange?.(doseId));
  useEffect(() => {
    if (shownDoseId === undefined) {
      return undefined;
    }
    reportOpenDose(shownDoseId);
    return () => reportOpenDose(null);
  }, [shownDoseId]);

  const rejectedRecords = useOutboxRecords(
    record =>
      record.status === 'rejected' &&
      doses.some(dose => dose.recordedAt === null && isRecordOfDose(record, dose)),
  );
  const hasRejectedEntry = (dose: DoseEvent): boolean =>
    rejectedRecords.some(record => isRecordOfDose(record, dose));

  return (
    <>
      {rejectedRecords.map(record => (
        <RejectedEntryNotice key={record.entry.clientId} record={record} />
      ))}
      {doses.map(dose => (
        <DoseRow
          key={dose.id}
          dose={dose}
          canRecord={canGiveQuickly && !hasRejectedEntry(dose)}
          onOpen={() => setOpenDoseId(dose.id)}
        />
      ))}
      {round && canGiveQuickly && (
        <GiveRemainingButton
          resident={resident}
          doses={listBulkDoses(doses, round, now).filter(dose => !hasRejectedEntry(dose))}
        />
      )}
      {openDose && (
        <DoseSheet
          resident={resident}
          dose={openDose}
          canRecord={canRecord}
          onClose={() => setOpenDoseId(null)}
        />
      )}
    </>
  );
};
