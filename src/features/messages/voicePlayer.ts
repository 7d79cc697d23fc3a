import {noop} from 'es-toolkit';

import type {AudioPlayer, Playback} from '../../shared/ports/audio';
import {createObservable} from '../../shared/state/observable';

export type ClipState = {
  key: string;
  status: 'loading' | 'playing' | 'paused' | 'failed';
  positionMs: number;
};

/** Plays one clip at a time. */
export class VoicePlayer {
  readonly currentClip = createObservable<ClipState | null>(null);
  private playback: Playback | null = null;
  /** Incremented at each stop, so that a superseded playback's callbacks are ignored. */
  private generation = 0;

  constructor(private readonly audioPlayer: AudioPlayer) {}

  /** Plays, pauses or resumes the clip with this key, and stops any other. */
  async toggleClip(key: string, getUrl: () => Promise<string>): Promise<void> {
    const clip = this.currentClip.get();
    if (clip?.key !== key || clip.status === 'failed') {
      await this.startClip(key, getUrl);
    } else if (!this.playback) {
      this.stopClip();
    } else {
      const isPlaying = clip.status === 'playing';
      this.currentClip.set({...clip, status: isPlaying ? 'paused' : 'playing'});
      const toggling = isPlaying ? this.playback.pause() : this.playback.resume();
      await toggling.catch(() => this.stopClip());
    }
  }

  stopClip(): void {
    this.generation += 1;
    this.playback?.stop().catch(noop);
    this.playback = null;
    this.currentClip.set(null);
  }

  private async startClip(key: string, getUrl: () => Promise<string>): Promise<void> {
    this.stopClip();
    this.currentClip.set({key, status: 'loading', positionMs: 0});
    const {generation} = this;
    const isCurrent = (): boolean => generation === this.generation;
    const updateClip = (patch: Partial<ClipState>): void => {
      const clip = this.currentClip.get();
      if (clip && isCurrent()) {
        this.currentClip.set({...clip, ...patch});
      }
    };

    try {
      const url = await getUrl();
      if (!isCurrent()) {
        return;
      }
      const playback = await this.audioPlayer.startPlayback(url, {
        onProgress: positionMs => updateClip({positionMs}),
        onEnd: () => isCurrent() && this.stopClip(),
      });
      if (isCurrent()) {
        this.playback = playback;
        updateClip({status: 'playing'});
      } else {
        await playback.stop();
      }
    } catch {
      updateClip({status: 'failed'});
    }
  }
}
