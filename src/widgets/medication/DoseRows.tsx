import {useState} from 'react';

import type {DoseEvent} from '../../../domain/doses/dose';
import type {Resident} from '../../../domain/residents/resident';
import {listBulkDoses, type Round, sortDoses} from '../../../domain/round/round';
import {useCurrentDoses} from '../../features/medication/queuedDoses';
import {useHasRight} from '../../features/session/useSession';
import {useNow} from '../../shared/hooks/useNow';
import {DoseRow} from './DoseRow';
import {DoseSheet} from './DoseSheet';
import {GiveRemainingButton} from './GiveRemainingButton';

type DoseRowsProps = {
  resident: Resident;
  doses: readonly DoseEvent[];
  /** Offers "Give the remaining" for this round's doses. */
  round?: Round;
};

/** One resident's doses with this device's queued entries applied, and the sheet of each. */
export const DoseRows = ({resident, doses: storedDoses, round}: DoseRowsProps) => {
  const now = useNow();
  const doses = sortDoses(useCurrentDoses(resident, storedDoses));
  const canRecord = useHasRight('recordDoses') && resident.status === 'active';
  const canGiveQuickly = canRecord && resident.awaySince === null;
  const [openDoseId, setOpenDoseId] = useState<string | null>(null);
  const openDose = doses.find(dose => dose.id === openDoseId);

  return (
    <>
      {doses.map(dose => (
        <DoseRow
          key={dose.id}
          dose={dose}
          canRecord={canGiveQuickly}
          onOpen={() => setOpenDoseId(dose.id)}
        />
      ))}
      {round && canGiveQuickly && (
        <GiveRemainingButton resident={resident} doses={listBulkDoses(doses, round, now)} />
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
