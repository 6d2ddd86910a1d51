// Runs the app's importer on a file with the guessed mapping and default answers.
// Usage: npm run -s import:check -- FILE [--target inventory|locomotives|cars|locations]

import { guessTarget } from '@yardbook/core/import/guessColumns';
import { openImportSource } from '@yardbook/core/import/importSource';
import { guessMapping, loadMappingDefaults } from '@yardbook/core/import/mapping';
import { createReview } from '@yardbook/core/import/review';
import { isLocationRow, listRowWarnings, type ReviewRow } from '@yardbook/core/import/reviewRow';
import { IMPORT_TARGETS, type ImportTarget } from '@yardbook/core/import/schema';
import { groupLocationRows, mergeLocationRows } from '@yardbook/core/import/targets/locations';
import { describeError } from '@yardbook/mobile/src/errors/describeError';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';
import { createNodeContext } from '../node/nodeContext';

const USAGE = `Usage: npm run -s import:check -- FILE [--target ${IMPORT_TARGETS.join('|')}]`;

function formatValues({ record, photos }: ReviewRow): object {
  const photoNames = photos.map(({ name }) => name);
  if (record.target === 'inventory') {
    const { categoryId, ...fields } = record.input;
    return { ...fields, category: record.categoryName, photos: photoNames };
  }
  if (record.target !== 'locomotives') return { ...record.input, photos: photoNames };
  const functionKeys = record.input.functionKeys.map((key, index) => ({ key: index + 1, ...key }));
  return { ...record.input, functionKeys, photos: photoNames };
}

function formatRow(values: object, rows: ReviewRow[]) {
  return {
    values,
    errors: rows.flatMap(({ errors }) => errors.map(({ message }) => message)),
    warnings: rows.flatMap(listRowWarnings),
  };
}

/** Prints one row a record, so the rows of one location are merged. */
function formatRows(target: ImportTarget, rows: ReviewRow[]) {
  if (target !== 'locations') return rows.map((row) => formatRow(formatValues(row), [row]));
  return groupLocationRows(rows.filter(isLocationRow)).map((group) =>
    formatRow(mergeLocationRows(group), group),
  );
}

async function checkFile(
  path: string,
  requestedTarget: ImportTarget | undefined,
  directory: string,
) {
  const context = await createNodeContext(directory);
  const file = {
    uri: pathToFileURL(path).href,
    name: basename(path),
    byteCount: (await stat(path)).size,
  };
  const source = await openImportSource(context, file).catch((error: unknown) => {
    throw new Error(describeError(error), { cause: error });
  });
  try {
    const { table } = source;
    const target = table.target ?? requestedTarget ?? guessTarget(table);
    if (requestedTarget && requestedTarget !== target)
      console.error(`This ${table.format} file holds ${target}; --target is ignored.`);
    const defaults = await loadMappingDefaults(context.database, {
      weightUnit: 'oz',
      lengthUnit: 'imperial',
    });
    const { rows } = await createReview(context, source, guessMapping(table, target, defaults));
    for (const notice of table.notices) console.error(notice);
    for (const { source: row } of rows.filter(({ isIncluded }) => !isIncluded))
      console.error(`Row ${row.rowNumber} is left out. ${row.exclusionReason ?? ''}`);
    const includedRows = rows.filter(({ isIncluded }) => isIncluded);
    console.log(JSON.stringify({ target, rows: formatRows(target, includedRows) }, null, 2));
  } finally {
    await source.close();
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { target: { type: 'string' } },
    allowPositionals: true,
  });
  const target = IMPORT_TARGETS.find((name) => name === values.target);
  const [fileArgument] = positionals;
  if (!fileArgument || positionals.length > 1 || target !== values.target) throw new Error(USAGE);
  const directory = await mkdtemp(join(tmpdir(), 'yardbook-import-'));
  try {
    // npm runs scripts in the package's directory; INIT_CWD is where the command was typed.
    await checkFile(resolve(String(process.env.INIT_CWD ?? '.'), fileArgument), target, directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
