import {queryLastGivenDose} from '../../../domain/doses/queries';
import {listGivenDoses} from '../../../domain/prescriptions/givenDoses';
import type {GivenDose} from '../../../domain/prescriptions/orderChecks';
import {
  type Prescription,
  PRESCRIPTIONS,
  type PrescriptionVersion,
} from '../../../domain/prescriptions/prescription';
import {
  queryActivePrescriptions,
  queryActivePrnOrders,
  queryPrescriptionVersions,
  queryStoppedPrescriptions,
} from '../../../domain/prescriptions/queries';
import type {PrnEntry} from '../../../domain/prn/prnEntry';
import {listPrnHistoryDates} from '../../../domain/prn/prnLimits';
import {queryLastPrnEntry, queryPrnEntriesOfDate} from '../../../domain/prn/queries';
import {combineSources, type Loadable} from '../../shared/ui/DataView';
import {useMember, useToday} from '../session/useSession';
import {
  type LiveData,
  type LivePages,
  useLiveDocument,
  useLivePages,
  useLiveQuery,
  useLiveTargets,
} from './live/useLive';

const STOPPED_PAGE_SIZE = 5;

export const useActivePrescriptions = (residentId: string): LiveData<Prescription[]> => {
  const {facilityId} = useMember();
  return useLiveQuery(queryActivePrescriptions({facilityId, residentId}));
};

export const useStoppedPrescriptions = (residentId: string): LivePages<Prescription> => {
  const {facilityId} = useMember();
  return useLivePages(queryStoppedPrescriptions({facilityId, residentId}), STOPPED_PAGE_SIZE);
};

export const usePrescription = (prescriptionId: string | null): LiveData<Prescription | null> =>
  useLiveDocument(PRESCRIPTIONS, prescriptionId);

/** Newest first. */
export const usePrescriptionVersions = (prescriptionId: string): LivePages<PrescriptionVersion> => {
  const {facilityId} = useMember();
  return useLivePages(queryPrescriptionVersions({facilityId, prescriptionId}));
};

export const useActivePrnOrders = (): LiveData<Prescription[]> =>
  useLiveQuery(queryActivePrnOrders(useMember()));

/** The facility's PRN doses that can still count toward a limit. */
export const useRecentPrnEntries = (): LiveData<PrnEntry[]> => {
  const {facilityId} = useMember();
  return useLiveTargets(
    listPrnHistoryDates(useToday()).map(localDate =>
      queryPrnEntriesOfDate({facilityId, localDate}),
    ),
  );
};

/** The last given dose of each order, scheduled or PRN. */
export const useLastGivenDoses = (prescriptionIds: string[]): Loadable<GivenDose[]> => {
  const {facilityId} = useMember();
  const scopes = prescriptionIds.map(prescriptionId => ({facilityId, prescriptionId}));
  const doses = useLiveTargets(scopes.map(queryLastGivenDose));
  const prnEntries = useLiveTargets(scopes.map(queryLastPrnEntry));
  return combineSources(
    doses.data && prnEntries.data && listGivenDoses(doses.data, prnEntries.data),
    [doses, prnEntries],
  );
};
