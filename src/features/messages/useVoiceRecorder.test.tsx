import {act, renderHook} from '@testing-library/react-native';

import {ServicesContext} from '../../shared/ports/services';
import {useVoiceRecorder} from './useVoiceRecorder';

const FILE = {bytes: Uint8Array.of(1), mime: 'audio/mp4'};

const startRecorder = async ({isPermitted = true} = {}) => {
  const stop = jest.fn().mockResolvedValue(FILE);
  const startRecording = jest.fn().mockResolvedValue({stop});
  const services = {
    audioRecorder: {startRecording},
    permissions: {request: async () => isPermitted},
  };
  const callbacks = {onStart: jest.fn(), onClip: jest.fn(), onError: jest.fn()};
  const hook = renderHook(({isVisible}) => useVoiceRecorder({isVisible, ...callbacks}), {
    initialProps: {isVisible: true},
    wrapper: ({children}) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => hook.result.current.startRecording());

  return {
    ...hook,
    ...callbacks,
    stop,
    reportProgress: elapsedMs => act(async () => startRecording.mock.calls[0][0](elapsedMs)),
    stopRecording: outcome => act(() => hook.result.current.stopRecording(outcome)),
  };
};

test('a recording stops at 2:00 and keeps the clip', async () => {
  const {reportProgress, onClip} = await startRecorder();
  await reportProgress(120_080);
  expect(onClip).toHaveBeenCalledWith({...FILE, durationMs: 120_000}, 'keep');
});

test('releasing the button after the stop at 2:00 does not deliver the clip again', async () => {
  const {reportProgress, stopRecording, onClip} = await startRecorder();
  await reportProgress(120_000);
  await stopRecording('send');
  expect(onClip).toHaveBeenCalledTimes(1);
});

test('hiding the screen keeps the clip', async () => {
  const {reportProgress, rerender, onClip} = await startRecorder();
  await reportProgress(5000);
  await act(async () => rerender({isVisible: false}));
  expect(onClip).toHaveBeenCalledWith({...FILE, durationMs: 5000}, 'keep');
});

test('leaving the thread keeps the clip', async () => {
  const {reportProgress, unmount, onClip} = await startRecorder();
  await reportProgress(5000);
  await act(async () => unmount());
  expect(onClip).toHaveBeenCalledWith({...FILE, durationMs: 5000}, 'keep');
});

test('discarding releases the microphone and delivers no clip', async () => {
  const {reportProgress, stopRecording, stop, onClip} = await startRecorder();
  await reportProgress(5000);
  await stopRecording('discard');
  expect(stop).toHaveBeenCalled();
  expect(onClip).not.toHaveBeenCalled();
});

test('a clip under one second is refused', async () => {
  const {reportProgress, stopRecording, onError} = await startRecorder();
  await reportProgress(900);
  await stopRecording('keep');
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({reason: 'recordingTooShort'}));
});

test('a failure of the recorder is reported', async () => {
  const {reportProgress, stopRecording, stop, onError} = await startRecorder();
  stop.mockRejectedValue(new Error('stop failed'));
  await reportProgress(5000);
  await stopRecording('send');
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({reason: 'recordingFailed'}));
});

test('a denied permission is reported', async () => {
  const {onError} = await startRecorder({isPermitted: false});
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({permission: 'microphone'}));
});
