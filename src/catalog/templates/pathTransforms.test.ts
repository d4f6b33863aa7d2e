import {
  createMirroredPair,
  positionPath,
  repeatAlongLine,
  repeatAroundCircle,
  repeatAtPlacements,
} from './pathTransforms';

it('scales and rotates a path about its origin before moving it', () => {
  expect(positionPath('M0 0L0-1', [10, 20], { scale: 3, rotation: 90 })).toBe('M10 20L13 20');
});

it('reflects a path in a vertical axis', () => {
  expect(createMirroredPair('M1 2L4 6', 10)).toEqual(['M1 2L4 6', 'M19 2L16 6']);
});

it('gives each copy its own placement', () => {
  expect(repeatAtPlacements('M0 0L1 1', [{ position: [5, 0] }, { position: [0, 5], scale: 2 }])).toBe(
    'M5 0L6 1M0 5L2 7',
  );
});

it('repeats a path along a line, starting with the original', () => {
  expect(repeatAlongLine('M1 1L2 3', 3, [10, 1])).toBe('M1 1L2 3M11 2L12 4M21 3L22 5');
});

it('keeps the copies of a path that starts with a relative move independent', () => {
  expect(repeatAlongLine('m1 1l1 2', 2, [10, 0])).toBe('M1 1l1 2M11 1l1 2');
});

it('spaces copies evenly around a circle, clockwise', () => {
  expect(repeatAroundCircle('M0-1L0-2', 4, [5, 5])).toBe('M5 4L5 3M6 5L7 5M5 6L5 7M4 5L3 5');
});

it('repeats over part of a circle from startAngle by stepAngle', () => {
  expect(repeatAroundCircle('M0-1L0-2', 2, [5, 5], { startAngle: 90, stepAngle: 90 })).toBe('M6 5L7 5M5 6L5 7');
});

it('rejects path data with a syntax error', () => {
  expect(() => positionPath('M0 5L3 4L5', [0, 0])).toThrow('Invalid pathData "M0 5L3 4L5"');
});
