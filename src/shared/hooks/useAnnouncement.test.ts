import {renderHook} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';

import {useAnnouncement} from './useAnnouncement';

afterEach(() => jest.clearAllMocks());

test.each(['ios', 'android'])('each new message is announced once on %s', platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  const {rerender} = renderHook(useAnnouncement, {initialProps: 'Offline'});

  ['Offline', null, 'Saved'].forEach(message => rerender(message));

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Offline'], ['Saved']]);
});
