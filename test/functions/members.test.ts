import {AUDIT_EVENTS} from '../../domain/audit/auditEvent';
import {createFacilityCall} from '../../domain/facility/calls';
import {
  acceptInviteCall,
  inviteMemberCall,
  listInvitesCall,
  resendInviteCall,
  syncClaimsCall,
  updateMemberCall,
  withdrawInviteCall,
} from '../../domain/members/calls';
import {MEMBERS} from '../../domain/members/member';
import {createEmail, createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';
import {parseParisTime} from '../support/time';

const FACILITY = {
  name: 'Olive Court',
  displayName: 'Nadia',
  timezone: 'Africa/Tunis',
  currency: 'TND',
};

const server = setUpTestServer();
let home;

beforeEach(async () => {
  home = await createTestHome(server);
});

describe('an invitation', () => {
  let account;
  let invitation;

  beforeEach(async () => {
    account = await server.createAccount(createEmail());
    invitation = await server.call(home.admin, inviteMemberCall, {
      email: ` ${account.email.toUpperCase()} `,
      role: 'nurse',
    });
  });

  test('sends a link to the normalized address', () => {
    expect(server.signInLinkRecipients.at(-1)).toBe(account.email);
  });

  test('is listed for its verified address', async () => {
    const {invitations} = await server.call(account, listInvitesCall, {});
    expect(invitations).toMatchObject([
      {...invitation, facilityName: 'Cedar House', role: 'nurse'},
    ]);
  });

  test('is not listed for another address', async () => {
    expect(await server.call(home.nurse, listInvitesCall, {})).toEqual({invitations: []});
  });

  test('sets the claims when accepted', async () => {
    await server.call(account, acceptInviteCall, invitation);
    expect(await server.refreshClaims(account)).toMatchObject({
      ...invitation,
      facilityId: home.facilityId,
      role: 'nurse',
    });
  });

  test.each([listInvitesCall, acceptInviteCall])(
    '$name refuses an unverified address',
    async call => {
      await expect(
        server.call({...account, email_verified: false}, call, invitation),
      ).rejects.toMatchObject({reason: 'emailNotVerified'});
    },
  );

  test('cannot be accepted by another address', async () => {
    const stranger = await server.createAccount(createEmail());
    await expect(server.call(stranger, acceptInviteCall, invitation)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('cannot be accepted by a member of another facility', async () => {
    await server.call(account, createFacilityCall, FACILITY);
    await expect(server.call(account, acceptInviteCall, invitation)).rejects.toMatchObject({
      reason: 'alreadyInFacility',
    });
  });

  test('cannot be accepted once withdrawn', async () => {
    await server.call(home.admin, withdrawInviteCall, invitation);
    await expect(server.call(account, acceptInviteCall, invitation)).rejects.toMatchObject({
      reason: 'invitationNotFound',
    });
  });

  test('cannot be accepted again to undo a deactivation', async () => {
    await server.call(account, acceptInviteCall, invitation);
    await server.call(home.admin, updateMemberCall, {...invitation, status: 'deactivated'});
    await expect(server.call(account, acceptInviteCall, invitation)).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('expires after 14 days', async () => {
    server.setNow(parseParisTime('2027-01-25 07:01'));
    await expect(server.call(account, acceptInviteCall, invitation)).rejects.toMatchObject({
      reason: 'invitationExpired',
    });
  });

  test('is valid again once resent', async () => {
    server.setNow(parseParisTime('2027-01-25 07:01'));
    await server.call(home.admin, resendInviteCall, invitation);
    expect(await server.call(account, acceptInviteCall, invitation)).toEqual({
      facilityId: home.facilityId,
    });
  });
});

test('a family invitation needs a resident', async () => {
  await expect(
    server.call(home.admin, inviteMemberCall, {email: createEmail(), role: 'family'}),
  ).rejects.toMatchObject({details: {field: 'residentIds'}});
});

test('a member cannot create a second facility', async () => {
  await expect(server.call(home.nurse, createFacilityCall, FACILITY)).rejects.toMatchObject({
    reason: 'alreadyInFacility',
  });
});

test('two concurrent createFacility calls create one facility', async () => {
  const account = await server.createAccount(createEmail());
  const results = await Promise.allSettled([
    server.call(account, createFacilityCall, FACILITY),
    server.call(account, createFacilityCall, FACILITY),
  ]);
  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a call repeated with its requestId returns the first result', async () => {
  const input = {email: createEmail(), role: 'care', requestId: 'request-1'};
  const firstResult = await server.call(home.admin, inviteMemberCall, input);
  expect(await server.call(home.admin, inviteMemberCall, input)).toEqual(firstResult);
});

test.each([{role: 'nurse'}, {status: 'deactivated'}])(
  'the last admin cannot be changed to %j',
  async change => {
    await expect(
      server.call(home.admin, updateMemberCall, {memberId: home.admin.memberId, ...change}),
    ).rejects.toMatchObject({reason: 'lastAdmin'});
  },
);

test('two admins who deactivate each other concurrently leave one active', async () => {
  const secondAdmin = await home.addMember('admin');
  await Promise.allSettled([
    server.call(home.admin, updateMemberCall, {
      memberId: secondAdmin.memberId,
      status: 'deactivated',
    }),
    server.call(secondAdmin, updateMemberCall, {
      memberId: home.admin.memberId,
      status: 'deactivated',
    }),
  ]);
  expect(await home.listDocuments(MEMBERS, {role: 'admin', status: 'active'})).toHaveLength(1);
});

test('syncClaims restores the claims of an active member', async () => {
  await server.dependencies.auth.setCustomUserClaims(home.family.uid, null);
  await server.call({uid: home.family.uid}, syncClaimsCall, {});
  expect(await server.refreshClaims({uid: home.family.uid})).toMatchObject({
    role: 'family',
    residentIds: [home.residentId],
  });
});

test('syncClaims gives a deactivated member no claims', async () => {
  await server.call(home.admin, updateMemberCall, {
    memberId: home.nurse.memberId,
    status: 'deactivated',
  });
  await server.call(home.nurse, syncClaimsCall, {});
  expect(await server.refreshClaims({uid: home.nurse.uid})).toEqual({uid: home.nurse.uid});
});

test('a role change is audited with its actor and both values', async () => {
  await server.call(home.admin, updateMemberCall, {memberId: home.care.memberId, role: 'nurse'});
  expect(await home.listDocuments(AUDIT_EVENTS, {action: 'updateMember'})).toMatchObject([
    {
      memberId: home.admin.memberId,
      documentId: home.care.memberId,
      before: {role: 'care'},
      after: {role: 'nurse'},
    },
  ]);
});
