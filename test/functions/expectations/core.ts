import {submitEntriesCall} from '../../../domain/entries/calls';
import {
  inviteMemberCall,
  resendInviteCall,
  updateMemberCall,
  withdrawInviteCall,
} from '../../../domain/members/calls';
import {createEmail} from '../../support/testHome';

const buildInvitation = () => ({email: createEmail(), role: 'nurse'});

const createInvitee = home => home.server.call(home.admin, inviteMemberCall, buildInvitation());

export const CORE_EXPECTATIONS = [
  {
    call: inviteMemberCall,
    allowedRoles: ['admin'],
    namesNoDocument: true,
    buildInput: buildInvitation,
  },
  {call: resendInviteCall, allowedRoles: ['admin'], buildInput: createInvitee},
  {call: withdrawInviteCall, allowedRoles: ['admin'], buildInput: createInvitee},
  {
    call: updateMemberCall,
    allowedRoles: ['admin'],
    buildInput: async home => ({...(await createInvitee(home)), role: 'care'}),
  },
  // Each entry has its own right: see entryAccess.test.ts.
  {
    call: submitEntriesCall,
    allowedRoles: ['admin', 'doctor', 'nurse', 'care', 'general', 'family'],
    namesNoDocument: true,
    buildInput: () => ({entries: []}),
  },
];
