import type {DoseEvent} from '../../../domain/doses/dose';
import type {DoseSummary} from '../../../domain/doses/doseSummary';
import {
  queryActiveSummaries,
  queryLastGivenDose,
  queryResidentDoses,
  queryRoundDoses,
} from '../../../domain/doses/queries';
import type {Round} from '../../../domain/round/round';
import type {LocalDate} from '../../../domain/time/localDate';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveQuery, useLiveTargets} from './live/useLive';

export const useRoundDoses = (rounds: Round[]): LiveData<DoseEvent[]> => {
  const {facilityId} = useMember();
  return useLiveTargets(rounds.map(round => queryRoundDoses({facilityId, ...round})));
};

export const useResidentDoses = (
  residentId: string,
  localDate: LocalDate,
): LiveData<DoseEvent[]> => {
  const {facilityId} = useMember();
  return useLiveQuery(queryResidentDoses({facilityId, residentId, localDate}));
};

/** Empty if no dose of the order has been given. */
export const useLastGivenDose = (prescriptionId: string): LiveData<DoseEvent[]> => {
  const {facilityId} = useMember();
  return useLiveQuery(queryLastGivenDose({facilityId, prescriptionId}));
};

/** One summary per active resident. */
export const useDoseSummaries = (): LiveData<DoseSummary[]> =>
  useLiveQuery(queryActiveSummaries(useMember()));
