import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listMediaPaths } from '@yardbook/core/files/cleanup';
import { listPhotos } from '@yardbook/core/photos/ownedPhotos';
import { pressButton, pressControl, pressMenuAction } from '../support/actions';
import { pauseNextWrite } from '../support/pauseNextWrite';
import { openLocomotivePhotos, openPhotoEditor, saveFromViewer } from './support';

describe('the viewer', () => {
  test('makes the shown photo the cover', async () => {
    const { context, owner, photos } = await openLocomotivePhotos(3);
    await pressButton('Photo 2 of 3');
    await pressControl('radio', 'Show photo 3');

    await pressButton('Make cover');
    await saveFromViewer();

    expect(await listPhotos(context.database, owner)).toEqual([photos[2], photos[0], photos[1]]);
  });

  test('deletes the files of a deleted photo only when the record is saved', async () => {
    const { context } = await openLocomotivePhotos(1);
    await pressButton('Photo 1 of 1, cover');

    await pressMenuAction('Delete');
    await screen.findByText('Delete this photo?');
    await pressButton('Delete');
    await screen.findByText(/^No photos yet/);
    expect(await listMediaPaths(context)).toHaveLength(2);

    await pressButton('Save');
    await screen.findByText('BN 2085 saved');
    expect(await listMediaPaths(context)).toEqual([]);
  });

  test('labels a photo whose file does not load', async () => {
    await openLocomotivePhotos(1);
    await pressButton('Photo 1 of 1, cover');

    fireEvent(await screen.findByLabelText('Photo 1'), 'error', { nativeEvent: { error: '' } });

    expect(screen.getByRole('heading', { name: 'Photo is missing' })).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('saves the angle of the slider', async () => {
    const { context, owner } = await openPhotoEditor();

    fireEvent(screen.getByLabelText('Straighten'), 'valueChange', 30);
    await screen.findByText('−2.5°');
    await pressButton('Save');
    await saveFromViewer();

    expect(await listPhotos(context.database, owner)).toMatchObject([{ straightenDeg: -2.5 }]);
  });

  test('Cancel changes nothing', async () => {
    const { context, owner, photos } = await openPhotoEditor();
    await pressButton('Rotate left');

    await pressButton('Cancel');
    await saveFromViewer();

    expect(await listPhotos(context.database, owner)).toEqual(photos);
    expect(await listMediaPaths(context)).toHaveLength(2);
  });

  test('Reset restores the original after a saved edit', async () => {
    const { context, owner, photos } = await openPhotoEditor();
    await pressButton('Rotate left');
    await pressButton('Save');
    await pressButton('Edit');

    await pressButton('Reset');
    await pressButton('Save');
    await saveFromViewer();

    expect(await listPhotos(context.database, owner)).toMatchObject([
      { fileUri: photos[0]?.fileUri, rotation: 0, originalFileUri: null },
    ]);
  });

  test('discarding the record deletes the edited files and keeps the saved ones', async () => {
    const { context } = await openPhotoEditor();
    const expectedPaths = await listMediaPaths(context);
    await pressButton('Rotate left');
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Photo 1 of 1' });

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Discard changes');

    await waitFor(async () => expect(await listMediaPaths(context)).toEqual(expectedPaths));
  });

  test('stays open until Save has written its files', async () => {
    const { context } = await openPhotoEditor();
    await pressButton('Rotate left');
    const pausedWrite = pauseNextWrite(context.files, 'writeBytes');
    await pressButton('Save');
    const { resumeWrite } = await pausedWrite;

    await pressButton('Back');

    expect(screen.queryByText('Discard your changes?')).toBeNull();
    expect(screen.getByRole('heading', { name: 'Edit photo' })).toBeOnTheScreen();
    await resumeWrite();
    await screen.findByRole('heading', { name: 'Photo 1 of 1' });
  });

  test('a full disk keeps the edit on screen for another try', async () => {
    const { context, owner } = await openPhotoEditor();
    jest.spyOn(context.files, 'writeBytes').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Rotate left');

    await pressButton('Save');
    await screen.findByText(/This phone is out of storage/);
    await pressButton('OK');
    await pressButton('Save');
    await saveFromViewer();

    expect(await listPhotos(context.database, owner)).toMatchObject([{ rotation: 270 }]);
  });
});
