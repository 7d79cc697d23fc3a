import {MONDAY, parseParisTime, TIMEZONE} from '../../test/support/time';
import {summarizeDoses} from '../doses/doseSummary';
import {buildReviewList} from './reviewList';
import {
  listCourseReasons,
  listPrnReasons,
  listRefusalReasons,
  listVitalReasons,
} from './reviewReasons';

const MEDICINE = {residentId: 'marcel', drug: 'Paracetamol', strength: '500 mg'};

const summarizeRefusals = dates => ({
  id: 'marcel',
  days: summarizeDoses(
    dates.map(localDate => ({
      localDate,
      round: 'morning',
      state: 'refused',
      scheduledAt: parseParisTime(`${localDate} 08:00`),
    })),
  ),
});

test('three refusals in seven days need review', () => {
  const summary = summarizeRefusals(['2027-01-05', '2027-01-08', MONDAY]);
  expect(listRefusalReasons([summary], MONDAY)).toEqual([
    {kind: 'refusals', residentId: 'marcel', refusalCount: 3},
  ]);
});

test('a refusal before the seven days does not count', () => {
  const summary = summarizeRefusals(['2027-01-04', '2027-01-08', MONDAY]);
  expect(listRefusalReasons([summary], MONDAY)).toEqual([]);
});

test('PRN doses are counted per order, from three', () => {
  const entries = ['a', 'b', 'a', 'b', 'a'].map(prescriptionId => ({...MEDICINE, prescriptionId}));
  expect(listPrnReasons(entries)).toMatchObject([{prescriptionId: 'a', doseCount: 3}]);
});

test('only the newest abnormal reading of a type is listed', () => {
  const readings = ['08:00', '09:00'].map(time => ({
    residentId: 'marcel',
    type: 'spo2',
    takenAt: parseParisTime(time),
  }));
  expect(listVitalReasons(readings)).toMatchObject([{reading: readings[1]}]);
});

test('a course with an end date and a dose count is listed once, at the earlier end', () => {
  const course = {
    ...MEDICINE,
    id: 'a',
    endDate: '2027-01-13',
    lastDoseAt: parseParisTime('2027-01-12 20:00'),
  };
  expect(listCourseReasons([course, course], MONDAY, TIMEZONE)).toMatchObject([
    {lastDate: '2027-01-12'},
  ]);
});

test('residents are ordered by their most urgent reason', () => {
  const residents = ['ending', 'abnormal', 'stable', 'score3', 'score7'].map(id => ({id}));
  const reasons = [
    {residentId: 'ending', kind: 'courseEnding'},
    {residentId: 'abnormal', kind: 'abnormalVital'},
    {residentId: 'score3', kind: 'news2', latest: {total: 3}},
    {residentId: 'score7', kind: 'news2', latest: {total: 7}},
  ];
  expect(buildReviewList(residents, reasons).map(review => review.id)).toEqual([
    'score7',
    'score3',
    'abnormal',
    'ending',
  ]);
});

test('a resident who has left is not listed', () => {
  expect(buildReviewList([], [{residentId: 'marcel', kind: 'newResult'}])).toEqual([]);
});
