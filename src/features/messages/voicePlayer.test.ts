import {VoicePlayer} from './voicePlayer';

let playbacksByUrl;
let startPlayback;
let player;

const toggleClip = key => player.toggleClip(key, async () => key);

beforeEach(() => {
  playbacksByUrl = {};
  startPlayback = jest.fn(async (url, listener) => {
    const playback = {
      ...listener,
      status: 'playing',
      pause: async () => Object.assign(playback, {status: 'paused'}),
      resume: async () => Object.assign(playback, {status: 'playing'}),
      stop: async () => Object.assign(playback, {status: 'stopped'}),
    };
    playbacksByUrl[url] = playback;
    return playback;
  });
  player = new VoicePlayer({startPlayback});
});

test('starting a clip stops the one that is playing', async () => {
  await toggleClip('first');
  await toggleClip('second');
  expect(playbacksByUrl).toMatchObject({first: {status: 'stopped'}, second: {status: 'playing'}});
});

test('a clip that is stopped while it loads does not keep playing', async () => {
  const loadClip = startPlayback.getMockImplementation();
  startPlayback.mockImplementation((url, listener) => {
    player.stopClip();
    return loadClip(url, listener);
  });
  await toggleClip('first');
  expect(playbacksByUrl.first.status).toBe('stopped');
});

test('pausing keeps the position', async () => {
  await toggleClip('first');
  playbacksByUrl.first.onProgress(1500);
  await toggleClip('first');
  expect(player.currentClip.get()).toEqual({key: 'first', status: 'paused', positionMs: 1500});
});

test('the end of a clip releases its player', async () => {
  await toggleClip('first');
  playbacksByUrl.first.onEnd();
  expect(playbacksByUrl.first.status).toBe('stopped');
});

test('a clip that cannot be loaded is marked as failed', async () => {
  startPlayback.mockRejectedValue(new Error('Not found'));
  await toggleClip('first');
  expect(player.currentClip.get().status).toBe('failed');
});
