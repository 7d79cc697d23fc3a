import {noop} from 'es-toolkit';
import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {Refusal} from '../../../domain/calls/refusal';
import {MAX_VOICE_DURATION_MS, type MediaFile} from '../../../domain/media/mediaFile';
import {SECOND_MS} from '../../../domain/time/duration';
import type {Recording} from '../../shared/ports/audio';
import {useServices} from '../../shared/ports/services';
import {requirePermission} from '../media/requirePermission';

const MIN_VOICE_DURATION_MS = SECOND_MS;

export type VoiceClip = MediaFile & {durationMs: number};

/** `keep` puts the clip in the draft, where it can be heard before it is sent. */
export type RecordingOutcome = 'send' | 'keep' | 'discard';

export type VoiceRecorder = {
  status: 'idle' | 'busy' | 'recording';
  /** In whole seconds. */
  elapsedMs: number;
  startRecording: () => Promise<void>;
  stopRecording: (outcome: RecordingOutcome) => Promise<void>;
};

type VoiceRecorderOptions = {
  /** When this turns false, a recording stops and its clip is kept. */
  isVisible: boolean;
  onStart: () => void;
  onClip: (clip: VoiceClip, outcome: 'send' | 'keep') => Promise<void>;
  onError: (error: Error) => void;
};

const throwRecordingFailure = (): never => {
  throw new Refusal('unavailable', 'recordingFailed');
};

export const useVoiceRecorder = ({
  isVisible,
  onStart,
  onClip,
  onError,
}: VoiceRecorderOptions): VoiceRecorder => {
  const {audioRecorder, permissions} = useServices();
  const [status, setStatus] = useState<VoiceRecorder['status']>('idle');
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  // Set from the press on, so that a recording that is still starting can be stopped too.
  const activeRef = useRef<{recording: Promise<Recording>; elapsedMs: number} | null>(null);

  const handleProgress = (elapsedMs: number): void => {
    if (activeRef.current) {
      activeRef.current.elapsedMs = elapsedMs;
      setElapsedSeconds(Math.floor(elapsedMs / SECOND_MS));
    }
  };

  const openMicrophone = async (): Promise<Recording> => {
    await requirePermission(permissions, 'microphone');
    return audioRecorder.startRecording(handleProgress).catch(throwRecordingFailure);
  };

  const startRecording = async (): Promise<void> => {
    if (status !== 'idle' || activeRef.current) {
      return;
    }
    onStart();
    setStatus('busy');
    setElapsedSeconds(0);
    const recording = openMicrophone();
    activeRef.current = {recording, elapsedMs: 0};
    try {
      await recording;
      setStatus('recording');
    } catch (error) {
      activeRef.current = null;
      setStatus('idle');
      onError(error as Error);
    }
  };

  const stopRecording = async (outcome: RecordingOutcome): Promise<void> => {
    if (!activeRef.current) {
      return;
    }
    const {recording, elapsedMs} = activeRef.current;
    activeRef.current = null;
    setStatus('busy');
    const file = await recording.then(started => started.stop()).catch(noop);
    try {
      if (outcome === 'discard') {
        return;
      }
      if (elapsedMs < MIN_VOICE_DURATION_MS) {
        throw new Refusal('invalid-argument', 'recordingTooShort');
      }
      const durationMs = Math.min(Math.round(elapsedMs), MAX_VOICE_DURATION_MS);
      await onClip({...(file ?? throwRecordingFailure()), durationMs}, outcome);
    } catch (error) {
      onError(error as Error);
    } finally {
      setStatus('idle');
    }
  };

  const elapsedMs = elapsedSeconds * SECOND_MS;
  const mustStop = status === 'recording' && (!isVisible || elapsedMs >= MAX_VOICE_DURATION_MS);
  const keepRecording = useEffectEvent(() => {
    stopRecording('keep');
  });
  useEffect(() => (mustStop ? keepRecording() : undefined), [mustStop]);
  useEffect(() => () => keepRecording(), []);

  return {status, elapsedMs, startRecording, stopRecording};
};
