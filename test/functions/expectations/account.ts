import {ROLES} from '../../../domain/access/rights';
import {updateOwnProfileCall} from '../../../domain/account/calls';

export const ACCOUNT_EXPECTATIONS = [
  {
    call: updateOwnProfileCall,
    allowedRoles: ROLES,
    namesNoDocument: true,
    buildInput: () => ({language: 'fr'}),
  },
];
