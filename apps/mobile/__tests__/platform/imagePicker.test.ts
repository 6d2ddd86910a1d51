import { Paths } from 'expo-file-system';
import * as ExpoImagePicker from 'expo-image-picker';
import { imagePicker } from '../../src/platform/imagePicker';
import { createFile, createNativeError } from './nativeFixtures';

jest.mock('expo-image-picker');

const nativePicker = jest.mocked(ExpoImagePicker);

const CANCELLED_RESULT = { canceled: true, assets: null } as const;
const PICKED_RESULT: ExpoImagePicker.ImagePickerResult = {
  canceled: false,
  assets: [
    { uri: 'file:///cache/a.heic', width: 4, height: 3, fileSize: 2048 },
    { uri: 'file:///cache/b.jpeg', width: 4, height: 3 },
  ],
};
const EXPECTED_IMAGES = [
  { uri: 'file:///cache/a.heic', byteCount: 2048 },
  { uri: 'file:///cache/b.jpeg', byteCount: null },
];

function stubCameraPermission(granted: boolean) {
  const { GRANTED, DENIED } = ExpoImagePicker.PermissionStatus;
  nativePicker.requestCameraPermissionsAsync.mockResolvedValue({
    granted,
    status: granted ? GRANTED : DENIED,
    canAskAgain: granted,
    expires: 'never',
  });
}

beforeEach(() => jest.resetAllMocks());

describe('takePhoto', () => {
  test('returns the captured image', async () => {
    stubCameraPermission(true);
    nativePicker.launchCameraAsync.mockResolvedValue(PICKED_RESULT);

    expect(await imagePicker.takePhoto()).toEqual({ status: 'picked', images: EXPECTED_IMAGES });
  });

  test('reports denial without launching the camera', async () => {
    stubCameraPermission(false);

    expect(await imagePicker.takePhoto()).toEqual({ status: 'denied' });
    expect(nativePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports denial of the storage prompt of Android 7 to 9', async () => {
    stubCameraPermission(true);
    nativePicker.launchCameraAsync.mockRejectedValue(
      createNativeError('ERR_USER_REJECTED_PERMISSIONS'),
    );

    expect(await imagePicker.takePhoto()).toEqual({ status: 'denied' });
  });

  test('reports cancellation', async () => {
    stubCameraPermission(true);
    nativePicker.launchCameraAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await imagePicker.takePhoto()).toEqual({ status: 'cancelled' });
  });

  test('rejects when no camera app exists', async () => {
    const error = createNativeError('ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT');
    stubCameraPermission(true);
    nativePicker.launchCameraAsync.mockRejectedValue(error);

    await expect(imagePicker.takePhoto()).rejects.toBe(error);
  });
});

describe('pickPhotos', () => {
  test('returns several images in selection order', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue(PICKED_RESULT);

    expect(await imagePicker.pickPhotos()).toEqual({ status: 'picked', images: EXPECTED_IMAGES });
    expect(nativePicker.launchImageLibraryAsync).toHaveBeenCalledWith(
      expect.objectContaining({ allowsMultipleSelection: true, orderedSelection: true }),
    );
  });

  test('reports cancellation', async () => {
    nativePicker.launchImageLibraryAsync.mockResolvedValue(CANCELLED_RESULT);

    expect(await imagePicker.pickPhotos()).toEqual({ status: 'cancelled' });
  });
});

describe('getPendingImages', () => {
  test('returns the images of an interrupted pick', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue(PICKED_RESULT);

    expect(await imagePicker.getPendingImages()).toEqual(EXPECTED_IMAGES);
  });

  test.each([null, CANCELLED_RESULT])('returns no images for %j', async (result) => {
    nativePicker.getPendingResultAsync.mockResolvedValue(result);

    expect(await imagePicker.getPendingImages()).toEqual([]);
  });

  test('rejects when the interrupted pick failed', async () => {
    nativePicker.getPendingResultAsync.mockResolvedValue({ code: 'ERR_WRITE', message: 'ENOSPC' });

    await expect(imagePicker.getPendingImages()).rejects.toThrow('ERR_WRITE: ENOSPC');
  });
});

test('deletePickedImage deletes the cached copy', async () => {
  const cachedFile = createFile(Paths.cache, 'ImagePicker/a.jpeg', [1]);

  await imagePicker.deletePickedImage({ uri: cachedFile.uri, byteCount: 1 });

  expect(cachedFile.exists).toBe(false);
});
