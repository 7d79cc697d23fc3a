import {readFileSync} from 'node:fs';

import {deleteDoc, doc, getDoc, setDoc} from 'firebase/firestore';

import {findInSource, loadTables} from '../support/sourceFiles';
import {PERSONAS} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

// A row has `collection`, an optional `variant`, `build(owner)` returning {path, data}, and under
// `asOwner` and `asNonOwner` the personas allowed each operation. Everyone else must be refused.
const EXPECTATIONS = loadTables('test/rules/expectations');

const CALLERS = [
  ...PERSONAS,
  ...['noFacility', 'signedOut'].map(id => ({id, authUserId: `uid-${id}`, displayName: id})),
];
const SOMEONE_ELSE = {
  id: 'someoneElse',
  authUserId: 'uid-someoneElse',
  displayName: 'Someone Else',
};

const OPERATIONS = {
  read: reference => getDoc(reference),
  create: setDoc,
  update: setDoc,
  delete: reference => deleteDoc(reference),
};

const {getClient, runWithoutRules} = setUpRulesEnvironment();

const isAllowed = request =>
  request.then(
    () => true,
    error => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

const listAllowedPersonas = async (firestore, operation, buildDocument) => {
  const allowed = [];
  let preparedState = null;
  for (const caller of CALLERS) {
    const {path, data} = buildDocument(caller);
    const requiredState = JSON.stringify({path, data});
    if (preparedState !== requiredState) {
      const reference = doc(firestore, path);
      await (operation === 'create' ? deleteDoc(reference) : setDoc(reference, data));
      preparedState = requiredState;
    }
    if (await isAllowed(OPERATIONS[operation](doc(getClient(caller.id), path), data))) {
      allowed.push(caller.id);
      preparedState = null;
    }
  }
  return allowed.sort();
};

const expectAccess = (row, expected, buildDocument) =>
  runWithoutRules(async firestore => {
    for (const [path, data] of Object.entries(row.relatedDocuments ?? {})) {
      await setDoc(doc(firestore, path), data);
    }
    for (const operation of Object.keys(OPERATIONS)) {
      const allowed = await listAllowedPersonas(firestore, operation, buildDocument);
      expect({operation, allowed}).toEqual({
        operation,
        allowed: [...(expected[operation] ?? [])].sort(),
      });
    }
  });

describe.each(EXPECTATIONS.map(row => [`${row.collection} ${row.variant ?? ''}`, row]))(
  '%s',
  (_name, row) => {
    test('allows a non-owner exactly the expected operations', () =>
      expectAccess(row, row.asNonOwner, () => row.build(SOMEONE_ELSE)));

    if (row.asOwner) {
      test('allows its owner exactly the expected operations', () =>
        expectAccess(row, row.asOwner, row.build));
    }
  },
);

test('every collection in the rules or the source has expectations', () => {
  const inRules = [
    ...readFileSync('firestore.rules', 'utf8').matchAll(/match \S*\/(\w+)\/\{\w+\} \{/g),
  ].map(match => match[1]);
  const inSource = findInSource(
    ['domain', 'functions/src'],
    /defineCollection(?:<.*>)?\(\s*['`](?:.*\/)?(\w+)['`]/g,
  );

  expect(new Set(EXPECTATIONS.map(row => row.collection))).toEqual(
    new Set([...inRules, ...inSource]),
  );
});
