import { screen } from '@testing-library/react-native';
import {
  createPickedImage,
  ingestQuadrantPhoto,
} from '../../../../packages/core/__tests__/support/images';
import { pressButton, pressControl, pressText } from '../support/actions';
import { createTestApp, insertLocomotive } from '../support/testApp';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** Stores BN 2085 with `photoCount` photos and opens the Photos tab of its editor. */
export async function openLocomotivePhotos(photoCount: number) {
  const app = await createTestApp();
  const photos = await Promise.all(
    Array.from({ length: photoCount }, () => ingestQuadrantPhoto(app.context)),
  );
  const ownerId = await insertLocomotive(app.context, { photos });
  await app.launchApp();
  await pressText('BN 2085');
  await pressControl('tab', 'Photos');
  return { ...app, photos, owner: { ownerType: 'loco', ownerId } as const };
}

/** Adds a camera photo and waits for the tile named `expectedTileName`. */
export async function takePhoto({ services }: TestApp, expectedTileName: string) {
  const images = [await createPickedImage()];
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'picked', images });
  await pressButton('Take photo');
  await screen.findByRole('button', { name: expectedTileName });
}

export async function openPhotoEditor() {
  const app = await openLocomotivePhotos(1);
  await pressButton('Photo 1 of 1, cover');
  await pressButton('Edit');
  await screen.findByRole('heading', { name: 'Edit photo' });
  return app;
}

/** Waits for the viewer, returns to the locomotive editor and saves it. */
export async function saveFromViewer() {
  await screen.findByRole('heading', { name: /^Photo \d+ of \d+$/ });
  await pressButton('Back');
  await pressButton('Save');
  await screen.findByText('BN 2085 saved');
}
