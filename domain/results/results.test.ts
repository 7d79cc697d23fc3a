import {groupResults} from './groupResults';
import {buildResultFormSchema, suggestResultTitle} from './resultForm';

const FORM_VALUES = {fileId: 'abc', title: 'Blood count', kind: 'lab', resultDate: '2027-01-11'};

const listFormErrors = values =>
  buildResultFormSchema('2027-01-11')
    .safeParse({...FORM_VALUES, ...values})
    .error?.issues.map(issue => issue.message) ?? [];

test('groupResults puts lab first and keeps the order within a kind', () => {
  const [scan, newer, older] = ['imaging', 'lab', 'lab'].map((kind, id) => ({id, kind}));
  expect(groupResults([scan, newer, older])).toEqual([
    {kind: 'lab', results: [newer, older]},
    {kind: 'imaging', results: [scan]},
  ]);
});

test('groupResults keeps a result of an unknown kind', () => {
  expect(groupResults([{kind: 'ecg'}])).toEqual([{kind: 'other', results: [{kind: 'ecg'}]}]);
});

test.each([
  [{}, []],
  [{resultDate: '2027-01-12'}, ['futureDate']],
  [{title: '  '}, ['required']],
  [{fileId: ''}, ['mediaRequired']],
])('the form with %j has errors %j', (values, expected) => {
  expect(listFormErrors(values)).toEqual(expected);
});

test('suggestResultTitle drops the extension and underscores', () => {
  expect(suggestResultTitle('Bilan_rénal__2027-01-08.PDF')).toBe('Bilan rénal 2027-01-08');
});
