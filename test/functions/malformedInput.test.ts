import fc from 'fast-check';
import {WriteBatch} from 'firebase-admin/firestore';

import {Refusal} from '../../domain/calls/refusal';
import {createFacilityCall} from '../../domain/facility/calls';
import {acceptInviteCall} from '../../domain/members/calls';
import {HANDLERS} from '../../functions/src/handlers';
import {loadTables} from '../support/sourceFiles';
import {createEmail, createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

const SEED = 20270111;
const RANDOM_VALUE_COUNT = 3;

const listOversizedValues = field => [
  'x'.repeat(field === 'fileBase64' ? 8_000_000 : 50_000),
  Array(5000).fill('x'),
];

const MALFORMED_VALUES = [
  ...[null, '', -1, 1e300, [null], {}],
  ...['a/b', '..', '__name__', 'constructor', '2027-02-30', '9999-12-31', '\ud83d'],
  ...fc.sample(fc.jsonValue({maxDepth: 2}), {seed: SEED, numRuns: RANDOM_VALUE_COUNT}),
];

const ACCOUNT_ROWS = [
  {
    call: createFacilityCall,
    buildInput: () => ({
      name: 'Olive Court',
      displayName: 'Nadia',
      timezone: 'Africa/Tunis',
      currency: 'TND',
    }),
  },
  {call: acceptInviteCall, buildInput: () => ({memberId: 'unknown'})},
];

const CALL_ROWS = [...loadTables('test/functions/expectations'), ...ACCOUNT_ROWS];
const ENTRY_ROWS = loadTables('test/functions/entryExpectations');

const server = setUpTestServer();
const writeSpies = ['create', 'set', 'update', 'delete'].map(method =>
  jest.spyOn(WriteBatch.prototype, method),
);
let home;

beforeAll(async () => {
  home = await createTestHome(server);
});

/** A call that passes parsing counts toward its rate limit, even if its handler refuses it. */
const listWrittenPaths = () =>
  writeSpies
    .flatMap(spy => spy.mock.calls.map(([reference]) => reference.path))
    .filter(path => !path.startsWith('rateLimits/'));

/** `submit` resolves to the reason of a refusal, or to undefined if the value was acceptable. */
const checkEveryField = async (input, submit) => {
  for (const field of Object.keys(input)) {
    const oversizedValues = listOversizedValues(field);
    for (const value of [...oversizedValues, ...MALFORMED_VALUES]) {
      jest.clearAllMocks();
      const reason = await submit({...input, [field]: value});
      if (reason !== undefined || oversizedValues.includes(value)) {
        expect({field, reason, writes: listWrittenPaths()}).toEqual({
          field,
          reason: expect.stringMatching(/^\w+$/),
          writes: [],
        });
      }
    }
  }
};

test.each(HANDLERS.map(({call}) => call))(
  '$name refuses input that is not an object',
  async call => {
    await expect(server.call(home.admin, call, 'text')).rejects.toBeInstanceOf(Refusal);
  },
);

test.each(CALL_ROWS)(
  '$call.name names its refusal of a malformed field and writes nothing',
  async ({call, allowedRoles = [], buildInput}) => {
    const [role] = allowedRoles;
    const caller = home[role] ?? (await server.createAccount(createEmail()));

    await checkEveryField(await buildInput(home, role), input =>
      server.call(caller, call, input).then(
        () => undefined,
        error => (error instanceof Refusal ? error.reason : Promise.reject(error)),
      ),
    );
  },
);

test.each(ENTRY_ROWS)(
  'a malformed $kind entry is rejected by name and writes nothing',
  async ({kind, allowedRoles: [role], buildEntry}) => {
    const entry = {kind, at: server.getNow(), ...(await buildEntry(home, role))};
    await checkEveryField(
      entry,
      async fields => (await home.submitEntry(home[role], fields)).reason,
    );
  },
);
