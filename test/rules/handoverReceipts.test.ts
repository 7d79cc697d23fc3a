import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {doc, setDoc} from 'firebase/firestore';

import {buildHandoverReceipt} from './support/handoverReceipt';
import {PERSONAS} from './support/personas';
import {setUpRulesEnvironment} from './support/rulesEnvironment';

const NURSE = PERSONAS.find(persona => persona.id === 'nurse');

const {getClient} = setUpRulesEnvironment();

const createReceipt = overrides =>
  setDoc(doc(getClient(NURSE.id), 'handoverReceipts/morning'), {
    ...buildHandoverReceipt(NURSE),
    ...overrides,
  });

test('a receipt for one unit is accepted', () =>
  assertSucceeds(createReceipt({unit: 'First floor', periodHours: 24})));

test('a unit of 40 characters is accepted if one is an emoji', () =>
  assertSucceeds(createReceipt({unit: `🌻${'x'.repeat(39)}`})));

test.each([
  ['a colleague’s name', {memberName: 'Name of care'}],
  ['a createdAt that is not the server time', {createdAt: new Date(0)}],
  ['a readAt that is not a timestamp', {readAt: '07:00'}],
  ['an unsupported period', {periodHours: 48}],
  ['an oversized unit', {unit: 'x'.repeat(41)}],
  ['an extra field', {role: 'admin'}],
])('a receipt with %s is refused', (_name, overrides) => assertFails(createReceipt(overrides)));
