import { createTestContext } from '../../../../packages/core/__tests__/support/testContext';
import { reviewFile } from '../../../../packages/core/__tests__/support/imports';

// These presets install Expo's TextDecoder, which throws for every encoding but UTF-8.

const CSV = 'Name\nCafé €';

test.each([
  ['UTF-8', Buffer.from(CSV)],
  ['UTF-16LE', Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${CSV}`, 'utf16le').swap16()],
  ['Windows-1252', Buffer.from('Name\nCafé \x80', 'latin1')],
])('decodes %s with the phone’s globals', async (_encoding, bytes) => {
  const { rows } = await reviewFile(await createTestContext(), bytes);

  expect(rows).toMatchObject([{ texts: { name: 'Café €' } }]);
});

test('parses XML with the phone’s globals', async () => {
  const xml = '<locomotive-config><locomotive id="1" roadName="B&amp;O" /></locomotive-config>';

  const { rows } = await reviewFile(await createTestContext(), xml);

  expect(rows).toMatchObject([{ texts: { roadName: 'B&O' } }]);
});
