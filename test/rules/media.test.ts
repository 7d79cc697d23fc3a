import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteDoc, doc, setDoc, updateDoc} from 'firebase/firestore';

import {MAX_NAME_LENGTH} from '../../domain/calls/fields';
import {MAX_CAPTION_LENGTH} from '../../domain/photos/photo';
import {buildKey, buildPhoto, buildResult, RESIDENT_DOCUMENTS} from './support/mediaDocuments';
import {OTHER_RESIDENT_ID} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const {getClient, seedDocuments} = setUpRulesEnvironment();

const getReference = (path, persona = 'nurse') => doc(getClient(persona), path);
const createAsNurse = ({path, data}) => setDoc(getReference(path), data);

beforeEach(() => seedDocuments(RESIDENT_DOCUMENTS));

describe.each([
  ['photo', buildPhoto],
  ['result', buildResult],
])('a %s', (kind, buildDocument) => {
  test.each([
    ['another resident’s key', {fileKey: buildKey({kind, residentId: OTHER_RESIDENT_ID})}],
    ['another facility’s key', {fileKey: buildKey({kind, facilityId: 'elsewhere'})}],
    ['another document’s key', {fileKey: buildKey({kind, fileId: 'f'.repeat(32)})}],
    ['a key of another kind', {fileKey: buildKey({kind: 'profile'})}],
    ['a discharged resident', {residentId: 'former'}],
    ['another facility’s resident', {residentId: 'foreign'}],
    ['a time from the client', {createdAt: new Date(0)}],
    ['an unknown field', {role: 'admin'}],
  ])('is refused with %s', (_name, fields) => assertFails(createAsNurse(buildDocument(fields))));

  test('is refused without any one of its fields', async () => {
    const {path, data} = buildDocument({});
    for (const field of Object.keys(data)) {
      const {[field]: _omitted, ...remaining} = data;
      await assertFails(createAsNurse({path, data: remaining}));
    }
  });
});

test('a caption with the maximum number of code points is accepted', () =>
  assertSucceeds(createAsNurse(buildPhoto({caption: '🌸'.repeat(MAX_CAPTION_LENGTH)}))));

test('a longer caption is refused', () =>
  assertFails(createAsNurse(buildPhoto({caption: 'x'.repeat(MAX_CAPTION_LENGTH + 1)}))));

test('a title with the maximum number of code points is accepted', () =>
  assertSucceeds(createAsNurse(buildResult({title: '🩺'.repeat(MAX_NAME_LENGTH)}))));

test.each([
  ['sharedWithFamily set', {sharedWithFamily: true}],
  ['an empty title', {title: ''}],
  ['a title that is too long', {title: 'x'.repeat(MAX_NAME_LENGTH + 1)}],
  ['an unknown kind', {kind: 'ecg'}],
  ['a malformed date', {resultDate: '08/01/2027'}],
  ['a type that differs from its key', {mime: 'application/pdf'}],
  ['an unknown type', {mime: 'text/html'}],
])('a result with %s is refused', (_name, fields) =>
  assertFails(createAsNurse(buildResult(fields))),
);

test.each(['nurse', 'admin', 'family'])(
  '%s cannot set sharedWithFamily directly',
  async persona => {
    const {path, data} = buildResult({});
    await seedDocuments({[path]: data});
    await assertFails(updateDoc(getReference(path, persona), {sharedWithFamily: true}));
  },
);

test('an uploader cannot delete a photo of a discharged resident', async () => {
  const {path, data} = buildPhoto({residentId: 'former'});
  await seedDocuments({[path]: data});
  await assertFails(deleteDoc(getReference(path)));
});
