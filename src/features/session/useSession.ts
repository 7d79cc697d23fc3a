import {hasRight, type Right} from '../../../domain/access/rights';
import type {LocalDate} from '../../../domain/time/localDate';
import {getLocalDate} from '../../../domain/time/zone';
import {useNow} from '../../shared/hooks/useNow';
import type {Membership, Session, SessionFacility, SessionMember} from '../redux/sessionSlice';
import {type AppState, useAppSelector} from '../redux/store';

const selectMembership = ({session}: AppState): Membership => {
  if (session.status !== 'ready') {
    throw new Error(`Expected session status "ready", got "${session.status}"`);
  }
  return session;
};

export const useSession = (): Session => useAppSelector(state => state.session);

export const useMember = (): SessionMember =>
  useAppSelector(state => selectMembership(state).member);

export const useFacility = (): SessionFacility =>
  useAppSelector(state => selectMembership(state).facility);

export const useHasRight = (right: Right): boolean => hasRight(useMember().role, right);

/** Today's date at the facility. It rolls over at the facility's midnight. */
export const useToday = (): LocalDate => getLocalDate(useNow(), useFacility().timezone);
