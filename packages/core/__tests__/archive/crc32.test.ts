import fc from 'fast-check';
import { crc32 } from 'node:zlib';
import { updateCrc32 } from '../../src/archive/crc32';

test('gives the standard check value', () => {
  expect(updateCrc32(0, Buffer.from('123456789'))).toBe(0xcbf43926);
});

test('agrees with zlib wherever the bytes are split', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 300, size: 'max' }), fc.nat(300), (bytes, index) => {
      const firstCrc32 = updateCrc32(0, bytes.subarray(0, index));

      expect(updateCrc32(firstCrc32, bytes.subarray(index))).toBe(crc32(bytes));
    }),
    { seed: 7, numRuns: 500 },
  );
});
