import {sortBy, without} from 'es-toolkit';

import {ROLES} from '../../../domain/access/rights';
import {queryActiveMembersByRole} from '../../../domain/members/queries';
import {listContactsCall} from '../../../domain/messages/calls';
import {canMessageRole} from '../../../domain/messages/membership';
import {queryActiveRelatives} from '../../../domain/messages/queries';
import {foldText} from '../../../domain/text/search';
import {handleMemberCall} from '../calls/handler';
import {requireVisibleResident} from './requireVisibleResident';

export const listContacts = handleMemberCall(listContactsCall, async ({residentId}, context) => {
  const {changes, member} = context;
  const {facilityId} = member;
  await requireVisibleResident(context, residentId);

  const groups = await Promise.all([
    residentId === null ? [] : changes.list(queryActiveRelatives({facilityId, residentId})),
    changes.list(queryActiveMembersByRole({facilityId, roles: without(ROLES, 'family')})),
  ]);
  const contacts = groups
    .flatMap(group => sortBy(group, [other => foldText(other.displayName)]))
    .filter(other => other.id !== member.id && canMessageRole(member.role, other.role))
    .map(({id, displayName, role}) => ({id, displayName, role}));
  return {contacts};
});
