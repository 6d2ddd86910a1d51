import { runAsync } from '@yardbook/core/promises';
import { File } from 'expo-file-system';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
} from 'expo-image-picker';
import type { ImagePicker, ImagePickResult, PickedImage } from '../services/types';
import { hasErrorCode } from './nativeErrors';

// Quality 1 skips the picker's own full-size decode. Photo intake re-encodes every image.
const PICKER_OPTIONS: ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function listPickedImages({ assets }: ImagePickerResult): PickedImage[] {
  return (assets ?? []).map(({ uri, fileSize }) => ({ uri, byteCount: fileSize ?? null }));
}

function convertResult(result: ImagePickerResult): ImagePickResult {
  return result.canceled
    ? { status: 'cancelled' }
    : { status: 'picked', images: listPickedImages(result) };
}

export const imagePicker: ImagePicker = {
  async takePhoto() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    try {
      return convertResult(await launchCameraAsync(PICKER_OPTIONS));
    } catch (error) {
      // Android 7 to 9 also prompts for storage access while launching the camera.
      if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) return { status: 'denied' };
      throw error;
    }
  },

  // The system photo picker needs no permission.
  async pickPhotos() {
    return convertResult(
      await launchImageLibraryAsync({
        ...PICKER_OPTIONS,
        allowsMultipleSelection: true,
        orderedSelection: true,
      }),
    );
  },

  async getPendingImages() {
    const result = await getPendingResultAsync();
    if (result === null) return [];
    if ('code' in result)
      throw new Error(`Pending image pick failed with ${result.code}: ${result.message}`);
    return listPickedImages(result);
  },

  // Every URI is a full-size copy in the cache, with location metadata, that the picker never deletes.
  deletePickedImage: ({ uri }) => runAsync(() => new File(uri).delete()),
};
