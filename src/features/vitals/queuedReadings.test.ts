import {mergeQueuedLatestVitals, mergeQueuedReadings} from './queuedReadings';

const READING_RECORD = {
  status: 'pending',
  entry: {kind: 'vital', clientId: 'reading', at: '2027-01-11T08:00:00Z', type: 'spo2', value1: 89},
};

const STRIKE_RECORD = {
  status: 'pending',
  entry: {kind: 'vitalStrike', clientId: 'strike', readingId: 'reading', reason: 'Typing mistake'},
};

test('a queued reading is flagged before the server has seen it', () => {
  expect(mergeQueuedReadings([], [READING_RECORD])).toMatchObject([
    {abnormal: true, isPending: true},
  ]);
});

test('a reading that is both stored and queued is listed once', () => {
  const stored = {id: 'reading', takenAt: new Date(0)};
  expect(mergeQueuedReadings([stored], [READING_RECORD])).toEqual([stored]);
});

test('a queued strike applies to a queued reading', () => {
  expect(mergeQueuedReadings([], [READING_RECORD, STRIKE_RECORD])).toMatchObject([
    {isStruck: true},
  ]);
});

test('a reading with a queued strike is not among the latest vitals', () => {
  expect(mergeQueuedLatestVitals({spo2: {id: 'reading', type: 'spo2'}}, [STRIKE_RECORD])).toEqual(
    {},
  );
});
