import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { clearPendingDraft, readPendingDraft } from '../components/photos/pendingDraft';
import { INTAKE_ERROR_TITLE, usePhotoIntake } from '../components/photos/usePhotoIntake';
import { useShowError } from '../data/mutations';
import { useSettingsCache } from '../data/settingsCache';
import type { RootRoutes } from '../navigation/routes';
import { useServices } from '../services/ServicesContext';
import { useShowToast } from '../ui/Toast';

/**
 * Returns a function that reopens the editor that was waiting for the camera or the library when
 * the app was ended, with its unsaved values and the photos picked in the meantime.
 */
export function useDraftRecovery(navigation: NavigationContainerRef<RootRoutes>) {
  const { imagePicker } = useServices();
  const settings = useSettingsCache();
  const ingestImages = usePhotoIntake();
  const showError = useShowError();
  const showToast = useShowToast();

  /** Never rejects, so that a lost photo does not also lose the draft. */
  async function ingestPendingImages(): Promise<PhotoDraft[]> {
    try {
      const images = await imagePicker.getPendingImages();
      return images.length === 0 ? [] : await ingestImages(images);
    } catch (error) {
      showError(INTAKE_ERROR_TITLE, error);
      return [];
    }
  }

  return async function recoverDraft(): Promise<void> {
    const pendingDraft = readPendingDraft(settings);
    if (!pendingDraft) return;
    const { routeName, params } = pendingDraft;
    const photos = [...params.draft.photos, ...(await ingestPendingImages())];
    navigation.dispatch(
      StackActions.push(routeName, { ...params, draft: { ...params.draft, photos } }),
    );
    showToast('Your unsaved changes are back');
    await clearPendingDraft(settings);
  };
}
