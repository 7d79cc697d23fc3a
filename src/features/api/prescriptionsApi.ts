import type {Prescription} from '../../../domain/prescriptions/prescription';
import {queryActivePrescriptions} from '../../../domain/prescriptions/queries';
import {useMember} from '../session/useSession';
import {type LiveData, useLiveQuery} from './live/useLive';

export const useActivePrescriptions = (residentId: string): LiveData<Prescription[]> => {
  const {facilityId} = useMember();
  return useLiveQuery(queryActivePrescriptions({facilityId, residentId}));
};
