import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export type Random = ReturnType<typeof createRandom>;

/** The same `seed` gives the same sequence in Node and in the browser. */
export function createRandom(seed: number) {
  const generator = mersenne(seed);

  /** Both bounds are inclusive. */
  const nextInteger = (minimum: number, maximum: number) => uniformInt(generator, minimum, maximum);
  const nextBoolean = (percentTrue: number) => nextInteger(1, 100) <= percentTrue;
  const nextHexWord = () => (generator.next() >>> 0).toString(16).padStart(8, '0');

  return {
    nextInteger,
    nextBoolean,
    pickElement: <T>(elements: readonly T[]) => elements[nextInteger(0, elements.length - 1)] as T,
    /** Returns `value` in `percentKept` percent of the calls, and null in the others. */
    keepOrNull: <T>(percentKept: number, value: T) => (nextBoolean(percentKept) ? value : null),
    createId: () =>
      (nextHexWord() + nextHexWord() + nextHexWord() + nextHexWord()).replace(
        /(.{8})(.{4}).(.{3}).(.{3})/,
        '$1-$2-4$3-8$4-',
      ),
  };
}
