import {clamp} from 'es-toolkit';
import {useRef, useState} from 'react';
import {Animated, type LayoutChangeEvent} from 'react-native';
import {Gesture} from 'react-native-gesture-handler';

const MAX_SCALE = 5;
const TOGGLED_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 60;

export type SwipeDirection = 'left' | 'right';

type Viewport = {scale: number; x: number; y: number};

/** Pinch and double tap zoom. A drag pans while zoomed, and is a swipe otherwise. */
export const useZoomGesture = (onSwipe?: (direction: SwipeDirection) => void) => {
  const [animatedScale] = useState(() => new Animated.Value(1));
  const [animatedOffset] = useState(() => new Animated.ValueXY());
  const [isZoomed, setIsZoomed] = useState(false);
  const viewportRef = useRef<Viewport>({scale: 1, x: 0, y: 0});
  const sizeRef = useRef({width: 0, height: 0});
  const isSwipeRef = useRef(false);

  const updateViewport = (change: Partial<Viewport>): void => {
    const requested = {...viewportRef.current, ...change};
    const scale = clamp(requested.scale, 1, MAX_SCALE);
    const maxX = (sizeRef.current.width * (scale - 1)) / 2;
    const maxY = (sizeRef.current.height * (scale - 1)) / 2;
    const offset = {x: clamp(requested.x, -maxX, maxX), y: clamp(requested.y, -maxY, maxY)};

    viewportRef.current = {scale, ...offset};
    animatedScale.setValue(scale);
    animatedOffset.setValue(offset);
    setIsZoomed(scale > 1);
  };

  const toggleZoom = (): void =>
    updateViewport({scale: viewportRef.current.scale > 1 ? 1 : TOGGLED_SCALE});

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange}) => {
      isSwipeRef.current = false;
      updateViewport({scale: viewportRef.current.scale * scaleChange});
    });

  const pan = Gesture.Pan()
    .runOnJS(true)
    .onStart(() => {
      isSwipeRef.current = viewportRef.current.scale === 1;
    })
    .onChange(({changeX, changeY}) =>
      updateViewport({x: viewportRef.current.x + changeX, y: viewportRef.current.y + changeY}),
    )
    .onEnd(({translationX}) => {
      if (isSwipeRef.current && Math.abs(translationX) >= MIN_SWIPE_DISTANCE) {
        onSwipe?.(translationX < 0 ? 'left' : 'right');
      }
    });

  const doubleTap = Gesture.Tap().runOnJS(true).numberOfTaps(2).onStart(toggleZoom);

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan)),
    transform: [...animatedOffset.getTranslateTransform(), {scale: animatedScale}],
    isZoomed,
    toggleZoom,
    handleLayout: ({nativeEvent}: LayoutChangeEvent): void => {
      sizeRef.current = nativeEvent.layout;
    },
  };
};
