import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { getVisibleBox } from '../../../engine/canvas/viewport';
import type { CanvasView } from './canvasView';

interface CanvasSvgProps {
  view: CanvasView;
  children: ReactNode;
}

/** A layer whose user unit is the millimetre. It zooms through `viewBox`, because Android draws it into a bitmap. */
export function CanvasSvg({ view: { viewport, size }, children }: CanvasSvgProps): ReactElement {
  const { x, y, w, h } = getVisibleBox(viewport, size);
  return (
    <Svg
      testID="canvas-layer"
      width={size.w}
      height={size.h}
      viewBox={`${x} ${y} ${w} ${h}`}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </Svg>
  );
}
