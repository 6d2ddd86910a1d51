import { FUNCTION_KEY_COUNT } from '../../locomotives/schema';
import type { SourceRow, SourceTable } from '../sourceTable';
import { createKeyword } from '../values/keywords';
import { completeIdentity } from './decoderProIdentity';

const FIELD_KEYS = new Map([
  ['roadname', 'roadName'],
  ['roadnumber', 'roadNumber'],
  ['manufacturer', 'manufacturer'],
  ['model', 'model'],
  ['address', 'dccAddress'],
  ['islong', 'isLongAddress'],
  ['comment', 'notes'],
  ['decodermodel', 'decoder'],
]);

function findFieldKey(keyword: string): string | null {
  const functionKey = Number(/^fn(\d+)$/.exec(keyword)?.[1]);
  return functionKey <= FUNCTION_KEY_COUNT ? `f${functionKey}` : (FIELD_KEYS.get(keyword) ?? null);
}

/** Reads the output of JMRI's roster export script. Returns null for any other table. */
export function readDecoderProCsv(table: SourceTable): SourceTable | null {
  const keywords = table.columns.map(({ header }) => createKeyword(header));
  const idIndex = keywords.indexOf('rosterid');
  const numberIndex = keywords.indexOf('roadnumber');
  const modelIndex = keywords.indexOf('model');
  if (Math.min(idIndex, numberIndex, modelIndex) < 0) return null;

  function completeRow(row: SourceRow): SourceRow {
    const cells = Array.from(
      { length: Math.max(row.cells.length, keywords.length) },
      (_, index) => row.cells[index]?.replaceAll('<?p?>', '\n') ?? '',
    );
    const { roadNumber, model, warnings } = completeIdentity({
      id: cells[idIndex] ?? '',
      roadNumber: cells[numberIndex] ?? '',
      model: cells[modelIndex] ?? '',
    });
    cells[numberIndex] = roadNumber;
    cells[modelIndex] = model;
    return { ...row, cells, warnings };
  }

  return {
    format: 'DecoderPro',
    target: 'locomotives',
    columns: table.columns.map(({ header }) => ({
      header,
      fieldKey: findFieldKey(createKeyword(header)),
    })),
    rows: table.rows.map(completeRow),
    notices: [
      ...table.notices,
      'This file does not say which keys are momentary, so all are latching. roster.xml does.',
    ],
  };
}
