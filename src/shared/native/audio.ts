import {noop} from 'es-toolkit';
import {Platform} from 'react-native';
import {type AudioSet, createSound} from 'react-native-nitro-sound';

import type {AudioPlayer, AudioRecorder} from '../ports/audio';
import {deleteFile, readFileBytes} from './localFiles';
import {writeTemporaryFile} from './temporaryFiles';

const CLIP_MIME = 'audio/mp4';
const PROGRESS_INTERVAL_SECONDS = 0.1;

/** Mono speech, about 240 kB a minute. Both platforms default to AAC in an MP4 container. */
const SPEECH_SETTINGS: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 22_050,
  AudioEncodingBitRate: 32_000,
};

export const audioRecorder: AudioRecorder = {
  startRecording: async onProgress => {
    // The recorder overwrites this empty file. It would not create the directory itself.
    const path = await writeTemporaryFile({
      fileName: 'recording.m4a',
      mimeType: CLIP_MIME,
      base64: '',
    });
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    sound.addRecordBackListener(({currentPosition}) => onProgress(currentPosition));
    // An optimized Swift build misreads the optional settings (swiftlang/swift#85735).
    const settings = Platform.OS === 'ios' ? undefined : SPEECH_SETTINGS;
    const uri = await sound.startRecorder(path, settings);

    return {
      stop: async () => {
        sound.removeRecordBackListener();
        try {
          await sound.stopRecorder();
          return {bytes: await readFileBytes(uri), mime: CLIP_MIME};
        } finally {
          await deleteFile(uri).catch(noop);
        }
      },
    };
  },
};

export const audioPlayer: AudioPlayer = {
  startPlayback: async (url, {onProgress, onEnd}) => {
    const sound = createSound();
    sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
    sound.addPlayBackListener(({currentPosition}) => onProgress(currentPosition));
    sound.addPlaybackEndListener(() => onEnd());
    const stop = (): Promise<unknown> => {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      return sound.stopPlayer();
    };

    try {
      await sound.startPlayer(url);
    } catch (error) {
      await stop().catch(noop);
      throw error;
    }
    return {pause: () => sound.pausePlayer(), resume: () => sound.resumePlayer(), stop};
  },
};
