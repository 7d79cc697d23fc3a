import {useRef, useState} from 'react';
import {Gesture, type PanGesture} from 'react-native-gesture-handler';

import type {VoiceRecorder} from '../../features/messages/useVoiceRecorder';
import {useDirection} from '../../shared/hooks/useLanguage';

const HOLD_DELAY_MS = 300;
const CANCEL_DISTANCE = 100;

export type HoldState = 'released' | 'holding' | 'cancelling';

type RecordGesture = {
  holdState: HoldState;
  holdGesture: PanGesture;
  handlePressIn: () => void;
  handlePress: () => void;
};

/** Hold to record, release to send, and slide to cancel. A tap starts, and another tap stops. */
export const useRecordGesture = (recorder: VoiceRecorder): RecordGesture => {
  const cancelSign = useDirection() === 'rtl' ? 1 : -1;
  const [holdState, setHoldState] = useState<HoldState>('released');
  // The release of a hold can also be reported as a press.
  const wasHeldRef = useRef(false);

  const isCancelling = (translationX: number): boolean =>
    translationX * cancelSign > CANCEL_DISTANCE;

  const holdGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(recorder.status === 'idle' || holdState !== 'released')
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => {
      wasHeldRef.current = true;
      setHoldState('holding');
      recorder.startRecording();
    })
    .onUpdate(({translationX}) =>
      setHoldState(isCancelling(translationX) ? 'cancelling' : 'holding'),
    )
    .onEnd(({translationX}, isReleased) => {
      setHoldState('released');
      // A hold of under a second is a slow tap. Like an interrupted hold, it keeps recording.
      if (isReleased && isCancelling(translationX)) {
        recorder.stopRecording('discard');
      } else if (isReleased && recorder.elapsedMs > 0) {
        recorder.stopRecording('send');
      }
    });

  const handlePressIn = () => {
    wasHeldRef.current = false;
  };

  const handlePress = () => {
    if (wasHeldRef.current) {
      wasHeldRef.current = false;
    } else if (recorder.status === 'recording') {
      recorder.stopRecording('keep');
    } else {
      recorder.startRecording();
    }
  };

  return {holdState, holdGesture, handlePressIn, handlePress};
};
