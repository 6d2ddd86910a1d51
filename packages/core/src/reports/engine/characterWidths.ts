export type FontWeight = 'regular' | 'bold';

const FIRST_ASCII_CODE = 0x20;

/**
 * Inter's advance widths for U+0020 to U+007E in hundredths of an em, rounded up, with every digit
 * as wide as the widest. `e2e/reportPages.spec.ts` checks them against the font files.
 */
const ASCII_WIDTHS: Record<FontWeight, readonly number[]> = {
  regular: [
    29, 29, 47, 64, 65, 99, 65, 30, 37, 37, 51, 67, 29, 46, 29, 37, 65, 65, 65, 65, 65, 65, 65, 65,
    65, 65, 29, 31, 67, 67, 67, 52, 97, 69, 66, 74, 73, 61, 60, 75, 75, 27, 58, 68, 57, 91, 76, 77,
    64, 77, 65, 65, 65, 75, 69, 99, 69, 68, 63, 37, 37, 37, 48, 46, 33, 57, 62, 58, 62, 59, 38, 62,
    60, 25, 25, 55, 25, 88, 60, 60, 62, 62, 38, 53, 33, 60, 57, 82, 55, 57, 56, 43, 34, 43, 67,
  ],
  bold: [
    27, 34, 56, 65, 66, 102, 68, 34, 38, 38, 56, 68, 34, 47, 34, 39, 68, 68, 68, 68, 68, 68, 68, 68,
    68, 68, 34, 35, 68, 68, 68, 56, 102, 75, 67, 74, 73, 61, 59, 76, 75, 29, 59, 72, 57, 94, 77, 78,
    65, 78, 66, 66, 67, 74, 75, 104, 74, 74, 67, 38, 39, 38, 49, 48, 37, 59, 64, 59, 64, 60, 40, 64,
    63, 28, 28, 59, 28, 92, 63, 62, 64, 64, 41, 57, 37, 63, 60, 86, 59, 61, 58, 47, 38, 47, 68,
  ],
};

/**
 * Upper bounds for other characters, in the same unit; the first match applies. Scripts that Inter
 * lacks are drawn in a system font whose metrics are unknown, so their bounds are generous.
 */
const WIDTH_BOUNDS: readonly [pattern: RegExp, width: number][] = [
  [/[\u20dd-\u20e4]/, 150], // Enclosing marks
  [/[\p{Mn}\p{Cf}]/u, 0],
  [/[\u00a0\u202f·‘’]/, 35],
  [/[ÆŒǄ-ǌǱ-ǳЉЊЖШЩЮ—…]/, 140],
  [/[æœďφψωώжмфшщыюљњ→]/, 100],
  [/[ß-ÿά-ώа-џґ£¥€°×–“”•]/, 72],
  [/[À-ÞΆ-ΫЀ-Я]/, 98],
  [/[\u0100-\u017f\u1e00-\u1eff]/, 105], // Extended Latin
  [/[\u0590-\u05ff\u0e00-\u0eff]/, 100], // Hebrew, Thai and Lao
  [/[\u3000-\u9fff\uac00-\ud7af\uff00-\uffef]/, 105], // Chinese, Japanese and Korean
  [/\ufdfd|\ua9c5|[\u{12000}-\u{1254f}]/u, 1100], // The basmala, Javanese and cuneiform signs
  [/[\p{Script=Tamil}\p{Script=Malayalam}\p{Script=Myanmar}]/u, 250],
  [/[‱⟷⟺⸺⸻Ⅷ\ufdf0-\ufdfc\ue000-\uf8ff\u{1f850}-\u{1f852}]/u, 300],
];

const DEFAULT_WIDTH_BOUND = 150;

const boundsByCodePoint = new Map<number, number>();

function getWidthBound(codePoint: number): number {
  let width = boundsByCodePoint.get(codePoint);
  if (width === undefined) {
    const character = String.fromCodePoint(codePoint);
    width = WIDTH_BOUNDS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_WIDTH_BOUND;
    boundsByCodePoint.set(codePoint, width);
  }
  return width;
}

/** Returns an upper bound in hundredths of an em. */
export function getCharacterWidth(codePoint: number, weight: FontWeight): number {
  return ASCII_WIDTHS[weight][codePoint - FIRST_ASCII_CODE] ?? getWidthBound(codePoint);
}
