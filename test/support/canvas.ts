import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { DOUBLE_TAP_TIMEOUT_MS } from '../../src/screens/editor/canvas/useTapSelection';

// The points that these functions take are in millimetres from the label's top-left corner.

/** react-native-gesture-handler does not export its `TouchEventType`. */
const TOUCHES_MOVE_EVENT_TYPE = 2;

/** Returns the label point at the canvas's top-left corner, and the screen points per millimetre. */
export function getCanvasView() {
  const { minX, minY, vbWidth, bbWidth } = screen.getAllByTestId('canvas-layer')[0].props;
  return { x: minX, y: minY, scale: bbWidth / vbWidth };
}

function convertToScreenPoint(point) {
  const { x, y, scale } = getCanvasView();
  return { x: (point.x - x) * scale, y: (point.y - y) * scale };
}

async function fireGesture(testId, events) {
  // Under Jest a gesture registers in a passive effect, which can still be pending.
  await act(async () => undefined);
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

/** Taps once, and waits until the tap can no longer become a double tap. */
export async function tapCanvas(point) {
  await fireGesture('canvas-tap', [{ state: State.ACTIVE, ...convertToScreenPoint(point) }]);
  await act(() => new Promise((resolve) => setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS)));
}

export async function doubleTapCanvas(point) {
  const events = [{ state: State.ACTIVE, ...convertToScreenPoint(point) }];
  // On a slow machine, the timeout would otherwise expire between the taps.
  const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout').mockReturnValue(0);
  await fireGesture('canvas-tap', events);
  setTimeoutSpy.mockRestore();
  await fireGesture('canvas-tap', events);
}

export function dragOnCanvas(start, end, { isCancelled = false, pointerCount = 1 } = {}) {
  const [origin, target] = [start, end].map(convertToScreenPoint);
  const translation = { translationX: target.x - origin.x, translationY: target.y - origin.y };
  return fireGesture('canvas-pan', [
    { state: State.BEGAN, ...origin },
    { state: State.ACTIVE, ...origin },
    { state: State.ACTIVE, ...target, ...translation, numberOfPointers: pointerCount },
    { state: isCancelled ? State.CANCELLED : State.END, ...target },
  ]);
}

export function pinchCanvas(focalPoint, scale) {
  const { x, y } = convertToScreenPoint(focalPoint);
  const allTouches = [x - 20, x + 20].map((touchX) => ({ x: touchX, y }));
  return fireGesture('canvas-pinch', [
    { state: State.ACTIVE, scale: 1 },
    { state: State.ACTIVE, eventType: TOUCHES_MOVE_EVENT_TYPE, allTouches },
    { state: State.ACTIVE, scale },
  ]);
}
