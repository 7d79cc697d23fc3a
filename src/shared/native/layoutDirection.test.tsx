import {render, screen} from '@testing-library/react-native';
import {I18nManager} from 'react-native';

import {layoutDirection} from './layoutDirection';

test.each([
  ['rtl', true],
  ['ltr', false],
])('%s overrides the device’s direction from the next start', (direction, expected) => {
  const allowRtl = jest.spyOn(I18nManager, 'allowRTL');
  const forceRtl = jest.spyOn(I18nManager, 'forceRTL');

  layoutDirection.applyDirection(direction);

  expect(allowRtl).toHaveBeenLastCalledWith(expected);
  expect(forceRtl).toHaveBeenLastCalledWith(expected);
});

test('DirectionView mirrors its children without a restart', () => {
  render(<layoutDirection.DirectionView direction="rtl" />);
  expect(screen.root).toHaveStyle({direction: 'rtl'});
});
