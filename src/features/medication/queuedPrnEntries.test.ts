import {selectCountedEntries} from '../../../domain/prn/prnLimits';
import {TIMEZONE} from '../../../test/support/time';
import {applyQueuedPrnRecords} from './queuedPrnEntries';

const RECORD = {
  residentId: 'fatima',
  entry: {kind: 'prn', clientId: 'dose', prescriptionId: 'stopped', at: '2027-01-11T07:00:00Z'},
};

test.each([
  ['its medicine', 'Zolbrexa', {label: 'Zolbrexa 5 mg', medicine: {drug: 'Zolbrexa'}}],
  ['only a label', 'Morphine', {label: 'Morphine 10 mg'}],
])('a queued dose with %s counts toward a replacement order', (_name, drug, fields) => {
  const entries = applyQueuedPrnRecords([], [{...RECORD, ...fields}], TIMEZONE);
  const replacement = {id: 'replacement', residentId: 'fatima', drug};

  expect(selectCountedEntries(replacement, entries)).toMatchObject([{id: 'dose'}]);
});
