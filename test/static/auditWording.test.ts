import {readdirSync, readFileSync} from 'node:fs';
import {resolve} from 'node:path';

import {ROLES} from '../../domain/access/rights';
import {INVOICE_STATUSES} from '../../domain/billing/invoice';
import {RECORDED_STATES} from '../../domain/doses/dose';
import {NOTE_KINDS} from '../../domain/notes/note';
import {PRN_EFFECTS} from '../../domain/prn/prnEntry';
import {RESIDENT_STATUSES, RESUSCITATION_WISHES} from '../../domain/residents/resident';
import {MANUAL_MOVEMENTS} from '../../domain/stock/stock';
import {HANDLERS} from '../../functions/src/handlers';
import {buildAuditText} from '../../src/features/audit/auditText';
import {EXPORT_FIELDS, FIELDS_BY_COLLECTION} from '../../src/features/audit/fieldWordings';
import {findText} from '../../src/features/audit/findText';
import {createI18n} from '../../src/features/localisation/createI18n';
import {audit as auditTexts} from '../../src/features/localisation/en';

const AUDITED_COLLECTIONS = ['domain', 'functions/src']
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(name => resolve(directory, name)),
  )
  .filter(path => /(?<!\.test)\.ts$/.test(path))
  .filter(path => readFileSync(path, 'utf8').includes('= defineCollection'))
  .flatMap(path => Object.values(jest.requireActual(path)))
  .filter(exported => exported?.path && exported.audit);

// translations.test.ts checks that French and Arabic have every English key.
const i18n = createI18n('en');

const CONTEXT = {
  findText: key => findText(i18n, key),
  language: 'en',
  currency: 'EUR',
  formatDate: date => date,
  formatDayTime: instant => instant.toISOString().slice(11, 16),
  joinList: items => items.join(', '),
  joinParts: (...parts) => parts.filter(Boolean).join(' · '),
  getResidentName: () => 'Fatima Benaïssa',
};

const buildText = event =>
  buildAuditText({action: 'save', label: '', before: null, after: null, ...event}, CONTEXT);

describe('completeness', () => {
  test('exactly the audited collections have field wordings and titles', () => {
    const paths = AUDITED_COLLECTIONS.map(collection => collection.path);

    expect(new Set(Object.keys(FIELDS_BY_COLLECTION))).toEqual(new Set(paths));
    expect(new Set(Object.keys(auditTexts.titles))).toEqual(new Set([...paths, 'other']));
  });

  test.each(AUDITED_COLLECTIONS)('every audited field of $path has a wording', ({path, audit}) => {
    expect(new Set(Object.keys(FIELDS_BY_COLLECTION[path]))).toEqual(
      new Set([...audit.fields, ...(audit.contextFields ?? [])]),
    );
  });

  test('every label has a text', () => {
    const labelKeys = [EXPORT_FIELDS, ...Object.values(FIELDS_BY_COLLECTION)]
      .flatMap(Object.values)
      .filter(Boolean)
      .map(([labelKey]) => labelKey);
    expect(labelKeys.filter(key => !CONTEXT.findText(key))).toEqual([]);
  });

  test('exactly the calls that return a file are worded as exports', () => {
    const exportNames = HANDLERS.map(handler => handler.call)
      .filter(call => Object.keys(call.output.shape).some(field => field.endsWith('Base64')))
      .map(call => call.name);
    expect(new Set(Object.keys(auditTexts.exports))).toEqual(new Set(exportNames));
  });

  test('every title is keyed by a kind of change or an existing action', () => {
    const callNames = HANDLERS.map(handler => handler.call.name);
    const validKeys = ['created', 'changed', 'removed', 'scheduledJob', ...callNames];
    const titleKeys = Object.values(auditTexts.titles).flatMap(Object.keys);
    expect(titleKeys.filter(key => !validKeys.includes(key))).toEqual([]);
  });

  test.each([
    ['doseEvents', 'state', [...RECORDED_STATES, 'due', 'missed']],
    ['invoices', 'status', INVOICE_STATUSES],
    ['members', 'role', ROLES],
    ['members', 'status', ['invited', 'active', 'deactivated']],
    ['notes', 'kind', NOTE_KINDS],
    ['prnEntries', 'effect', PRN_EFFECTS],
    ['residents', 'resuscitation', RESUSCITATION_WISHES],
    ['residents', 'status', RESIDENT_STATUSES],
    ['stockEntries', 'movement', [...MANUAL_MOVEMENTS, 'dose', 'reversal']],
  ])('every code of %s.%s has a text', (collection, field, codes) => {
    const values = codes.map(
      code => buildText({collection, after: {[field]: code}}).lines[0].value,
    );
    expect(values).not.toContain(auditTexts.values.other);
  });
});

describe('buildAuditText', () => {
  test('a change shows the value before and after', () => {
    const {lines} = buildText({
      collection: 'residents',
      before: {allergies: []},
      after: {allergies: ['Latex']},
    });
    expect(lines).toMatchObject([{label: 'Allergies', value: 'Latex', previousValue: 'None'}]);
  });

  test('a creation leaves out empty fields', () => {
    const {lines} = buildText({collection: 'residents', after: {room: '12', unit: ''}});
    expect(lines).toMatchObject([{label: 'Room', value: '12', previousValue: null}]);
  });

  test.each([
    ['members', 'residentIds', ['r1'], 'Fatima Benaïssa'],
    ['residents', 'photoKey', 'cedar/r1/profile/1.jpg', 'A photo'],
    ['invoices', 'total', 262198, '€2,621.98'],
    ['resultFiles', 'sharedWithFamily', false, 'No'],
    ['doseEvents', 'reason', 'couldNotSwallow', 'Could not swallow'],
    ['doseEvents', 'reason', 'Spat it out: twice.', 'Spat it out: twice.'],
    ['members', 'role', 'roleFromNewerServer', 'Other'],
  ])('%s.%s of %j reads "%s"', (collection, field, value, expected) => {
    expect(buildText({collection, after: {[field]: value}}).lines[0].value).toBe(expected);
  });

  test('a second entry on a dose is listed although the state is unchanged', () => {
    const first = {state: 'given', at: new Date('2027-01-11T08:10Z'), memberName: 'Amina'};
    const second = {state: 'given', at: new Date('2027-01-11T08:20Z'), memberName: 'Paul'};

    const {lines} = buildText({
      collection: 'doseEvents',
      before: {entries: [first]},
      after: {entries: [first, second]},
    });

    expect(lines).toMatchObject([{value: 'Given · 08:10 · Amina, Given · 08:20 · Paul'}]);
  });

  test('an export is not worded as a change to its resident', () => {
    const text = buildText({
      action: 'buildReport',
      collection: 'residents',
      after: {language: 'fr'},
    });
    expect(text).toMatchObject({title: 'Clinical report exported', lines: [{value: 'French'}]});
  });

  test('an unknown collection gets a generic title and no lines', () => {
    const text = buildText({collection: 'carePlans', after: {goalCode: 'walk'}});
    expect(text).toMatchObject({title: 'Record added', lines: []});
  });
});
