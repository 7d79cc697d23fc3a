import {ROLES} from '../../../domain/access/rights';
import {listContactsCall, openConversationCall} from '../../../domain/messages/calls';

export const MESSAGE_EXPECTATIONS = [
  {
    call: openConversationCall,
    allowedRoles: ROLES,
    buildInput: (home, role) => ({
      memberIds: [home[role === 'nurse' ? 'doctor' : 'nurse'].memberId],
      residentId: home.residentId,
    }),
  },
  {
    call: listContactsCall,
    allowedRoles: ROLES,
    buildInput: home => ({residentId: home.residentId}),
  },
];
