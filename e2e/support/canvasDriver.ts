import type { Point } from '../../src/engine/geometry/box';
import type { AppDriver } from './appDriver';

const MOVE_STEP_COUNT = 6;
const SELECTION_DELAY_MS = 400;

/** Converts millimetres from the label's top-left corner to page pixels. */
export async function getPagePoint({ page }: AppDriver, point: Point): Promise<Point> {
  const layer = page.getByTestId('canvas-layer').first();
  // This waits until the canvas has stopped resizing.
  await layer.scrollIntoViewIfNeeded();
  const [x, y, w] = ((await layer.getAttribute('viewBox')) ?? '').split(' ').map(Number);
  const box = await layer.boundingBox();
  if (!box) throw new Error('The canvas is not visible');
  return { x: box.x + ((point.x - x) * box.width) / w, y: box.y + ((point.y - y) * box.width) / w };
}

/** Returns the centre of a handle in page pixels. Corners count clockwise from the top left. */
export async function getHandlePoint(
  { page }: AppDriver,
  kind: 'corner' | 'edge' | 'rotation',
  index = 0,
): Promise<Point> {
  const box = await page.getByTestId(`${kind}-handle`).nth(index).boundingBox();
  if (!box) throw new Error(`The ${kind} handle at index ${index} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Selects the element at `labelPoint`, in millimetres, and waits until the canvas has refitted. */
export async function selectElementAt(app: AppDriver, labelPoint: Point): Promise<void> {
  const { x, y } = await getPagePoint(app, labelPoint);
  await app.page.mouse.click(x, y);
  // A timer in the page fires after the app's own double-tap timer, however busy the machine is.
  await app.page.evaluate((delayMs) => new Promise((resolve) => setTimeout(resolve, delayMs)), SELECTION_DELAY_MS);
  await app.getControl(app.t('common.duplicate')).hover();
}

/** Drags between two page points. `stateName` captures the screen before the button is released. */
export async function dragMouse(app: AppDriver, start: Point, end: Point, stateName?: string): Promise<void> {
  const { mouse } = app.page;
  await mouse.move(start.x, start.y);
  await mouse.down();
  await mouse.move(end.x, end.y, { steps: MOVE_STEP_COUNT });
  if (stateName) await app.capture(stateName);
  await mouse.up();
}

/** Spreads two fingers horizontally about the page point `center`, from one distance to another. */
export async function pinchScreen(
  { page }: AppDriver,
  center: Point,
  startSpan: number,
  endSpan: number,
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    const span = startSpan + ((endSpan - startSpan) * stepIndex) / MOVE_STEP_COUNT;
    const touchPoints = [-0.5, 0.5].map((side, id) => ({ id, x: center.x + side * span, y: center.y }));
    await session.send('Input.dispatchTouchEvent', { type: stepIndex === 0 ? 'touchStart' : 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
