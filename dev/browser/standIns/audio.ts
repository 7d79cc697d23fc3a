import type {AudioPlayer, AudioRecorder} from '../../../src/shared/ports/audio';

const PROGRESS_INTERVAL_MS = 100;

export const audioRecorder: AudioRecorder = {
  startRecording: async onProgress => {
    const stream = await navigator.mediaDevices.getUserMedia({audio: true});
    const recorder = new MediaRecorder(stream, {
      mimeType: 'audio/webm',
      audioBitsPerSecond: 32_000,
    });
    const recorded = new Promise<Blob>(resolve => {
      recorder.ondataavailable = event => resolve(event.data);
    });
    recorder.start();
    const startTime = performance.now();
    const timer = setInterval(
      () => onProgress(performance.now() - startTime),
      PROGRESS_INTERVAL_MS,
    );

    return {
      stop: async () => {
        clearInterval(timer);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        const blob = await recorded;
        return {bytes: new Uint8Array(await blob.arrayBuffer()), mime: 'audio/webm'};
      },
    };
  },
};

export const audioPlayer: AudioPlayer = {
  startPlayback: async (url, {onProgress, onEnd}) => {
    const audio = new Audio(url);
    audio.ontimeupdate = () => onProgress(audio.currentTime * 1000);
    audio.onended = onEnd;
    await audio.play();
    const pause = async (): Promise<void> => audio.pause();
    return {pause, resume: () => audio.play(), stop: pause};
  },
};
