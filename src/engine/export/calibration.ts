import { PAPER_SIZES, type PaperId } from '../document/customStock';
import type { Unit } from '../document/schema';
import type { Box, Size } from '../geometry/box';
import type { Matrix } from '../geometry/matrix';

/** Scales the page about its centre, then moves it right and down by the offsets, which are in millimetres. */
export interface PrinterCalibration {
  offsetX: number;
  offsetY: number;
  scaleX: number;
  scaleY: number;
}

export const DEFAULT_CALIBRATION: PrinterCalibration = { offsetX: 0, offsetY: 0, scaleX: 1, scaleY: 1 };
export const CALIBRATION_LIMITS = { maxOffset: 20, minScale: 0.8, maxScale: 1.25 } as const;

/** The frame on the test page, in millimetres from the paper's top-left corner. Each is round in its own unit. */
export const CALIBRATION_FRAMES: Record<Unit, Box> = {
  mm: { x: 30, y: 30, w: 150, h: 200 },
  in: { x: 25.4, y: 25.4, w: 152.4, h: 203.2 },
};

export function getCalibrationTransform({ offsetX, offsetY, scaleX, scaleY }: PrinterCalibration, page: Size): Matrix {
  return [scaleX, 0, 0, scaleY, offsetX + ((1 - scaleX) * page.w) / 2, offsetY + ((1 - scaleY) * page.h) / 2];
}

/** Ignores the floating-point error that `computeCalibration` leaves. */
export function hasCorrection({ offsetX, offsetY, scaleX, scaleY }: PrinterCalibration): boolean {
  return [offsetX, offsetY, scaleX - 1, scaleY - 1].some((deviation) => Math.abs(deviation) > 1e-9);
}

function isWithinLimits({ offsetX, offsetY, scaleX, scaleY }: PrinterCalibration): boolean {
  const { maxOffset, minScale, maxScale } = CALIBRATION_LIMITS;
  return (
    [offsetX, offsetY].every((offset) => Math.abs(offset) <= maxOffset) &&
    [scaleX, scaleY].every((scale) => scale >= minScale && scale <= maxScale)
  );
}

/**
 * Returns the calibration that cancels the printer's error, given the frame as measured on the test page for
 * `unit` and `paper`. Returns null outside `CALIBRATION_LIMITS`, which indicates a wrong measurement.
 */
export function computeCalibration(measuredFrame: Box, unit: Unit, paper: PaperId): PrinterCalibration | null {
  const frame = CALIBRATION_FRAMES[unit];
  const centerX = PAPER_SIZES[paper].w / 2;
  const centerY = PAPER_SIZES[paper].h / 2;
  const scaleX = frame.w / measuredFrame.w;
  const scaleY = frame.h / measuredFrame.h;
  const calibration = {
    offsetX: frame.x - centerX - scaleX * (measuredFrame.x - centerX),
    offsetY: frame.y - centerY - scaleY * (measuredFrame.y - centerY),
    scaleX,
    scaleY,
  };
  return isWithinLimits(calibration) ? calibration : null;
}

/** The inverse of `computeCalibration`: returns the frame as printed by the printer that `calibration` corrects. */
export function computeMeasuredFrame(calibration: PrinterCalibration, unit: Unit, paper: PaperId): Box {
  const frame = CALIBRATION_FRAMES[unit];
  const [scaleX, , , scaleY, translationX, translationY] = getCalibrationTransform(calibration, PAPER_SIZES[paper]);
  return {
    x: (frame.x - translationX) / scaleX,
    y: (frame.y - translationY) / scaleY,
    w: frame.w / scaleX,
    h: frame.h / scaleY,
  };
}

/** Returns the plausible range of one measurement of the frame, in millimetres. */
export function getMeasurementRange(key: keyof Box, unit: Unit): { min: number; max: number } {
  const { maxOffset, minScale, maxScale } = CALIBRATION_LIMITS;
  const length = CALIBRATION_FRAMES[unit][key];
  if (key === 'x' || key === 'y') return { min: length - maxOffset, max: length + maxOffset };
  return { min: length / maxScale, max: length / minScale };
}
