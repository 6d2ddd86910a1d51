import { useRoute } from '@react-navigation/native';
import { deleteUnsavedPhotoFiles } from '@yardbook/core/photos/draftPhotos';
import { listPhotoPaths } from '@yardbook/core/photos/photoPaths';
import type { PhotoDraft } from '@yardbook/core/photos/schema';
import { useEffect, useState } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useCoreContext } from '../../data/coreContext';
import { useSettingsCache } from '../../data/settingsCache';
import { readPendingDraft } from './pendingDraft';

export interface PhotoValues {
  photos: PhotoDraft[];
}

type PhotoForm = UseFormReturn<PhotoValues>;

/** Route params must be serializable, so the photo screens find their form by its route key. */
const formsByRouteKey = new Map<string, PhotoForm>();

/**
 * Call it in the editor that owns the form of a PhotoField. It lets the photo screens edit the
 * form, and when the editor closes it deletes the files of every photo that was not saved.
 */
export function useEditorPhotos<Values extends PhotoValues>(editorForm: UseFormReturn<Values>) {
  // UseFormReturn is invariant in its values, although only `photos` is read and written.
  const form = editorForm as unknown as PhotoForm;
  const context = useCoreContext();
  const settings = useSettingsCache();
  const routeKey = useRoute().key;

  useEffect(() => {
    const seenPaths = new Set<string>();
    function recordPaths() {
      for (const path of listPhotoPaths(form.getValues('photos'))) seenPaths.add(path);
    }
    recordPaths();
    const unsubscribe = form.subscribe({ formState: { values: true }, callback: recordPaths });
    formsByRouteKey.set(routeKey, form);

    return () => {
      unsubscribe();
      formsByRouteKey.delete(routeKey);
      // Android unmounts the app when it destroys the activity; the pending draft needs its files.
      if (readPendingDraft(settings)) return;
      // After a failure, the next launch deletes the files.
      deleteUnsavedPhotoFiles(context, [...seenPaths]).catch(console.warn);
    };
  }, [context, form, routeKey, settings]);
}

export function useFormPhotos({ control, getValues, setValue }: PhotoForm) {
  return {
    photos: useWatch({ control, name: 'photos' }),
    updatePhotos: (update: (photos: PhotoDraft[]) => PhotoDraft[]) =>
      setValue('photos', update(getValues('photos')), { shouldDirty: true }),
  };
}

/** The photos of the editor that is open below the current screen, at the route `editorKey`. */
export function useParentEditorPhotos(editorKey: string) {
  const [form] = useState(() => formsByRouteKey.get(editorKey));
  if (!form) throw new Error(`The route with key ${editorKey} does not call useEditorPhotos`);
  return useFormPhotos(form);
}
