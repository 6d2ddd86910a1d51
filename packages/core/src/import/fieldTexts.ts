import { joinParts } from '../text/joinParts';
import type { FieldTexts } from './cellReader';
import { parseHeader, rankNamePart } from './headers';
import { needsAddressAnswer, type ImportMapping } from './mapping';
import type { SourceTable } from './sourceTable';
import { CONTROL_CHOICES } from './targets/locomotives';
import { findField } from './targets/targetFields';
import { parseChoice } from './values/keywords';

function listMappedColumns(table: SourceTable, mapping: ImportMapping) {
  return table.columns
    .flatMap(({ header }, index) => {
      const field = findField(mapping.target, mapping.columns[index]?.fieldKey ?? null);
      if (!field) return [];
      const nameRank = field.key === 'name' ? rankNamePart(parseHeader(header)) : -1;
      return [{ index, nameRank, key: field.key, joiner: field.columnJoiner ?? '' }];
    })
    .sort((first, second) => first.nameRank - second.nameRank);
}

/** Returns a function that regroups a row's cells by field, as `mapping` specifies. Call it in row order. */
export function createFieldTextCollector(table: SourceTable, mapping: ImportMapping) {
  const mappedColumns = listMappedColumns(table, mapping);
  const copiesRoadNumber = mapping.usesRoadNumberAsAddress && needsAddressAnswer(mapping);

  function listUnmappedTexts(cells: readonly string[]): string[] {
    const lines: string[] = [];
    cells.forEach((text, index) => {
      if (text === '' || mapping.columns[index]?.fieldKey) return;
      const header = table.columns[index]?.header;
      // A cell beyond the last column was not offered on the mapping screen, so it is always kept.
      if (header === undefined) lines.push(text);
      else if (mapping.copiesUnmappedToNotes) lines.push(`${header}: ${text}`);
    });
    return lines;
  }

  let locationName = '';
  return (cells: readonly string[]): FieldTexts => {
    const texts: FieldTexts = {};
    for (const { index, key, joiner } of mappedColumns) {
      const text = cells[index];
      const previousText = texts[key];
      if (text) texts[key] = previousText ? previousText + joiner + text : text;
    }
    if (mapping.target === 'locations') {
      // A merged cell is saved as its text in the first row and a blank in the others.
      locationName = texts.name ?? locationName;
      texts.name = locationName;
    }
    if (copiesRoadNumber && parseChoice(texts.control ?? '', CONTROL_CHOICES) !== 'DC')
      texts.dccAddress = texts.roadNumber ?? '';
    const unmappedTexts = listUnmappedTexts(cells);
    if (unmappedTexts.length > 0) {
      // A track has no notes, so its details go to its location's notes under the track's name.
      const noteLines = texts.trackName
        ? [`${texts.trackName} – ${unmappedTexts.join('; ')}`]
        : unmappedTexts;
      texts.notes = joinParts([texts.notes, ...noteLines], '\n');
    }
    return texts;
  };
}
