import { screen, waitFor } from '@testing-library/react-native';
import { listMediaPaths } from '@yardbook/core/files/cleanup';
import { getLocomotiveInput } from '@yardbook/core/locomotives/queries';
import { listPhotoPaths } from '@yardbook/core/photos/photoPaths';
import { createPickedImage } from '../../../../packages/core/__tests__/support/images';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createPhotoDraft, createTestApp, insertLocomotive } from '../support/testApp';
import { openLocomotivePhotos, takePhoto } from './support';

/** Changes the model, adds one photo, and opens a camera that never returns. */
async function openCameraWithUnsavedChanges() {
  const app = await openLocomotivePhotos(0);
  await takePhoto(app, 'Photo 1 of 1, cover');
  await pressControl('tab', 'Basic A');
  await fillField('Model', 'GP40');
  await pressControl('tab', 'Photos');
  app.services.imagePicker.takePhoto.mockReturnValue(new Promise(() => undefined));
  await pressButton('Take photo');
  await waitFor(() => expect(app.services.imagePicker.takePhoto).toHaveBeenCalledTimes(2));
  return app;
}

test('a draft and the new photo survive the app being ended while the camera is open', async () => {
  const { context, services, owner, launchApp } = await openCameraWithUnsavedChanges();
  services.imagePicker.getPendingImages.mockResolvedValue([await createPickedImage()]);

  await launchApp();
  await screen.findByDisplayValue('GP40');
  await pressButton('Save');
  await screen.findByText('BN 2085 saved');

  const { model, photos } = await getLocomotiveInput(context.database, owner.ownerId);
  expect(model).toBe('GP40');
  expect(photos).toHaveLength(2);
  expect((await listMediaPaths(context)).sort()).toEqual(listPhotoPaths(photos).sort());
});

test('the draft is recovered even if the pending photo is lost', async () => {
  const { services, launchApp } = await openCameraWithUnsavedChanges();
  services.imagePicker.getPendingImages.mockRejectedValue(new Error('Camera failed'));

  await launchApp();
  await screen.findByText('Photo not added');
  await pressButton('OK');

  expect(await screen.findByDisplayValue('GP40')).toBeOnTheScreen();
});

test('discarding a recovered draft deletes its files', async () => {
  const { context, launchApp } = await openCameraWithUnsavedChanges();
  await launchApp();
  await screen.findByDisplayValue('GP40');

  await pressButton('Back');
  await pressButton('Discard changes');

  await waitFor(async () => expect(await listMediaPaths(context)).toEqual([]));
});

test('a pick that finished leaves no draft to recover', async () => {
  const app = await openLocomotivePhotos(0);
  await takePhoto(app, 'Photo 1 of 1, cover');

  await app.launchApp();
  await screen.findByText('1 locomotive · 1 available');

  expect(app.services.imagePicker.getPendingImages).not.toHaveBeenCalled();
  expect(screen.getByRole('heading', { name: 'Roster' })).toBeOnTheScreen();
});

test('a launch deletes the files that no record references', async () => {
  const { context, launchApp } = await createTestApp();
  await insertLocomotive(context, { photos: [await createPhotoDraft(context)] });
  const expectedPaths = await listMediaPaths(context);
  await createPhotoDraft(context);

  await launchApp();

  await waitFor(async () => expect(await listMediaPaths(context)).toEqual(expectedPaths));
});
