import {createSound} from 'react-native-nitro-sound';

import {fakeFiles} from '../../../test/support/fakeFileSystem';
import {audioPlayer, audioRecorder} from './audio';

jest.mock('react-native-nitro-sound', () => ({createSound: jest.fn()}));
jest.mock(
  'react-native-blob-util',
  () => jest.requireActual('../../../test/support/fakeFileSystem').fakeBlobUtil,
);

const CLIP_URL = 'https://media.example/clip.m4a';

let sound;
let listener;

beforeEach(() => {
  fakeFiles.clear();
  listener = {onProgress: jest.fn(), onEnd: jest.fn()};
  sound = {
    setSubscriptionDuration: jest.fn(),
    addRecordBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    startRecorder: jest.fn(async path => {
      fakeFiles.set(path, Buffer.of(1, 2, 3));
      return `file://${path}`;
    }),
    stopRecorder: jest.fn().mockResolvedValue(''),
    addPlayBackListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    addPlaybackEndListener: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    startPlayer: jest.fn().mockResolvedValue(CLIP_URL),
    stopPlayer: jest.fn().mockResolvedValue(''),
  };
  createSound.mockReturnValue(sound);
});

describe('audioRecorder', () => {
  test('returns the recorded bytes as MP4 audio', async () => {
    const recording = await audioRecorder.startRecording(listener.onProgress);
    expect(await recording.stop()).toEqual({bytes: Uint8Array.of(1, 2, 3), mime: 'audio/mp4'});
  });

  test('reports the elapsed time', async () => {
    await audioRecorder.startRecording(listener.onProgress);
    sound.addRecordBackListener.mock.calls[0][0]({currentPosition: 1200});
    expect(listener.onProgress).toHaveBeenCalledWith(1200);
  });

  test('deletes its file even if the stop fails', async () => {
    sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
    const recording = await audioRecorder.startRecording(listener.onProgress);
    await expect(recording.stop()).rejects.toThrow('stop failed');
    expect(fakeFiles.size).toBe(0);
  });

  test('rejects if the system denies the microphone', async () => {
    sound.startRecorder.mockRejectedValue(new Error('Recording permission denied'));
    await expect(audioRecorder.startRecording(listener.onProgress)).rejects.toThrow('denied');
  });
});

describe('audioPlayer', () => {
  test('reports the position', async () => {
    await audioPlayer.startPlayback(CLIP_URL, listener);
    sound.addPlayBackListener.mock.calls[0][0]({currentPosition: 700, duration: 9000});
    expect(listener.onProgress).toHaveBeenCalledWith(700);
  });

  test('reports the end of the clip', async () => {
    await audioPlayer.startPlayback(CLIP_URL, listener);
    sound.addPlaybackEndListener.mock.calls[0][0]({currentPosition: 9000, duration: 9000});
    expect(listener.onEnd).toHaveBeenCalled();
  });

  test('releases the player if the clip cannot be loaded', async () => {
    sound.startPlayer.mockRejectedValue(new Error('Prepare failed'));
    await expect(audioPlayer.startPlayback(CLIP_URL, listener)).rejects.toThrow('Prepare failed');
    expect(sound.stopPlayer).toHaveBeenCalled();
  });
});
