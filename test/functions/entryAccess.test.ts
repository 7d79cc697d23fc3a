import {ROLES} from '../../domain/access/rights';
import {ENTRY_PROCESSORS} from '../../functions/src/entries/entryProcessors';
import {loadTables} from '../support/sourceFiles';
import {createTestHome} from '../support/testHome';
import {setUpTestServer} from '../support/testServer';

// A row has `kind`, `allowedRoles` and `buildEntry(home, role)`, which returns an entry's fields.
const EXPECTATIONS = loadTables('test/functions/entryExpectations');

const server = setUpTestServer();
let home;
let foreignHome;

beforeAll(async () => {
  foreignHome = await createTestHome(server);
  home = await createTestHome(server);
});

describe.each(EXPECTATIONS)('an entry of kind $kind', ({kind, allowedRoles, buildEntry}) => {
  const [allowedRole] = allowedRoles;

  test.each(ROLES)('from %s is saved only if the role is allowed', async role => {
    const isAllowed = allowedRoles.includes(role);
    const entry = await buildEntry(home, isAllowed ? role : allowedRole);
    const result = await home.submitEntry(home[role], {kind, ...entry});
    expect(result).toMatchObject(
      isAllowed ? {outcome: 'saved'} : {outcome: 'rejected', reason: 'notAllowed'},
    );
  });

  test('from another facility is rejected', async () => {
    const entry = await buildEntry(home, allowedRole);
    const result = await home.submitEntry(foreignHome[allowedRole], {kind, ...entry});
    expect(result).toMatchObject({outcome: 'rejected', reason: 'notFound'});
  });

  test('is a duplicate when sent again', async () => {
    const entry = {kind, ...(await buildEntry(home, allowedRole))};
    const {clientId} = await home.submitEntry(home[allowedRole], entry);
    const result = await home.submitEntry(home[allowedRole], {...entry, clientId});
    expect(result.outcome).toBe('duplicate');
  });
});

test('every kind of entry has expectations', () => {
  expect(new Set(EXPECTATIONS.map(row => row.kind))).toEqual(
    new Set(ENTRY_PROCESSORS.map(processor => processor.kind)),
  );
});
