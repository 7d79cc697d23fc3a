import {buildMediaKey, parseMediaKey} from './mediaKey';

const FILE_ID = '0123456789abcdef0123456789abcdef';

test.each([
  {residentId: 'fatima', kind: 'profile', mime: 'image/png'},
  {residentId: 'fatima', kind: 'photo', mime: 'image/jpeg'},
  {residentId: 'fatima', kind: 'result', mime: 'application/pdf'},
  {conversationId: 'careTeam_fatima', kind: 'photo', mime: 'image/jpeg'},
  {conversationId: 'careTeam_fatima', kind: 'voice', mime: 'audio/mp4'},
])('parseMediaKey inverts buildMediaKey for %j', fields => {
  const parts = {facilityId: 'cedar', fileId: FILE_ID, ...fields};
  expect(parseMediaKey(buildMediaKey(parts))).toEqual(parts);
});

test.each([
  ['a parent directory', `cedar/residents/../photo/${FILE_ID}.jpg`],
  ['an extra segment', `other/cedar/residents/fatima/photo/${FILE_ID}.jpg`],
  ['a short file id', 'cedar/residents/fatima/photo/1.jpg'],
  ['an unknown parent', `cedar/members/amina/photo/${FILE_ID}.jpg`],
  ['a PDF as a photo', `cedar/residents/fatima/photo/${FILE_ID}.pdf`],
  ['a result in a conversation', `cedar/conversations/team/result/${FILE_ID}.pdf`],
  ['a voice clip of a resident', `cedar/residents/fatima/voice/${FILE_ID}.m4a`],
])('parseMediaKey rejects %s', (_name, key) => {
  expect(parseMediaKey(key)).toBeNull();
});
