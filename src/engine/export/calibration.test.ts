import fc from 'fast-check';
import { transformPoint } from '../geometry/matrix';
import { computeCalibration, computeMeasuredFrame, getCalibrationTransform, hasCorrection } from './calibration';

describe('computeCalibration', () => {
  it('changes nothing when the frame measures as drawn', () => {
    expect(computeCalibration({ x: 25.4, y: 25.4, w: 152.4, h: 203.2 }, 'in', 'letter')).toEqual({
      offsetX: 0,
      offsetY: 0,
      scaleX: 1,
      scaleY: 1,
    });
  });

  it('moves the page against the shift of the printer', () => {
    expect(computeCalibration({ x: 31.5, y: 29, w: 150, h: 200 }, 'mm', 'a4')).toEqual({
      offsetX: -1.5,
      offsetY: 1,
      scaleX: 1,
      scaleY: 1,
    });
  });

  it('needs no offset for a page that was shrunk to 96% about its centre', () => {
    expect(computeCalibration({ x: 33, y: 34.74, w: 144, h: 192 }, 'mm', 'a4')).toEqual({
      offsetX: expect.closeTo(0),
      offsetY: expect.closeTo(0),
      scaleX: expect.closeTo(1.0417, 4),
      scaleY: expect.closeTo(1.0417, 4),
    });
  });

  it.each([
    ['centimetres', { x: 3, y: 3, w: 15, h: 20 }],
    ['swapped sides', { x: 30, y: 30, w: 200, h: 150 }],
    ['a width of 0', { x: 30, y: 30, w: 0, h: 200 }],
  ])('rejects a measurement with %s', (_description, frame) => {
    expect(computeCalibration(frame, 'mm', 'a4')).toBeNull();
  });

  it('cancels the shift and scale of any printer at any point', () => {
    const shift = fc.double({ min: -5, max: 5, noNaN: true });
    const scale = fc.double({ min: 0.94, max: 1.06, noNaN: true });
    const point = fc.record({ x: fc.nat(210), y: fc.nat(297) });
    const property = fc.property(shift, shift, scale, scale, point, (shiftX, shiftY, scaleX, scaleY, { x, y }) => {
      const printer = [scaleX, 0, 0, scaleY, shiftX, shiftY];
      const measuredFrame = { ...transformPoint(printer, { x: 30, y: 30 }), w: 150 * scaleX, h: 200 * scaleY };
      const correction = getCalibrationTransform(computeCalibration(measuredFrame, 'mm', 'a4'), { w: 210, h: 297 });

      expect(transformPoint(printer, transformPoint(correction, { x, y }))).toEqual({
        x: expect.closeTo(x, 6),
        y: expect.closeTo(y, 6),
      });
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('computeMeasuredFrame', () => {
  it('returns the measurements from which a calibration was computed', () => {
    const calibration = computeCalibration({ x: 31.5, y: 29, w: 148, h: 201 }, 'mm', 'letter');
    expect(computeMeasuredFrame(calibration, 'mm', 'letter')).toEqual({
      x: expect.closeTo(31.5),
      y: expect.closeTo(29),
      w: expect.closeTo(148),
      h: expect.closeTo(201),
    });
  });
});

describe('hasCorrection', () => {
  it.each([
    [false, 1e-14],
    [true, 0.01],
  ])('is %s for an offset of %d mm', (expectedResult, offsetX) => {
    expect(hasCorrection({ offsetX, offsetY: 0, scaleX: 1, scaleY: 1 })).toBe(expectedResult);
  });
});
