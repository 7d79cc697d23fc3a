import type {DoseEvent} from '../../../domain/doses/dose';
import type {DoseEntryInput} from '../../../domain/doses/doseEntryInput';
import {formatMedicineName} from '../../../domain/prescriptions/prescription';
import {useEntryStamp, useOutbox} from '../outbox/useOutbox';

export type DoseOutcome = Pick<
  DoseEntryInput,
  'state' | 'reason' | 'corrects' | 'correctedTime'
> & {at?: string};

/** Returns a function that queues one entry per dose, and resolves once they are on disk. */
export const useRecordDoses = (): ((doses: DoseEvent[], outcome: DoseOutcome) => Promise<void>) => {
  const outbox = useOutbox();
  const createStamp = useEntryStamp();

  return (doses, outcome) =>
    outbox.enqueue(
      doses.map(dose => ({
        residentId: dose.residentId,
        label: formatMedicineName(dose),
        entry: {
          ...createStamp(),
          ...outcome,
          kind: 'dose',
          doseEventId: dose.id,
          prescriptionVersion: dose.prescriptionVersion,
        },
      })),
    );
};
