import { Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { fileStore } from '../../src/platform/fileStore';
import { printer } from '../../src/platform/printer';
import { clearFileSystem, createFile, createNativeError } from './nativeFixtures';

jest.mock('expo-print');

const A4_SIZE = { width: 595, height: 842 };

beforeEach(clearFileSystem);

test('renders at the page size and moves the PDF to the target path', async () => {
  const { uri } = createFile(Paths.cache, 'Print/output.pdf', [1, 2]);
  jest.mocked(printToFileAsync).mockResolvedValue({ uri, numberOfPages: 1 });

  await printer.createPdf('<p>Roster</p>', A4_SIZE, 'temporary/Roster.pdf');

  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining(A4_SIZE));
  expect(await fileStore.getFileSize('temporary/Roster.pdf')).toBe(2);
});

test('keeps an existing target when the PDF cannot be written', async () => {
  const error = createNativeError('ERR_PDF_WRITE');
  createFile(Paths.document, 'Roster.pdf', [1]);
  jest.mocked(printToFileAsync).mockRejectedValue(error);

  await expect(printer.createPdf('<p>Roster</p>', A4_SIZE, 'Roster.pdf')).rejects.toBe(error);
  expect(await fileStore.getFileSize('Roster.pdf')).toBe(1);
});

test('resolves when the iOS print dialog is cancelled', async () => {
  jest.mocked(printAsync).mockRejectedValue(createNativeError('ERR_PRINT_INCOMPLETE'));

  await expect(printer.printPdf('Roster.pdf')).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = createNativeError('ERR_PRINTING_JOB_FAILED');
  jest.mocked(printAsync).mockRejectedValue(error);

  await expect(printer.printPdf('Roster.pdf')).rejects.toBe(error);
});
