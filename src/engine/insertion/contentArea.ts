import { centerBox } from '../canvas/scene';
import type { Die } from '../document/schema';
import { getBoxCenter, getBoxCorners, type Box } from '../geometry/box';
import { getDieBox, getDieHole } from '../geometry/die';
import { isInsideSafeArea } from '../geometry/safeArea';

const SHRINK_STEP_COUNT = 100;

/** Returns the bounding box of the safe area, without the part beside and above a hole. */
export function getSafeBounds(die: Die): Box {
  const box = getDieBox(die, -die.safeInset);
  const hole = getDieHole(die, -die.safeInset);
  const y = hole ? hole.center.y + hole.radius : box.y;
  return { ...box, y, h: Math.max(0, box.y + box.h - y) };
}

function findInscribedBox(die: Die): Box | null {
  const bounds = getSafeBounds(die);
  if (bounds.w === 0 || bounds.h === 0) return null;
  for (let step = SHRINK_STEP_COUNT; step > 0; step--) {
    const scale = step / SHRINK_STEP_COUNT;
    const box = centerBox({ ...bounds, w: bounds.w * scale, h: bounds.h * scale }, getBoxCenter(bounds));
    if (isInsideSafeArea(die, getBoxCorners(box))) return box;
  }
  return null;
}

/** Returns a large centred box inside the safe area, or inside the die when `safeInset` leaves no safe area. */
export function getContentArea(die: Die): Box {
  return findInscribedBox(die) ?? findInscribedBox({ ...die, safeInset: 0 }) ?? getDieBox(die);
}
