import type {MediaFile} from '../../../domain/media/mediaFile';

export type Recording = {
  /** Releases the microphone and returns the clip. No file stays on the device. */
  stop: () => Promise<MediaFile>;
};

export type AudioRecorder = {
  /** Requires the microphone permission. Calls `onProgress` several times a second. */
  startRecording: (onProgress: (elapsedMs: number) => void) => Promise<Recording>;
};

export type PlaybackListener = {onProgress: (positionMs: number) => void; onEnd: () => void};

export type Playback = {
  pause: () => Promise<unknown>;
  resume: () => Promise<unknown>;
  /** Releases the player. Call it also after `onEnd`. */
  stop: () => Promise<unknown>;
};

export type AudioPlayer = {
  /** Resolves once the clip is playing. Rejects if `url` cannot be loaded or decoded. */
  startPlayback: (url: string, listener: PlaybackListener) => Promise<Playback>;
};
