import {useMemo} from 'react';

import {
  getRoundAt,
  isCarriedOver,
  isInRound,
  isSameRound,
  listRecentRounds,
  type Round,
} from '../../../domain/round/round';
import {combineSources} from '../../shared/ui/DataView';
import {useRoundDoses} from '../api/dosesApi';
import type {LiveData} from '../api/live/useLive';
import {useActiveResidents} from '../api/residentsApi';
import {useFacility} from '../session/useSession';
import {groupDosesByResident, type ResidentDoses} from './groupDoses';

/** A round's doses by resident. The current round also lists what earlier ones left unrecorded. */
export const useRound = (round: Round, unit: string, now: Date): LiveData<ResidentDoses[]> => {
  const facility = useFacility();
  const isCurrent = isSameRound(round, getRoundAt(now, facility));
  const residents = useActiveResidents();
  const doses = useRoundDoses(isCurrent ? listRecentRounds(now, facility) : [round]);

  const groups = useMemo(() => {
    if (!residents.data || !doses.data) {
      return undefined;
    }
    return groupDosesByResident(
      residents.data.filter(resident => unit === '' || resident.unit === unit),
      doses.data.filter(dose => isInRound(dose, round) || isCarriedOver(dose, now, facility)),
    );
  }, [doses.data, facility, now, residents.data, round, unit]);

  return {...combineSources(groups, [residents, doses]), staleSince: doses.staleSince};
};
