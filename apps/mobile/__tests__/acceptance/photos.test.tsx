import { screen, waitFor } from '@testing-library/react-native';
import { readCornerColors } from '@yardbook/dev/data/quadrantImage';
import { Image } from 'expo-image';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { openPhotoEditor, saveFromViewer } from '../photos/support';
import { pressButton } from '../support/actions';

async function readShownImage(): Promise<Buffer> {
  const { source } = screen.UNSAFE_getByType(Image).props as { source: { uri: string } };
  return readFile(fileURLToPath(source.uri));
}

test('10. Photo rotate', async () => {
  await openPhotoEditor();

  await pressButton('Rotate right');
  await pressButton('Save');
  await saveFromViewer();

  // Red was at the top left, and is now at the top right of the roster's thumbnail.
  const expectedColors = ['yellow', 'red', 'green', 'blue'];
  await waitFor(async () =>
    expect(await readCornerColors(await readShownImage())).toEqual(expectedColors),
  );
});
