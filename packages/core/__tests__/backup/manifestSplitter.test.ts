import fc from 'fast-check';
import { createManifestSplitter } from '../../src/backup/manifestSplitter';

function splitInChunks(text: string, chunkLength: number) {
  const splitter = createManifestSplitter();
  for (let start = 0; start < text.length; start += chunkLength)
    splitter.appendText(text.slice(start, start + chunkLength));
  const { outline, pages } = splitter.finish();
  return {
    outline: JSON.parse(outline) as unknown,
    pages: pages.map((page) => JSON.parse(page) as unknown[]),
  };
}

test('finds every record, whatever its text and wherever chunks end', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom('"', '\\', '{', '}', '[', ']', 'a') });
  const recordArbitrary = fc.record({ notes: textArbitrary, loads: fc.array(textArbitrary) });
  fc.assert(
    fc.property(
      textArbitrary,
      fc.array(recordArbitrary),
      fc.integer({ min: 1, max: 40 }),
      fc.nat(2),
      (title, cars, chunkLength, indent) => {
        const text = JSON.stringify({ title, tables: { cars } }, null, indent);

        const { outline, pages } = splitInChunks(text, chunkLength);

        expect(outline).toEqual({ title, tables: { cars: cars.map(() => 0) } });
        expect(pages.flat()).toEqual(cars);
      },
    ),
    { seed: 6, numRuns: 500 },
  );
});

test('starts a page after 500 records and for each table', () => {
  const tables = { cars: Array(501).fill({}), jobs: [], tasks: [{}] };

  const { pages } = splitInChunks(JSON.stringify({ tables }), 1000);

  expect(pages.map((page) => page.length)).toEqual([500, 1, 1]);
});
