import {ROLES} from '../../domain/access/rights';
import {updateMemberCall} from '../../domain/members/calls';
import {HANDLERS} from '../../functions/src/handlers';
import {loadTables} from '../support/sourceFiles';
import {createEmail, createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

// A row has `call`, `allowedRoles` and `buildInput(home, role)`, which returns an input that
// succeeds. `namesNoDocument` marks an input without ids: it can only act on the caller's own home.
const EXPECTATIONS = loadTables('test/functions/expectations');

// These need an account but no role. members.test.ts and account.test.ts test who may make them.
const ACCOUNT_CALL_NAMES = [
  'acceptInvite',
  'createFacility',
  'deleteAccount',
  'listInvites',
  'syncClaims',
];

const PERMISSION_DENIED = {code: 'permission-denied'};

const server = setUpTestServer();
const deactivatedByRole = {};
let home;
let foreignHome;

beforeAll(async () => {
  foreignHome = await createTestHome(server);
  home = await createTestHome(server);
  for (const role of ROLES) {
    deactivatedByRole[role] = await home.addMember(role);
    await server.call(home.admin, updateMemberCall, {
      memberId: deactivatedByRole[role].memberId,
      status: 'deactivated',
    });
  }
});

describe.each(EXPECTATIONS.map(row => [row.call.name, row]))('%s', (_name, row) => {
  const {call, allowedRoles, buildInput} = row;
  const [allowedRole] = allowedRoles;
  const callAs = async (caller, role = allowedRole) =>
    server.call(caller, call, await buildInput(home, role));

  test.each(allowedRoles)('accepts %s', async role => {
    await expect(callAs(home[role], role)).resolves.toBeDefined();
  });

  for (const role of ROLES.filter(candidate => !allowedRoles.includes(candidate))) {
    test(`refuses ${role}`, async () => {
      await expect(callAs(home[role])).rejects.toMatchObject(PERMISSION_DENIED);
    });
  }

  test('refuses a deactivated member whose token is still valid', async () => {
    await expect(callAs(deactivatedByRole[allowedRole])).rejects.toMatchObject(PERMISSION_DENIED);
  });

  test('refuses an account without a facility', async () => {
    await expect(callAs(await server.createAccount(createEmail()))).rejects.toMatchObject(
      PERMISSION_DENIED,
    );
  });

  test('refuses a member of another facility whose claim names this one', async () => {
    await expect(
      callAs({...foreignHome[allowedRole], facilityId: home.facilityId}),
    ).rejects.toMatchObject(PERMISSION_DENIED);
  });

  if (!row.namesNoDocument) {
    test('refuses a member of another facility', async () => {
      await expect(callAs(foreignHome[allowedRole])).rejects.toMatchObject(PERMISSION_DENIED);
    });
  }
});

test.each(HANDLERS.map(({call}) => [call.name, call]))(
  '%s refuses a signed-out caller',
  async (_name, call) => {
    await expect(server.call(undefined, call, {})).rejects.toMatchObject({code: 'unauthenticated'});
  },
);

test('every function has expectations', () => {
  const testedNames = [...EXPECTATIONS.map(row => row.call.name), ...ACCOUNT_CALL_NAMES];
  expect(new Set(testedNames)).toEqual(new Set(HANDLERS.map(handler => handler.call.name)));
});
