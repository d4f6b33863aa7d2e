import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from '../../../components/Icon';
import type { Handle } from '../../../engine/canvas/handles';
import { centerBox, getFramePoint } from '../../../engine/canvas/scene';
import { expandBox, type Size } from '../../../engine/geometry/box';
import type { RotatedBox } from '../../../engine/geometry/matrix';
import { ACCENTS, applyOpacity, PALETTES, PAPER_COLORS, type Accent } from '../../../theme/colors';
import { RADII } from '../../../theme/metrics';

// In this file, frames are in screen points.

const OUTLINE_WIDTH = 2;
/** Sets a handle apart from artwork of its own colour. */
const HANDLE_EDGE_COLOR = applyOpacity(PALETTES.light.text, 0.7);

function getFrameStyle({ x, y, w, h, rotation }: RotatedBox): ViewStyle {
  return { position: 'absolute', left: x, top: y, width: w, height: h, transform: [{ rotate: `${rotation}deg` }] };
}

export function FrameOutline({ frame, accent }: { frame: RotatedBox; accent: Accent }): ReactElement {
  return (
    <View
      testID={`${accent}-outline`}
      style={[
        getFrameStyle({ ...frame, ...expandBox(frame, OUTLINE_WIDTH / 2) }),
        { borderWidth: OUTLINE_WIDTH, borderRadius: OUTLINE_WIDTH, borderColor: ACCENTS[accent] },
      ]}
    />
  );
}

function getHandleSize({ kind, direction }: Handle): Size {
  if (kind === 'edge') return direction.x === 0 ? { w: 16, h: 7 } : { w: 7, h: 16 };
  return kind === 'corner' ? { w: 13, h: 13 } : { w: 23, h: 23 };
}

function RotationStem({ frame, handle }: { frame: RotatedBox; handle: Handle }): ReactElement {
  const edgeY = (handle.direction.y * frame.h) / 2;
  const center = getFramePoint(frame, { x: 0, y: (edgeY + handle.offset.y) / 2 });
  const stem = centerBox({ ...frame, w: 1.5, h: Math.abs(handle.offset.y - edgeY) }, center);
  return <View style={[getFrameStyle(stem), styles.stem]} />;
}

export function FrameHandle({ frame, handle }: { frame: RotatedBox; handle: Handle }): ReactElement {
  const box = centerBox({ ...frame, ...getHandleSize(handle) }, getFramePoint(frame, handle.offset));
  return (
    <>
      {handle.kind === 'rotation' && <RotationStem frame={frame} handle={handle} />}
      <View testID={`${handle.kind}-handle`} style={[getFrameStyle(box), styles.handle, styles[handle.kind]]}>
        {handle.kind === 'rotation' && <Icon name="refresh" size="small" color="onAccent" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  handle: {
    borderRadius: RADII.round,
    boxShadow: `0 0 0 0.75px ${HANDLE_EDGE_COLOR}`,
  },
  corner: { borderWidth: OUTLINE_WIDTH, borderColor: ACCENTS.selection, backgroundColor: PAPER_COLORS.sheet },
  edge: { backgroundColor: PAPER_COLORS.sheet },
  rotation: { alignItems: 'center', justifyContent: 'center', backgroundColor: ACCENTS.selection },
  stem: { backgroundColor: ACCENTS.selection },
});
