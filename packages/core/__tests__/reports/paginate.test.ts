import { paginateTables } from '../../src/reports/engine/paginate';
import { defineTable, type Group } from '../../src/reports/engine/table';
import { extractLines } from './support';

/** Holds the heading row and six one-line records. */
const FRAME = { width: 300, height: 210 };

function paginateGroups(groups: Group<string>[], notes: Record<string, string> = {}) {
  const table = defineTable<string>({
    columns: [{ heading: 'Name', getText: (record) => record }],
    groups,
    getNote: (record) => notes[record],
  });
  return Array.from(paginateTables([table], FRAME), (frame) => extractLines(frame.join('')));
}

const FIVE_RECORDS = ['a', 'b', 'c', 'd', 'e'];

test('repeats the column headings in every frame', () => {
  expect(paginateGroups([{ records: [...FIVE_RECORDS, 'f', 'g'] }])).toEqual([
    'NAME|a|b|c|d|e|f',
    'NAME|g',
  ]);
});

test('moves a row that does not fit to the next frame whole', () => {
  expect(paginateGroups([{ records: [...FIVE_RECORDS, 'f1\nf2\nf3'] }])).toEqual([
    'NAME|a|b|c|d|e',
    'NAME|f1|f2|f3',
  ]);
});

test('keeps a note with its record', () => {
  expect(paginateGroups([{ records: [...FIVE_RECORDS, 'f'] }], { f: 'note' })).toEqual([
    'NAME|a|b|c|d|e',
    'NAME|f|note',
  ]);
});

test('keeps a group heading with its first record', () => {
  expect(paginateGroups([{ records: FIVE_RECORDS }, { heading: 'Tools', records: ['f'] }])).toEqual(
    ['NAME|a|b|c|d|e', 'NAME|Tools|f'],
  );
});

test('keeps a subtotal with the last record', () => {
  const subtotal = { label: 'Subtotal', values: [] };

  expect(paginateGroups([{ records: [...FIVE_RECORDS, 'f'], subtotal }])).toEqual([
    'NAME|a|b|c|d|e',
    'NAME|f|Subtotal',
  ]);
});

test('names the group that a frame continues', () => {
  expect(paginateGroups([{ heading: 'Tools', records: [...FIVE_RECORDS, 'f'] }])).toEqual([
    'NAME|Tools|a|b|c|d|e',
    'NAME|Tools (continued)|f',
  ]);
});

test('continues a note that is taller than a frame, between lines', () => {
  const note = Array.from({ length: 12 }, (_, index) => index + 1).join('\n');

  expect(paginateGroups([{ records: ['a', 'b'] }], { a: note })).toEqual([
    'NAME|a|1|2|3|4|5|6|7|8|9',
    'NAME|a (continued)|10|11|12|b',
  ]);
});
