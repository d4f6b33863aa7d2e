import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import type { Point } from '../../../engine/geometry/box';

// In this file, points and distances are in screen points.

interface PanUpdate {
  /** From where the finger touched down. */
  translation: Point;
  /** Of the fingers' midpoint, since the previous update. */
  change: Point;
  pointerCount: number;
}

export interface PanHandlers {
  onPanStart(origin: Point): void;
  onPanUpdate(update: PanUpdate): void;
  /** `isCompleted` is false when the system cancelled the gesture. */
  onPanEnd(isCompleted: boolean): void;
}

interface CanvasGestureHandlers extends PanHandlers {
  onTap(point: Point): void;
  onPinch(focalPoint: Point, scaleChange: number): void;
}

interface CanvasGesture {
  gesture: ComposedGesture;
  /** The latest one-finger translation, for views that follow it on the UI thread. */
  translation: SharedValue<Point>;
}

/** A touch that moves further is a pan, not a tap. */
const TOUCH_SLOP = 8;

export function useCanvasGesture(handlers: CanvasGestureHandlers): CanvasGesture {
  const onTap = useLatestCallback(handlers.onTap);
  const onPinch = useLatestCallback(handlers.onPinch);
  const onPanStart = useLatestCallback(handlers.onPanStart);
  const onPanUpdate = useLatestCallback(handlers.onPanUpdate);
  const onPanEnd = useLatestCallback(handlers.onPanEnd);
  const origin = useSharedValue({ x: 0, y: 0 });
  const focalPoint = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });

  return useMemo(() => {
    // Android measures a pan from where it activates, so the translation is measured here, from the first touch.
    const pan = Gesture.Pan()
      .withTestId('canvas-pan')
      .minDistance(TOUCH_SLOP)
      .averageTouches(true)
      .onBegin(({ x, y }) => origin.set({ x, y }))
      .onStart(() => {
        translation.set({ x: 0, y: 0 });
        scheduleOnRN(onPanStart, origin.get());
      })
      .onChange(({ x, y, changeX, changeY, numberOfPointers: pointerCount }) => {
        if (pointerCount === 1) translation.set({ x: x - origin.get().x, y: y - origin.get().y });
        scheduleOnRN(onPanUpdate, { translation: translation.get(), change: { x: changeX, y: changeY }, pointerCount });
      })
      .onEnd((_event, isCompleted) => scheduleOnRN(onPanEnd, isCompleted));
    // Touch positions are relative to the view on every platform, which `focalX` and `focalY` are not.
    const pinch = Gesture.Pinch()
      .withTestId('canvas-pinch')
      .onTouchesMove(({ allTouches: [first, second] }) => {
        if (second) focalPoint.set({ x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 });
      })
      .onChange(({ scaleChange }) => scheduleOnRN(onPinch, focalPoint.get(), scaleChange));
    const tap = Gesture.Tap()
      .withTestId('canvas-tap')
      .maxDistance(TOUCH_SLOP)
      .onStart(({ x, y }) => scheduleOnRN(onTap, { x, y }));
    return { gesture: Gesture.Race(Gesture.Simultaneous(pan, pinch), tap), translation };
  }, [origin, focalPoint, translation, onTap, onPinch, onPanStart, onPanUpdate, onPanEnd]);
}
