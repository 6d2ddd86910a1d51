import { ingestPhotos } from '@yardbook/core/photos/intake';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { useCoreContext } from '../../data/coreContext';
import { useShowError } from '../../data/mutations';
import { useRunOperation } from '../../data/OperationProvider';
import { useServices } from '../../services/ServicesContext';
import type { PickedImage } from '../../services/types';

export const INTAKE_ERROR_TITLE = 'Photo not added';

/**
 * Returns a function that stores picked images behind a progress overlay, shows any failure, and
 * deletes the picker's copies.
 */
export function usePhotoIntake() {
  const context = useCoreContext();
  const { imagePicker } = useServices();
  const runOperation = useRunOperation();
  const showError = useShowError();

  return async function ingestImages(images: PickedImage[]): Promise<PhotoDraft[]> {
    const { photos, errors } = await runOperation(
      images.length === 1 ? 'Adding photo' : `Adding ${images.length} photos`,
      (options) => ingestPhotos(context, images, options),
    ).finally(() =>
      Promise.allSettled(images.map((image) => imagePicker.deletePickedImage(image))),
    );
    if (errors.length > 0) {
      const title = `${errors.length} of ${images.length} photos not added`;
      showError(images.length === 1 ? INTAKE_ERROR_TITLE : title, errors[0]);
    }
    return photos;
  };
}
