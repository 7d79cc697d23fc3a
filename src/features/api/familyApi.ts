import {FAMILY_SUMMARIES, type FamilySummary} from '../../../domain/family/familySummary';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveTargets} from './live/useLive';

/** The summaries of the signed-in family member's linked residents. */
export const useRelatives = (): LiveData<FamilySummary[]> =>
  useLiveTargets(useMember().residentIds.map(id => ({collection: FAMILY_SUMMARIES, id})));
