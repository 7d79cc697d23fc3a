import {acceptInvite, listInvites} from './acceptInvite';
import {inviteMember, resendInvite, withdrawInvite} from './invitations';
import {syncClaims} from './syncClaims';
import {updateMember} from './updateMember';

export const MEMBER_HANDLERS = [
  acceptInvite,
  inviteMember,
  listInvites,
  resendInvite,
  syncClaims,
  updateMember,
  withdrawInvite,
];
