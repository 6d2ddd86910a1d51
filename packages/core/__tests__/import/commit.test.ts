import { sql } from 'kysely';
import { z } from 'zod';
import type { CoreContext } from '../../src/context';
import { OperationCancelledError } from '../../src/errors';
import { commitImport } from '../../src/import/commit';
import { countUndoRecords, listImportBatches, undoImport } from '../../src/import/history';
import {
  evaluateEditedRow,
  listNewCategoryNames,
  replaceRow,
  setRowsIncluded,
} from '../../src/import/review';
import { isBlockingRow } from '../../src/import/reviewRow';
import { createJpegBytes, createZipBytes, importFile, reviewFile } from '../support/imports';
import { insertCar, insertItem, insertJob, insertRecord } from '../support/records';
import { createTestContext } from '../support/testContext';
import { readRows, summarizeRows } from './support';

async function listNames(
  { database }: CoreContext,
  tableName: 'InventoryItem' | 'Category' | 'Location',
) {
  const rows = await database.selectFrom(tableName).select('name').orderBy('sortKey').execute();
  return rows.map(({ name }) => name);
}

async function createPhotoArchive() {
  const csv = 'Name,Category,Photo\nDepot,Buildings,p.jpg\nTower,Buildings,p.jpg';
  return createZipBytes({ 'items.csv': csv, 'p.jpg': await createJpegBytes() });
}

async function describeStoredData(context: CoreContext) {
  return {
    items: await listNames(context, 'InventoryItem'),
    categories: await listNames(context, 'Category'),
    batches: await listImportBatches(context.database),
    photoFiles: await context.files.listFiles('photos'),
  };
}

const NO_DATA = { items: [], categories: [], batches: [], photoFiles: [] };

describe('review', () => {
  test('commits the other rows once the row with an error is left out', async () => {
    const context = await createTestContext();
    const review = await reviewFile(context, 'Name,Qty\nBallast,a few\nTrack,25');

    await commitImport(context, setRowsIncluded(review, isBlockingRow, false));

    expect(await listNames(context, 'InventoryItem')).toEqual(['Track']);
  });

  test('clears the errors of a row that is fixed', async () => {
    const review = await reviewFile(await createTestContext(), 'Name,Qty\n"Ballast,a few');

    const editedRows = review.rows.map((row) =>
      evaluateEditedRow(review, row, { name: 'Ballast', quantity: ' 3 ' }),
    );

    expect(summarizeRows(editedRows.reduce(replaceRow, review))).toMatchObject([
      { name: 'Ballast', quantity: 3, errors: [] },
    ]);
  });

  test('lists each new category once, whatever its letter case', async () => {
    const context = await createTestContext();
    await insertRecord(context, 'Category', { name: 'Track' });

    const review = await reviewFile(context, 'Name,Category\nA,TRACK\nB,Kits\nC,kits');

    expect(listNewCategoryNames(review)).toEqual(['Kits']);
  });

  test('leaves out a row that matches a stored record', async () => {
    const context = await createTestContext();
    await insertCar(context, { reportingMark: 'RDG', number: '418' });

    expect(summarizeRows(await reviewFile(context, 'Mark,Number\nrdg,418\nRDG,419'))).toMatchObject(
      [
        { isIncluded: false, warnings: ['Looks like one that you already have.'] },
        { isIncluded: true, warnings: [] },
      ],
    );
  });

  test('warns about a row that repeats an earlier one', async () => {
    expect((await readRows('Name\nKit\nkit'))[1]).toMatchObject({
      isIncluded: true,
      warnings: ['Looks like a repeat of row 2.'],
    });
  });
});

describe('commit', () => {
  test('reuses stored categories and creates the others', async () => {
    const context = await createTestContext();
    await insertRecord(context, 'Category', { name: 'Track' });

    await importFile(context, 'Name,Category\nA,TRACK\nB,Kits\nC,kits');

    expect(await listNames(context, 'Category')).toEqual(['Kits', 'Track']);
  });

  test('stores 28 function keys for each locomotive, each with a UUID of its own', async () => {
    const context = await createTestContext();

    await importFile(context, 'Road,Number,Model,F2\nBN,1,GP9,Horn\nBN,2,GP9,');

    const keys = await context.database.selectFrom('FunctionKey').select('id').execute();
    const uuids = keys.map(({ id }) => id).filter((id) => z.uuid().safeParse(id).success);
    expect(new Set(uuids).size).toBe(56);
  });

  test('merges the rows of one location', async () => {
    const context = await createTestContext();

    const batch = await importFile(
      context,
      'Location,Track,Type\nEaston,1,Yard\nMill,A,Spur\neaston,2,Yard',
    );

    expect(await listNames(context, 'Location')).toEqual(['Easton', 'Mill']);
    expect(batch.rowCount).toBe(2);
  });

  test('leaves no rows and no files when the last write fails', async () => {
    const context = await createTestContext();
    await sql`create trigger failInsert before insert on Photo begin select raise(abort, 'disk full'); end`.execute(
      context.database,
    );

    await expect(importFile(context, await createPhotoArchive())).rejects.toThrow('disk full');

    expect(await describeStoredData(context)).toEqual(NO_DATA);
    expect(await context.files.listFiles('temporary')).toEqual([]);
  });

  test('leaves no rows and no files when it is cancelled after the first photo', async () => {
    const context = await createTestContext();
    const review = await reviewFile(context, await createPhotoArchive());
    const controller = new AbortController();
    const decodeImage = (uri: string, maxDimension: number) => {
      controller.abort();
      return context.images.decodeImage(uri, maxDimension);
    };

    const committing = commitImport({ ...context, images: { decodeImage } }, review, {
      signal: controller.signal,
    });

    await expect(committing).rejects.toBeInstanceOf(OperationCancelledError);
    await review.source.close();
    expect(await describeStoredData(context)).toEqual(NO_DATA);
  });
});

describe('undo', () => {
  test('deletes only the items of the batch, including edited ones', async () => {
    const context = await createTestContext();
    await insertItem(context, { name: 'Joiners' });
    const batch = await importFile(context, 'Name\nDepot\nTower');
    await context.database.updateTable('InventoryItem').set({ quantity: 9 }).execute();

    await undoImport(context, batch.id);

    expect(await listNames(context, 'InventoryItem')).toEqual(['Joiners']);
    expect(await listImportBatches(context.database)).toMatchObject([
      { rowCount: 2, undone: true },
    ]);
  });

  test('deletes the photo files', async () => {
    const context = await createTestContext();
    const batch = await importFile(context, await createPhotoArchive());

    await undoImport(context, batch.id);

    expect(await context.files.listFiles('photos')).toEqual([]);
  });

  test('counts only the records that still exist', async () => {
    const context = await createTestContext();
    const batch = await importFile(context, 'Name\nDepot\nTower');
    await context.database.deleteFrom('InventoryItem').where('name', '=', 'Tower').execute();

    expect(await countUndoRecords(context.database, batch.id)).toBe(1);
  });

  test('is blocked while a job uses an imported locomotive', async () => {
    const context = await createTestContext();
    const batch = await importFile(context, 'Road,Number,Model,DCC address\nBN,1,GP9,3');
    const { id } = await context.database
      .selectFrom('Locomotive')
      .select('id')
      .executeTakeFirstOrThrow();
    await insertJob(context, { name: 'Night Local', locomotiveIds: [id] });

    await expect(undoImport(context, batch.id)).rejects.toMatchObject({
      jobNames: ['Night Local'],
    });
  });

  test('is blocked while a job ends at an imported location', async () => {
    const context = await createTestContext();
    const batch = await importFile(context, 'Location,Track,Type\nMill,A,Spur');
    const { id } = await context.database
      .selectFrom('Location')
      .select('id')
      .executeTakeFirstOrThrow();
    await insertJob(context, { name: 'Night Local', endLocationId: id });

    await expect(undoImport(context, batch.id)).rejects.toMatchObject({
      jobNames: ['Night Local'],
    });
  });
});
