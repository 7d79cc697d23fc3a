import './support/nativeMocks';

import {getLinkAction, isLinkToRoute} from '../../src/app/routes/linking';

test.each([
  ['laylak://alerts', {name: 'Alerts'}],
  ['laylak://announcements/a1', {name: 'Announcement', params: {announcementId: 'a1'}}],
  ['laylak://messages/c1', {name: 'Thread', params: {conversationId: 'c1'}}],
  ['laylak://photos?residentId=r1', {name: 'Photos', params: {residentId: 'r1'}}],
  ['laylak://round', {name: 'Round'}],
])('the notification link %s leads to its screen', (link, expectedRoute) => {
  expect(isLinkToRoute(link, expectedRoute)).toBe(true);
});

test('a link to one conversation is not a link to another', () => {
  const otherThread = {name: 'Thread', params: {conversationId: 'c2'}};
  expect(isLinkToRoute('laylak://messages/c1', otherThread)).toBe(false);
});

test('a link to a tab returns to the existing tabs', () => {
  expect(getLinkAction('laylak://round').payload).toMatchObject({name: 'Tabs', pop: true});
});

test.each(['laylak://added-in-a-later-version/1', 'https://example.com/alerts', ''])(
  'the unknown link "%s" opens nothing',
  link => {
    expect(getLinkAction(link)).toBeUndefined();
  },
);
