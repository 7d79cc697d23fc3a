import {
  queryActiveResidentCards,
  queryActiveResidents,
  queryAllResidents,
  queryFormerResidents,
} from '../../../domain/residents/queries';
import {
  type Resident,
  RESIDENT_CARDS,
  type ResidentCard,
  RESIDENTS,
} from '../../../domain/residents/resident';
import {useMember} from '../session/useSession';
import {
  type LiveData,
  type LivePages,
  useLiveDocument,
  useLivePages,
  useLiveQuery,
  useLiveTargets,
} from './live/useLive';

const FORMER_PAGE_SIZE = 100;

export const useActiveResidents = (): LiveData<Resident[]> =>
  useLiveQuery(queryActiveResidents(useMember()));

export const useAllResidents = (): LiveData<Resident[]> =>
  useLiveQuery(queryAllResidents(useMember()));

export const useFormerResidents = (): LivePages<Resident> =>
  useLivePages(queryFormerResidents(useMember()), FORMER_PAGE_SIZE);

/** Takes an active resident from the shared list, which also works from the offline copy. */
export const useResident = (residentId: string): LiveData<Resident> => {
  const active = useActiveResidents();
  const listed = active.data?.find(resident => resident.id === residentId);
  const isFormer = active.data !== undefined && !listed;
  const former = useLiveDocument(RESIDENTS, isFormer ? residentId : null);
  return isFormer ? {...former, data: former.data ?? undefined} : {...active, data: listed};
};

export const useActiveResidentCards = (): LiveData<ResidentCard[]> =>
  useLiveQuery(queryActiveResidentCards(useMember()));

export const useResidentCards = (residentIds: string[]): LiveData<ResidentCard[]> =>
  useLiveTargets(residentIds.map(id => ({collection: RESIDENT_CARDS, id})));
