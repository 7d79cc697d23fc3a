import {createMemoryStorage} from '../../../test/support/memoryStorage';
import {createDraftMap} from './draft';
import {createUnsentMap} from './messageQueue';
import {removeLocalMessages} from './removeLocalMessages';

let services;

const buildDraft = fileName => ({
  text: 'Hello',
  attachment: {kind: 'photo', key: `thread/${fileName}`, mime: 'image/jpeg', durationMs: null},
});

beforeEach(async () => {
  services = {
    storage: createMemoryStorage(),
    attachmentFiles: {remove: jest.fn().mockResolvedValue()},
  };
  await createDraftMap(services.storage, 'nurse').set('thread', buildDraft('draft.jpg'));
  await createUnsentMap(services.storage, 'nurse').set('message', {
    ...buildDraft('unsent.jpg'),
    clientId: 'message',
    conversationId: 'thread',
    sequence: 1,
    failureReason: 'network',
  });
});

test("removes the member's drafts and unsent messages", async () => {
  await removeLocalMessages(services, 'nurse');
  expect(await services.storage.getAllKeys()).toEqual([]);
});

test('removes their attachment files', async () => {
  await removeLocalMessages(services, 'nurse');
  expect(services.attachmentFiles.remove.mock.calls).toEqual([['draft.jpg'], ['unsent.jpg']]);
});

test("keeps another member's drafts and unsent messages", async () => {
  await removeLocalMessages(services, 'care');
  expect(await services.storage.getAllKeys()).toHaveLength(2);
});
