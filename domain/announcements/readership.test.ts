import {applyReadReceipt, buildReadership, countReaders} from './readership';

const ANNOUNCEMENT = {id: 'lunch', facilityId: 'cedar', createdAt: new Date(0)};
const RECIPIENT_IDS = ['author', 'doctor', 'nurse', 'care', 'family'];

const applyReceipts = memberIds =>
  memberIds
    .map((memberId, index) => ({memberId, readAt: new Date(index)}))
    .reduce(applyReadReceipt, buildReadership(ANNOUNCEMENT, RECIPIENT_IDS));

test('two of five recipients who open a post twice each count as 2 of 5', () => {
  const readership = applyReceipts(['nurse', 'family', 'nurse', 'family']);
  expect(countReaders(readership)).toEqual({readCount: 2, recipientCount: 5});
});

test('the time of the first opening is kept', () => {
  expect(applyReceipts(['nurse', 'nurse']).readAtByMemberId.nurse).toEqual(new Date(0));
});

test('a member who joined after the post changes neither count', () => {
  const readership = applyReceipts(['nurse', 'family', 'newcomer']);
  expect(countReaders(readership)).toEqual({readCount: 2, recipientCount: 5});
});

test('the author counts once they open the post', () => {
  expect(countReaders(applyReceipts(['author'])).readCount).toBe(1);
});

test('a post is read by all only after its last recipient has opened it', () => {
  expect(applyReceipts(RECIPIENT_IDS.slice(1)).isReadByAll).toBe(false);
  expect(applyReceipts(RECIPIENT_IDS).isReadByAll).toBe(true);
});

test('a post without recipients is not counted as unread', () => {
  expect(buildReadership(ANNOUNCEMENT, []).isReadByAll).toBe(true);
});
