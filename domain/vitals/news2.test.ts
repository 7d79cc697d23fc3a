import {calculateNews2} from './news2';
import {getFlaggedTime} from './news2Score';

const NORMAL_VALUES = {resp: 16, spo2: 97, bp: 125, pulse: 70, temp: 36.8};

const calculateScore = (values, conditions = {}) =>
  calculateNews2({
    readings: Object.entries({...NORMAL_VALUES, ...values})
      .filter(([, value1]) => value1 !== null)
      .map(([type, value1]) => ({type, value1})),
    isOnOxygen: false,
    consciousness: 'alert',
    spo2Scale: 1,
    ...conditions,
  });

const listEdgePoints = (part, edges, conditions) =>
  edges.map(value => calculateScore({[part]: value}, conditions).points[part]);

test.each([
  ['resp', 2, 8, 3],
  ['resp', 9, 11, 1],
  ['resp', 12, 20, 0],
  ['resp', 21, 24, 2],
  ['resp', 25, 80, 3],
  ['spo2', 50, 91, 3],
  ['spo2', 92, 93, 2],
  ['spo2', 94, 95, 1],
  ['spo2', 96, 100, 0],
  ['bp', 50, 90, 3],
  ['bp', 91, 100, 2],
  ['bp', 101, 110, 1],
  ['bp', 111, 219, 0],
  ['bp', 220, 260, 3],
  ['pulse', 20, 40, 3],
  ['pulse', 41, 50, 1],
  ['pulse', 51, 90, 0],
  ['pulse', 91, 110, 1],
  ['pulse', 111, 130, 2],
  ['pulse', 131, 250, 3],
  ['temp', 30, 35, 3],
  ['temp', 35.1, 36, 1],
  ['temp', 36.1, 38, 0],
  ['temp', 38.1, 39, 1],
  ['temp', 39.1, 44, 2],
])('%s from %d to %d scores %d', (part, min, max, points) => {
  expect(listEdgePoints(part, [min, max])).toEqual([points, points]);
});

test.each([
  ['air', 50, 83, 3],
  ['air', 84, 85, 2],
  ['air', 86, 87, 1],
  ['air', 88, 92, 0],
  ['air', 93, 100, 0],
  ['oxygen', 50, 83, 3],
  ['oxygen', 84, 85, 2],
  ['oxygen', 86, 87, 1],
  ['oxygen', 88, 92, 0],
  ['oxygen', 93, 94, 1],
  ['oxygen', 95, 96, 2],
  ['oxygen', 97, 100, 3],
])('scale 2 on %s: spo2 from %d to %d scores %d', (supply, min, max, points) => {
  const conditions = {spo2Scale: 2, isOnOxygen: supply === 'oxygen'};
  expect(listEdgePoints('spo2', [min, max], conditions)).toEqual([points, points]);
});

test('oxygen scores 2', () => {
  expect(calculateScore({}, {isOnOxygen: true}).total).toBe(2);
});

test.each(['confused', 'voice', 'pain', 'unresponsive'])(
  'consciousness %s scores 3',
  consciousness => {
    expect(calculateScore({}, {consciousness}).total).toBe(3);
  },
);

test.each([
  [{}, 0, null],
  [{resp: 22, pulse: 115}, 4, null],
  [{spo2: 91}, 3, 'single'],
  [{resp: 22, pulse: 115, temp: 38.5}, 5, 'urgent'],
  [{resp: 22, pulse: 96, spo2: 89}, 6, 'urgent'],
  [{resp: 22, pulse: 115, spo2: 89}, 7, 'emergency'],
])('%j totals %d with trigger %s', (values, total, trigger) => {
  expect(calculateScore(values)).toMatchObject({total, trigger});
});

test.each([
  [{temp: null}, {}],
  [{}, {isOnOxygen: null}],
  [{}, {consciousness: null}],
])('an incomplete set (%j, %j) has no total', (values, conditions) => {
  expect(calculateScore(values, conditions).total).toBeNull();
});

test('an incomplete set still reaches a trigger', () => {
  expect(calculateScore({temp: null}, {consciousness: 'confused'}).trigger).toBe('single');
});

test.each([
  [0, 1, null, false],
  [1, 3, null, true],
  [4, 2, null, false],
  [6, 5, 'urgent', true],
])(
  'a change from %d to %d with trigger %s needs review: %s',
  (previousTotal, total, trigger, isFlagged) => {
    const takenAt = new Date(0);
    const scores = {latest: {total, trigger, takenAt}, previous: {total: previousTotal}};
    expect(getFlaggedTime(scores)).toBe(isFlagged ? takenAt : null);
  },
);
