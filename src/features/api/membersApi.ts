import {useQuery, type UseQueryResult} from '@tanstack/react-query';

import {type Invitation, listInvitesCall} from '../../../domain/members/calls';
import type {Member} from '../../../domain/members/member';
import {queryMembers} from '../../../domain/members/queries';
import {useServices} from '../../shared/ports/services';
import {useMember} from '../session/useSession';
import {callFunction} from './callFunction';
import {type LiveData, useLiveQuery} from './live/useLive';

/** Every member of the facility, with e-mail address and links. For admins only. */
export const useMembers = (): LiveData<Member[]> => useLiveQuery(queryMembers(useMember()));

/** The signed-in account's pending invitations. */
export const useInvitations = (): UseQueryResult<Invitation[]> => {
  const {backend} = useServices();
  return useQuery({
    queryKey: ['invitations'],
    queryFn: async () => (await callFunction(backend, listInvitesCall, {})).invitations,
  });
};
