import {FAMILY_SUMMARIES} from '../../../domain/family/familySummary';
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
  useLivePages,
  useLiveQuery,
  useLiveStates,
  useLiveTargets,
} from './live/useLive';

const FORMER_PAGE_SIZE = 100;

export const useActiveResidents = (): LiveData<Resident[]> =>
  useLiveQuery(queryActiveResidents(useMember()));

export const useAllResidents = (): LiveData<Resident[]> =>
  useLiveQuery(queryAllResidents(useMember()));

export const useFormerResidents = (): LivePages<Resident> =>
  useLivePages(queryFormerResidents(useMember()), FORMER_PAGE_SIZE);

/** Uses the list of active residents if it is loaded, as in the offline copy, or else one document. */
export const useResident = (residentId: string): LiveData<Resident> => {
  const listQuery = queryActiveResidents(useMember());
  const [listState] = useLiveStates([listQuery]);
  const listed = listState?.documents?.find(resident => resident.id === residentId);
  const live = useLiveTargets([listed ? listQuery : {collection: RESIDENTS, id: residentId}]);
  return {...live, data: listed ?? live.data?.[0]};
};

export const useActiveResidentCards = (): LiveData<ResidentCard[]> =>
  useLiveQuery(queryActiveResidentCards(useMember()));

export const useResidentCards = (residentIds: string[]): LiveData<ResidentCard[]> =>
  useLiveTargets(residentIds.map(id => ({collection: RESIDENT_CARDS, id})));

type ResidentName = Pick<ResidentCard, 'id' | 'fullName' | 'photoKey'>;

/** Family read their summary instead of the card, which tells that a resident has left. */
export const useResidentNames = (residentIds: string[]): LiveData<ResidentName[]> => {
  const isFamily = useMember().role === 'family';
  const cards = useResidentCards(isFamily ? [] : residentIds);
  const summaries = useLiveTargets(
    isFamily ? residentIds.map(id => ({collection: FAMILY_SUMMARIES, id})) : [],
  );
  return isFamily ? summaries : cards;
};
