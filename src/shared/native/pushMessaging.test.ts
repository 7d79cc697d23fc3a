import NativePushToken from '../../../modules/push-token/src/NativePushToken';
import {pushMessaging} from './pushMessaging';

jest.mock('../../../modules/push-token/src/NativePushToken', () => ({
  getToken: jest.fn(),
  takeTappedLink: jest.fn(),
  onTap: jest.fn(),
}));

const LINK = 'laylak://announcements/lunch';

beforeEach(() => jest.resetAllMocks());

test('has no token when iOS resolves nil, which arrives as undefined', async () => {
  NativePushToken.getToken.mockResolvedValue(undefined);
  expect(await pushMessaging.getToken()).toBeNull();
});

test('reports the tap that started the app', async () => {
  NativePushToken.takeTappedLink.mockResolvedValue(LINK);
  expect(await new Promise(pushMessaging.subscribeToTaps)).toBe(LINK);
});

test('reports a later tap, and nothing for a start without one', async () => {
  const listener = jest.fn();
  NativePushToken.takeTappedLink.mockResolvedValueOnce(null).mockResolvedValueOnce(LINK);
  pushMessaging.subscribeToTaps(listener);

  const [emitTap] = NativePushToken.onTap.mock.lastCall;
  await emitTap();

  expect(listener.mock.calls).toEqual([[LINK]]);
});
