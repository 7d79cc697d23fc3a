import {createFacilityCall} from '../../../domain/facility/calls';
import {FACILITIES} from '../../../domain/facility/facility';
import {type Member, MEMBERS} from '../../../domain/members/member';
import {handleAccountCall} from '../calls/handler';
import {requireNoMembership} from '../members/requireNoMembership';
import {writeMember} from '../members/writeMember';

export const createFacility = handleAccountCall(createFacilityCall, async (input, context) => {
  const {changes, caller, now} = context;
  const {displayName, language, ...settings} = input;
  await requireNoMembership(context);

  const facilityId = changes.createId(FACILITIES);
  changes.save(FACILITIES, {...settings, id: facilityId, createdAt: now});

  const admin: Member = {
    id: changes.createId(MEMBERS),
    facilityId,
    authUserId: caller.uid,
    displayName,
    email: caller.email?.toLowerCase() ?? '',
    role: 'admin',
    status: 'active',
    language,
    residentIds: [],
    invitedAt: null,
  };
  await writeMember(context, admin);
  context.setActor(admin);
  return {facilityId};
});
