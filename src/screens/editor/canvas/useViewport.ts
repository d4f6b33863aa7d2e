import { useMemo, useState } from 'react';
import { shallowEqual } from 'react-redux';
import {
  constrainViewport,
  createCenteredViewport,
  panViewport,
  revealBox,
  zoomViewport,
  type Viewport,
} from '../../../engine/canvas/viewport';
import type { Die } from '../../../engine/document/schema';
import { clamp, getFitScale, type Box, type Point } from '../../../engine/geometry/box';
import { getDieBox } from '../../../engine/geometry/die';
import { useScreenScale } from '../../../hooks/useScreenScale';

export type ZoomPreset = 'fit' | 'physical';

/** `automatic` is the physical size while the label fits, and `fit` while it does not. */
type Zoom = 'automatic' | 'fit' | Viewport;

interface ViewportOptions {
  die: Die;
  /** In screen points. */
  area: Box;
  /** The part of the label, in millimetres, that stays visible when `area` changes under a zoomed-in canvas. */
  selectionBounds: Box | undefined;
  /** Whether such a change shows the whole label instead. */
  isRefitRequired: boolean;
}

export interface ViewportControls {
  viewport: Viewport;
  preset: ZoomPreset | undefined;
  selectPreset(preset: ZoomPreset): void;
  panBy(translation: Point): void;
  zoomBy(focalPoint: Point, factor: number): void;
}

/** Multiples of the smaller and the larger of the two presets. */
const MIN_ZOOM = 0.5;
const MAX_ZOOM = 8;

export function useViewport({ die, area, selectionBounds, isRefitRequired }: ViewportOptions): ViewportControls {
  const physicalScale = useScreenScale();
  const fitScale = getFitScale(getDieBox(die, die.bleed), area);
  const automaticScale = Math.min(physicalScale, fitScale);
  const [zoom, setZoom] = useState<Zoom>('automatic');
  const centeredScale = zoom === 'fit' ? fitScale : automaticScale;
  const centeredViewport = useMemo(() => createCenteredViewport(die, area, centeredScale), [die, area, centeredScale]);
  const resolveZoom = (value: Zoom): Viewport => (typeof value === 'string' ? centeredViewport : value);
  const viewport = resolveZoom(zoom);

  const [previous, setPrevious] = useState({ die, area, fitScale });
  if (die !== previous.die || !shallowEqual(area, previous.area)) {
    setPrevious({ die, area, fitScale });
    if (typeof zoom !== 'string') {
      const wasZoomedIn = zoom.scale > previous.fitScale;
      if (isRefitRequired || !wasZoomedIn || die !== previous.die) setZoom('automatic');
      else setZoom(selectionBounds ? revealBox(zoom, selectionBounds, area) : constrainViewport(zoom, die, area));
    }
  }

  function changeViewport(change: (current: Viewport) => Viewport): void {
    setZoom((current) => constrainViewport(change(resolveZoom(current)), die, area));
  }

  function getPreset(): ZoomPreset | undefined {
    if (viewport.scale === physicalScale) return 'physical';
    return typeof zoom === 'string' ? 'fit' : undefined;
  }

  return {
    viewport,
    preset: getPreset(),
    selectPreset(preset) {
      if (preset === 'fit') setZoom('fit');
      else setZoom(physicalScale <= fitScale ? 'automatic' : createCenteredViewport(die, area, physicalScale));
    },
    panBy: (translation) => changeViewport((current) => panViewport(current, translation)),
    zoomBy(focalPoint, factor) {
      const maxScale = Math.max(physicalScale, fitScale) * MAX_ZOOM;
      changeViewport((current) =>
        zoomViewport(current, focalPoint, clamp(current.scale * factor, automaticScale * MIN_ZOOM, maxScale)),
      );
    },
  };
}
