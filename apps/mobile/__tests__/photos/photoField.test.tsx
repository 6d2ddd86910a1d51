import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listMediaPaths } from '@yardbook/core/files/cleanup';
import { listPhotos } from '@yardbook/core/photos/ownedPhotos';
import {
  createPickedFile,
  createPickedImage,
} from '../../../../packages/core/__tests__/support/images';
import { fillField, pressButton, pressControl } from '../support/actions';
import { createTestApp } from '../support/testApp';
import { openLocomotivePhotos, takePhoto } from './support';

test('saves several library photos in the order picked', async () => {
  const { context, services, owner } = await openLocomotivePhotos(0);
  const images = [await createPickedImage(400, 300), await createPickedImage(300, 400)];
  services.imagePicker.pickPhotos.mockResolvedValue({ status: 'picked', images });

  await pressButton('Choose photos');
  await screen.findByRole('button', { name: 'Photo 2 of 2' });
  await pressButton('Save');
  await screen.findByText('BN 2085 saved');

  const photos = await listPhotos(context.database, owner);
  const decodedImages = await Promise.all(
    photos.map(({ fileUri }) => context.images.decodeImage(context.files.resolveUri(fileUri), 400)),
  );
  expect(decodedImages.map(({ width }) => width)).toEqual([400, 300]);
});

test('discarding from another tab deletes only the unsaved photo files', async () => {
  const app = await openLocomotivePhotos(1);
  const savedPaths = await listMediaPaths(app.context);
  await takePhoto(app, 'Photo 2 of 2');

  await pressControl('tab', 'Basic A');
  await pressButton('Back');
  await pressButton('Discard changes');

  await waitFor(async () => expect(await listMediaPaths(app.context)).toEqual(savedPaths));
});

test('discarding after "Save and add another" keeps the saved photo', async () => {
  const app = await createTestApp();
  await app.launchApp();
  await pressButton('Add locomotive');
  await fillField('Road number', '2085');
  await fillField('Model', 'GP38-2');
  await pressControl('tab', 'Photos');
  await takePhoto(app, 'Photo 1 of 1, cover');
  await pressButton('Save and add another');
  await screen.findByText('2085 saved');
  const savedPaths = await listMediaPaths(app.context);
  await pressControl('tab', 'Photos');
  await takePhoto(app, 'Photo 1 of 1, cover');

  await pressButton('Back');
  await pressButton('Discard changes');

  await waitFor(async () => expect(await listMediaPaths(app.context)).toEqual(savedPaths));
  expect(savedPaths).toHaveLength(2);
});

test('denied camera access offers to open Settings', async () => {
  const { services } = await openLocomotivePhotos(0);
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'denied' });

  await pressButton('Take photo');
  await screen.findByText('Camera access is off');
  await pressButton('Open Settings');

  expect(services.links.openSystemSettings).toHaveBeenCalledTimes(1);
});

test('a cancelled pick leaves the editor without changes', async () => {
  const { services } = await openLocomotivePhotos(0);

  await pressButton('Choose photos');
  await waitFor(() => expect(services.imagePicker.pickPhotos).toHaveBeenCalled());
  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Roster' })).toBeOnTheScreen();
});

test('adds the readable photos of a pick and reports the others', async () => {
  const { services } = await openLocomotivePhotos(0);
  const images = [await createPickedFile(Buffer.from('text')), await createPickedImage()];
  services.imagePicker.pickPhotos.mockResolvedValue({ status: 'picked', images });

  await pressButton('Choose photos');
  await screen.findByText('1 of 2 photos not added');
  await pressButton('OK');

  expect(await screen.findByRole('button', { name: 'Photo 1 of 1, cover' })).toBeOnTheScreen();
});

test('deletes the picker’s copy of every image, readable or not', async () => {
  const { services } = await openLocomotivePhotos(0);
  const images = [await createPickedFile(Buffer.from('text')), await createPickedImage()];
  services.imagePicker.pickPhotos.mockResolvedValue({ status: 'picked', images });

  await pressButton('Choose photos');
  await screen.findByText('1 of 2 photos not added');

  expect(services.imagePicker.deletePickedImage.mock.calls.flat()).toEqual(images);
});

test('names the limit when a photo is too large', async () => {
  const { services } = await openLocomotivePhotos(0);
  const images = [{ ...(await createPickedImage()), byteCount: 150_000_001 }];
  services.imagePicker.pickPhotos.mockResolvedValue({ status: 'picked', images });

  await pressButton('Choose photos');

  expect(await screen.findByText('This file is too large. The limit is 150 MB.')).toBeOnTheScreen();
});

test('a full disk is reported and keeps the input and the other photos', async () => {
  const { context, services } = await openLocomotivePhotos(1);
  await pressControl('tab', 'Basic A');
  await fillField('Model', 'GP40');
  await pressControl('tab', 'Photos');
  const images = [await createPickedImage()];
  services.imagePicker.takePhoto.mockResolvedValue({ status: 'picked', images });
  jest.spyOn(context.files, 'writeBytes').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Take photo');
  await screen.findByText(/This phone is out of storage/);
  await pressButton('OK');

  expect(screen.getByRole('button', { name: 'Photo 1 of 1, cover' })).toBeOnTheScreen();
  await pressControl('tab', 'Basic A');
  expect(screen.getByLabelText('Model')).toHaveDisplayValue('GP40');
});

test('reorders through an accessibility action', async () => {
  const { context, owner, photos } = await openLocomotivePhotos(2);

  fireEvent(screen.getByRole('button', { name: 'Photo 2 of 2' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'Move earlier' },
  });
  await pressButton('Save');
  await screen.findByText('BN 2085 saved');

  expect(await listPhotos(context.database, owner)).toEqual([photos[1], photos[0]]);
});
