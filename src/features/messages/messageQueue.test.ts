import {Refusal} from '../../../domain/calls/refusal';
import {createMemoryStorage} from '../../../test/support/memoryStorage';
import {createObservable} from '../../shared/state/observable';
import {MessageQueue} from './messageQueue';

const NETWORK_FAILURE = new Refusal('unavailable', 'network');
const CLIP = {kind: 'voice', key: 'thread/clip.m4a', mime: 'audio/mp4', durationMs: 2000};

let isOnline;
let services;
let writeMessage;

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

const startQueue = async (memberId = 'nurse') => {
  const queue = new MessageQueue(services, memberId, writeMessage);
  const stop = queue.start();
  await flushPromises();
  return {queue, stop};
};

const enqueueMessage = async (queue, text, attachment = null) => {
  await queue.enqueue('thread', {text, attachment});
  await flushPromises();
};

const signOutWithUnsentMessage = async () => {
  isOnline.set(false);
  const {queue, stop} = await startQueue();
  await enqueueMessage(queue, 'Hello');
  stop();
  isOnline.set(true);
};

const listWrittenTexts = () => writeMessage.mock.calls.map(([message]) => message.text);

const listUnsent = queue => Object.values(queue.unsent.values.get());

beforeEach(() => {
  jest.useFakeTimers();
  isOnline = createObservable(true);
  writeMessage = jest.fn().mockResolvedValue();
  services = {
    storage: createMemoryStorage(),
    connectivity: {isOnline: isOnline.get, subscribe: isOnline.subscribe},
    attachmentFiles: {read: async () => Uint8Array.of(1), remove: jest.fn().mockResolvedValue()},
    mediaStore: {put: jest.fn().mockResolvedValue()},
  };
});

afterEach(() => jest.clearAllTimers());

test('messages queued offline are sent in order when the network returns', async () => {
  isOnline.set(false);
  const {queue} = await startQueue();
  await enqueueMessage(queue, 'First');
  await enqueueMessage(queue, 'Second');

  isOnline.set(true);
  await flushPromises();

  expect(listWrittenTexts()).toEqual(['First', 'Second']);
});

test('a sent message leaves neither its record nor its file on the device', async () => {
  await enqueueMessage((await startQueue()).queue, '', CLIP);
  expect(await services.storage.getAllKeys()).toEqual([]);
  expect(services.attachmentFiles.remove).toHaveBeenCalledWith('clip.m4a');
});

test('after a network failure it retries by itself, with the same clientId', async () => {
  writeMessage.mockRejectedValueOnce(NETWORK_FAILURE);
  await enqueueMessage((await startQueue()).queue, 'Hello');

  await jest.advanceTimersByTimeAsync(30_000);

  const [[first], [second]] = writeMessage.mock.calls;
  expect(second.clientId).toBe(first.clientId);
});

test('no message is written before an earlier upload has succeeded', async () => {
  services.mediaStore.put.mockRejectedValue(NETWORK_FAILURE);
  const {queue} = await startQueue();

  await enqueueMessage(queue, '', CLIP);
  await enqueueMessage(queue, 'Did you hear it?');

  expect(writeMessage).not.toHaveBeenCalled();
});

test('a refused message is kept with its reason and does not block the next', async () => {
  writeMessage.mockRejectedValueOnce(new Refusal('permission-denied', 'notInConversation'));
  const {queue} = await startQueue();

  await enqueueMessage(queue, 'Refused');
  await enqueueMessage(queue, 'Accepted');

  expect(listUnsent(queue)).toMatchObject([{text: 'Refused', failureReason: 'notInConversation'}]);
});

test('a manual retry sends a refused message again', async () => {
  writeMessage.mockRejectedValueOnce(new Refusal('permission-denied', 'notInConversation'));
  const {queue} = await startQueue();
  await enqueueMessage(queue, 'Hello');

  queue.retryMessage(listUnsent(queue)[0].clientId);
  await flushPromises();

  expect(listWrittenTexts()).toEqual(['Hello', 'Hello']);
});

test('an unsent message is sent when its author signs in again', async () => {
  await signOutWithUnsentMessage();
  await startQueue('nurse');
  expect(listWrittenTexts()).toEqual(['Hello']);
});

test('an unsent message is neither shown to nor sent by the next user', async () => {
  await signOutWithUnsentMessage();
  const {queue} = await startQueue('care');
  expect(listUnsent(queue)).toEqual([]);
  expect(writeMessage).not.toHaveBeenCalled();
});

test('a sign-out during the upload leaves the message stored and unwritten', async () => {
  const {queue, stop} = await startQueue();
  services.mediaStore.put.mockImplementation(async () => stop());

  await enqueueMessage(queue, '', CLIP);

  expect(writeMessage).not.toHaveBeenCalled();
  expect(await services.storage.getAllKeys()).toHaveLength(1);
});

test('a corrupt record does not block the others', async () => {
  await services.storage.setItem('unsent/v1/nurse/corrupt', '{');
  await signOutWithUnsentMessage();
  await startQueue();
  expect(listWrittenTexts()).toEqual(['Hello']);
});

test('with full storage it reports the failure and still sends', async () => {
  services.storage.setItem = () => Promise.reject(new Error('Disk full'));
  const {queue} = await startQueue();

  await expect(enqueueMessage(queue, 'Hello')).rejects.toThrow('messageNotStored');

  expect(listWrittenTexts()).toEqual(['Hello']);
});
