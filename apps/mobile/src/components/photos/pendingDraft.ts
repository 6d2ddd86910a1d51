import { photoDraftSchema } from '@yardbook/core/photos/schema';
import { z } from 'zod';
import { parseSetting, type SettingsCache } from '../../data/settingsCache';

// Android can end the app while the camera or the photo library is open. The editor's values are
// stored for that time, and the next launch reopens the editor with them.

const PENDING_DRAFT_KEY = 'pendingDraft';

const pendingDraftSchema = z.object({
  routeName: z.enum(['LocomotiveEditor', 'CarEditor', 'ItemEditor']),
  // Omits the other parameters, which refer to screens that the next launch does not reopen.
  params: z.object({
    id: z.string().optional(),
    // The other values are unfinished input, which the editor validates on Save.
    draft: z.looseObject({ photos: z.array(photoDraftSchema) }),
  }),
});

type PendingDraft = z.infer<typeof pendingDraftSchema>;

export function readPendingDraft(settings: SettingsCache): PendingDraft | undefined {
  return parseSetting(settings.getText(PENDING_DRAFT_KEY), pendingDraftSchema);
}

export function writePendingDraft(
  settings: SettingsCache,
  route: { name: string; params?: object },
  draft: object,
): Promise<void> {
  return settings.writeValue(PENDING_DRAFT_KEY, {
    routeName: route.name,
    params: { ...route.params, draft },
  });
}

/** Never rejects: if the write fails, the next launch offers a draft that the user can discard. */
export function clearPendingDraft(settings: SettingsCache): Promise<void> {
  return settings.writeValue(PENDING_DRAFT_KEY, null).catch(console.warn);
}
