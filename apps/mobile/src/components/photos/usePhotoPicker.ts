import { useRoute } from '@react-navigation/native';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { useRef } from 'react';
import { useFormContext } from 'react-hook-form';
import { useShowError } from '../../data/mutations';
import { useSettingsCache } from '../../data/settingsCache';
import { useServices } from '../../services/ServicesContext';
import { useShowDialog } from '../../ui/ConfirmDialog';
import { clearPendingDraft, writePendingDraft } from './pendingDraft';
import { INTAKE_ERROR_TITLE, usePhotoIntake } from './usePhotoIntake';

type PhotoSource = 'camera' | 'library';

const DENIED_NOTICES = {
  camera: {
    title: 'Camera access is off',
    message: 'To take photos, allow Yardbook to use the camera in your phone’s Settings.',
  },
  library: {
    title: 'Photo access is off',
    message: 'To choose photos, allow Yardbook to use your photos in your phone’s Settings.',
  },
};

/** Returns a function that opens the camera or the library on behalf of the enclosing form. */
export function usePhotoPicker(onPhotosAdded: (photos: PhotoDraft[]) => void) {
  const { imagePicker, links } = useServices();
  const settings = useSettingsCache();
  const route = useRoute();
  const { getValues } = useFormContext();
  const showDialog = useShowDialog();
  const showError = useShowError();
  const ingestImages = usePhotoIntake();
  const isPicking = useRef(false);

  function openSystemSettings() {
    links.openSystemSettings().catch((error: unknown) => showError('Settings didn’t open', error));
  }

  return async function pickPhotos(source: PhotoSource): Promise<void> {
    if (isPicking.current) return;
    isPicking.current = true;
    try {
      await writePendingDraft(settings, route, getValues());
      const result = await (source === 'camera'
        ? imagePicker.takePhoto()
        : imagePicker.pickPhotos());
      if (result.status === 'picked') onPhotosAdded(await ingestImages(result.images));
      if (result.status === 'denied') {
        showDialog({
          ...DENIED_NOTICES[source],
          confirm: { label: 'Open Settings', onPress: openSystemSettings },
          cancelLabel: 'Not now',
        });
      }
    } catch (error) {
      showError(INTAKE_ERROR_TITLE, error);
    } finally {
      isPicking.current = false;
      await clearPendingDraft(settings);
    }
  };
}
