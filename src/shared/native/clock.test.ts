import {AppState} from 'react-native';

import {clock} from './clock';

test('notifies its listener when the app returns to the foreground', () => {
  const listener = jest.fn();
  clock.subscribe(listener);

  const [eventName, emitChange] = AppState.addEventListener.mock.lastCall;
  emitChange('active');

  expect(eventName).toBe('change');
  expect(listener).toHaveBeenCalledTimes(1);
});
