import JSZip from 'jszip';
import { archiveDatabaseFiles } from '../../src/backup/databaseArchive';
import { createTestContext } from '../support/testContext';

async function createFileStoreWithDatabase() {
  const { files } = await createTestContext();
  await files.writeBytes('SQLite/yardbook.db', Buffer.from('pages'));
  await files.writeBytes('SQLite/yardbook.db-wal', Buffer.from('log'));
  return files;
}

test('archives the database with its write-ahead log', async () => {
  const files = await createFileStoreWithDatabase();

  const path = await archiveDatabaseFiles(files);

  const zip = await JSZip.loadAsync(await files.readBytes(path), { checkCRC32: true });
  expect(await zip.file('yardbook.db')?.async('string')).toBe('pages');
  expect(await zip.file('yardbook.db-wal')?.async('string')).toBe('log');
});

test('leaves the database file unchanged', async () => {
  const files = await createFileStoreWithDatabase();

  await archiveDatabaseFiles(files);

  expect(Buffer.from(await files.readBytes('SQLite/yardbook.db')).toString()).toBe('pages');
});
