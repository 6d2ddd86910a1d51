import { getDocumentAsync } from 'expo-document-picker';
import { documentPicker } from '../../src/platform/documentPicker';
import { createNativeError } from './nativeFixtures';

jest.mock('expo-document-picker');

const getDocument = jest.mocked(getDocumentAsync);

test('returns the display name and a null size when the provider gives none', async () => {
  getDocument.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'content://documents/42', name: 'Roster.csv', lastModified: 0 }],
  });

  expect(await documentPicker.pickDocument('any')).toEqual({
    uri: 'content://documents/42',
    name: 'Roster.csv',
    byteCount: null,
  });
});

test('returns null when cancelled', async () => {
  getDocument.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument('any')).toBeNull();
});

test.each([
  ['pdf', 'application/pdf'],
  ['any', '*/*'],
] as const)('filters %s files by %s without a cache copy', async (fileType, expectedType) => {
  getDocument.mockResolvedValue({ canceled: true, assets: null });

  await documentPicker.pickDocument(fileType);

  expect(getDocument).toHaveBeenLastCalledWith({ type: expectedType, copyToCacheDirectory: false });
});

test('rejects when the document cannot be read', async () => {
  const error = createNativeError('ERR_FAILED_TO_READ_DOCUMENT');
  getDocument.mockRejectedValue(error);

  await expect(documentPicker.pickDocument('pdf')).rejects.toBe(error);
});
