// The CRC of the photos is most of a backup's time, and Hermes interprets it. Taking four bytes a
// step makes this over twice as fast as the CRC of jszip or of the crc-32 package.

const POLYNOMIAL = 0xedb88320;

/** Entry `value` of each table is the CRC state after shifting that many bits out of `value`. */
interface ShiftTables {
  after8Bits: Int32Array;
  after16Bits: Int32Array;
  after32Bits: Int32Array;
}

let shiftTables: ShiftTables | undefined;

function createShiftTables(): ShiftTables {
  const after8Bits = new Int32Array(0x100).map((_, value) => {
    let state = value;
    for (let bit = 0; bit < 8; bit++) state = state & 1 ? (state >>> 1) ^ POLYNOMIAL : state >>> 1;
    return state;
  });
  const shift8Bits = (state: number) => (state >>> 8) ^ (after8Bits[state & 0xff] ?? 0);
  const after16Bits = new Int32Array(0x10000).map((_, value) => shift8Bits(shift8Bits(value)));
  const after32Bits = after16Bits.map((state) => shift8Bits(shift8Bits(state)));
  return { after8Bits, after16Bits, after32Bits };
}

/** Returns the unsigned CRC-32 of the data whose CRC was `previousCrc32`, followed by `bytes`. */
export function updateCrc32(previousCrc32: number, bytes: Uint8Array): number {
  const { after8Bits, after16Bits, after32Bits } = (shiftTables ??= createShiftTables());
  // An Int32Array needs an aligned offset. It is little-endian on every platform the app runs on.
  const { buffer, byteOffset } = bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
  const wordCount = bytes.length >>> 2;
  const words = new Int32Array(buffer, byteOffset, wordCount);

  let state = ~previousCrc32;
  for (let index = 0; index < wordCount; index++) {
    state ^= words[index] as number;
    state = (after32Bits[state & 0xffff] as number) ^ (after16Bits[state >>> 16] as number);
  }
  for (const byte of bytes.subarray(wordCount * 4))
    state = (state >>> 8) ^ (after8Bits[(state ^ byte) & 0xff] ?? 0);
  return ~state >>> 0;
}
