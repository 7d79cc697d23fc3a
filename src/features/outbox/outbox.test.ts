import {range} from 'es-toolkit';

import {Refusal} from '../../../domain/calls/refusal';
import {createMemoryStorage} from '../../../test/support/memoryStorage';
import {Outbox} from './outbox';

const AMINA = {facilityId: 'cedar', memberId: 'amina', memberName: 'Amina'};
const CLAIRE = {facilityId: 'cedar', memberId: 'claire', memberName: 'Claire'};

let storage;
let isOnline;
let submitEntries;
let state;

const buildItems = count =>
  range(count).map(index => ({
    entry: {clientId: `id-${index}`},
    residentId: 'fatima',
    label: 'Amlodipine',
  }));

const listStatuses = () => state.records.map(record => record.status);

const advanceTime = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds);

const startOutbox = async author => {
  const outbox = new Outbox({
    storage,
    submitEntries,
    clock: {getNow: () => new Date()},
    connectivity: {isOnline: () => isOnline},
    onChange: newState => {
      state = newState;
    },
  });
  outbox.setAuthor(author);
  await advanceTime();
  return outbox;
};

const enqueueAs = async (author, count) => {
  const outbox = await startOutbox(author);
  await outbox.enqueue(buildItems(count));
  await advanceTime();
  return outbox;
};

const enqueueOffline = async count => {
  isOnline = false;
  await enqueueAs(AMINA, count);
  isOnline = true;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  storage = createMemoryStorage();
  isOnline = true;
  submitEntries = jest.fn(async entries =>
    entries.map(({clientId}) => ({clientId, outcome: 'saved'})),
  );
});

test('an entry that cannot be written is reported and never shown', async () => {
  const outbox = await startOutbox(AMINA);
  storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(outbox.enqueue(buildItems(1))).rejects.toMatchObject({reason: 'storageFailed'});
  expect(state.records).toEqual([]);
});

test('an unreadable store refuses new entries', async () => {
  storage.getAllKeys = () => Promise.reject(new Error('SQLITE_CORRUPT'));
  const outbox = await startOutbox(AMINA);
  await expect(outbox.enqueue(buildItems(1))).rejects.toMatchObject({reason: 'storageFailed'});
});

test('after a restart, entries go out in order and in batches', async () => {
  await enqueueOffline(150);
  await startOutbox(AMINA);

  const batches = submitEntries.mock.calls.map(([entries]) => entries);
  expect(batches.map(batch => batch.length)).toEqual([100, 50]);
  expect(batches.flat()).toEqual(buildItems(150).map(item => item.entry));
});

test('failed attempts are retried with doubling delays', async () => {
  submitEntries.mockRejectedValue(new Error('timeout'));
  await enqueueAs(AMINA, 1);
  await advanceTime(1000 + 2000 + 3999);
  expect(submitEntries).toHaveBeenCalledTimes(3);
});

test('a rejected entry stays with its reason and holds up no other', async () => {
  submitEntries.mockResolvedValue([
    {clientId: 'id-0', outcome: 'rejected', reason: 'notAllowed'},
    {clientId: 'id-1', outcome: 'saved'},
  ]);
  await enqueueAs(AMINA, 2);
  expect(state.records).toMatchObject([
    {status: 'rejected', rejectionReason: 'notAllowed'},
    {status: 'sent'},
  ]);
});

test('an entry that makes the server fail stays pending and holds up no other', async () => {
  submitEntries.mockImplementation(async entries => {
    if (entries.some(entry => entry.clientId === 'id-0')) {
      throw new Refusal('internal', 'unknown');
    }
    return entries.map(({clientId}) => ({clientId, outcome: 'saved'}));
  });
  await enqueueAs(AMINA, 3);
  await advanceTime(5 * 60_000);
  expect(listStatuses()).toEqual(['pending', 'sent', 'sent']);
});

test('another member’s entries are kept and not sent', async () => {
  await enqueueOffline(2);
  await startOutbox(CLAIRE);

  expect(listStatuses()).toEqual(['pending', 'pending']);
  expect(submitEntries).not.toHaveBeenCalled();
});

test('a resubmitted entry keeps its client id and names its first recorder', async () => {
  await enqueueOffline(1);
  const outbox = await startOutbox(CLAIRE);
  await outbox.resubmit(state.records);
  await advanceTime();
  expect(submitEntries).toHaveBeenCalledWith(
    [{clientId: 'id-0', firstRecordedBy: 'amina'}],
    'claire',
  );
});

test('a corrupt record is reported, left in place, and blocks no other', async () => {
  storage.values.set('outbox/corrupt', '{"formatVersion":');
  await enqueueAs(AMINA, 1);

  expect(state).toMatchObject({hasUnreadableRecords: true, records: [{status: 'sent'}]});
  expect(storage.values.has('outbox/corrupt')).toBe(true);
});

test('a record stored in format version 1 is sent', async () => {
  const entry = {
    clientId: 'id-0',
    kind: 'dose',
    at: '2027-01-11T07:10:00.000Z',
    doseEventId: 'order_2027-01-11_morning',
    state: 'given',
  };
  const record = {
    ...AMINA,
    formatVersion: 1,
    sequence: 1,
    createdAt: entry.at,
    status: 'pending',
    residentId: 'fatima',
    label: 'Amlodipine',
    entry,
  };
  storage.values.set('outbox/id-0', JSON.stringify(record));

  await startOutbox(AMINA);

  expect(submitEntries).toHaveBeenCalledWith([entry], 'amina');
});
