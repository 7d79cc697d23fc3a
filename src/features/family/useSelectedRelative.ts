import {useCallback} from 'react';
import {useDispatch} from 'react-redux';

import type {FamilySummary} from '../../../domain/family/familySummary';
import {useRelatives} from '../api/familyApi';
import type {LiveData} from '../api/live/useLive';
import {setSelectedResidentId} from '../redux/familySlice';
import {useAppSelector} from '../redux/store';

type RelativeSelection = {
  source: LiveData<FamilySummary[]>;
  /** Undefined while loading, and if the member has no linked resident. */
  relative: FamilySummary | undefined;
  selectRelative: (residentId: string) => void;
};

/** The relative that all family tabs show. An id that is not linked selects the first one. */
export const useSelectedRelative = (): RelativeSelection => {
  const dispatch = useDispatch();
  const source = useRelatives();
  const selectedId = useAppSelector(state => state.family.selectedResidentId);
  const selectRelative = useCallback(
    (residentId: string) => dispatch(setSelectedResidentId(residentId)),
    [dispatch],
  );
  const relative = source.data?.find(({id}) => id === selectedId) ?? source.data?.[0];
  return {source, relative, selectRelative};
};
