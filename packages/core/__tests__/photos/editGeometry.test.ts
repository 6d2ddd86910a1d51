import fc from 'fast-check';
import {
  addQuarterTurn,
  calculateCenteredCrop,
  calculateEditedSize,
  IDENTITY_EDIT,
} from '../../src/photos/editGeometry';
import type { ImageSize } from '../../src/photos/imageProcessor';
import type { PhotoEdit } from '../../src/photos/schema';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 2000 };

const editArbitrary = fc.record<PhotoEdit>({
  rotation: fc.constantFrom(0, 90, 180, 270),
  straightenDeg: fc.double({ min: -10, max: 10, noNaN: true }),
});

/** Image libraries differ in how they round the size of a rotated canvas. */
const roundingArbitrary = fc.constantFrom(Math.floor, Math.round, Math.ceil);

function createSizeArbitrary(minLength: number) {
  const length = fc.integer({ min: minLength, max: 2560 });
  return fc.record({ width: length, height: length });
}

function rotatePoint(x: number, y: number, degrees: number) {
  const radians = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

function calculateCrop(size: ImageSize, edit: PhotoEdit, round: (value: number) => number) {
  const degrees = edit.rotation + edit.straightenDeg;
  const diagonals = [size.height, -size.height].map((y) => rotatePoint(size.width, y, degrees));
  const canvas = {
    width: Math.max(1, round(Math.max(...diagonals.map(({ x }) => Math.abs(x))))),
    height: Math.max(1, round(Math.max(...diagonals.map(({ y }) => Math.abs(y))))),
  };
  return { canvas, crop: calculateCenteredCrop(canvas, calculateEditedSize(size, edit)) };
}

test('the crop is a nonempty rectangle of whole pixels inside the rotated canvas', () => {
  fc.assert(
    fc.property(createSizeArbitrary(1), editArbitrary, roundingArbitrary, (size, edit, round) => {
      const { canvas, crop } = calculateCrop(size, edit, round);

      expect(Object.values(crop).every(Number.isInteger)).toBe(true);
      expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(0);
      expect(Math.min(crop.width, crop.height)).toBeGreaterThan(0);
      expect(crop.originX + crop.width).toBeLessThanOrEqual(canvas.width);
      expect(crop.originY + crop.height).toBeLessThanOrEqual(canvas.height);
    }),
    PROPERTY_OPTIONS,
  );
});

test('each corner of a straightened crop lies inside the original image', () => {
  const straighteningArbitrary = editArbitrary.filter(({ straightenDeg }) => straightenDeg !== 0);
  fc.assert(
    fc.property(
      createSizeArbitrary(8),
      straighteningArbitrary,
      roundingArbitrary,
      (size, edit, round) => {
        const { canvas, crop } = calculateCrop(size, edit, round);
        const degrees = edit.rotation + edit.straightenDeg;

        for (const x of [crop.originX, crop.originX + crop.width]) {
          for (const y of [crop.originY, crop.originY + crop.height]) {
            const corner = rotatePoint(x - canvas.width / 2, y - canvas.height / 2, -degrees);
            expect(Math.abs(corner.x)).toBeLessThan(size.width / 2);
            expect(Math.abs(corner.y)).toBeLessThan(size.height / 2);
          }
        }
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('straightening by 10° keeps the largest rectangle that fits, less the edge inset', () => {
  const size = calculateEditedSize(
    { width: 2000, height: 1500 },
    { rotation: 0, straightenDeg: 10 },
  );

  expect(size).toEqual({ width: 1639, height: 1229 });
});

test('a quarter turn alone swaps the sides and crops nothing', () => {
  const size = calculateEditedSize({ width: 400, height: 300 }, { rotation: 90, straightenDeg: 0 });

  expect(size).toEqual({ width: 300, height: 400 });
});

test('turning left from the original gives 270°', () => {
  expect(addQuarterTurn(IDENTITY_EDIT, 'left').rotation).toBe(270);
});
