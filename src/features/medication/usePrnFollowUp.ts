import {formatMedicineName} from '../../../domain/prescriptions/prescription';
import type {PrnEffect, PrnEntry} from '../../../domain/prn/prnEntry';
import {useEntryStamp, useOutbox} from '../outbox/useOutbox';

type FollowUp = {kind: 'prnEffect'; effect: PrnEffect} | {kind: 'prnRetraction'};

/** Returns a function that queues a later statement about a PRN dose. */
export const usePrnFollowUp = (
  prnEntry: PrnEntry,
): ((followUp: FollowUp, description: string) => Promise<void>) => {
  const outbox = useOutbox();
  const createStamp = useEntryStamp();
  const {id: prnEntryId, prescriptionId, residentId} = prnEntry;

  return (followUp, description) =>
    outbox.enqueue([
      {
        residentId,
        label: `${formatMedicineName(prnEntry)} · ${description}`,
        entry: {...createStamp(), ...followUp, prnEntryId, prescriptionId},
      },
    ]);
};
