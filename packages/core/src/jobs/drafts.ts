import type { CoreContext } from '../context';
import { listUnavailableLocomotives } from './assignments';
import type { JobInput } from './schema';

/** Starting values for a copy, without the locomotives that cannot be newly assigned. */
export async function createDuplicateJobDraft(
  { database, createId }: CoreContext,
  source: JobInput,
) {
  const omittedLocomotives = await listUnavailableLocomotives(database, source.locomotiveIds);
  const omittedIds = new Set(omittedLocomotives.map((locomotive) => locomotive.id));
  const draft: JobInput = {
    ...source,
    name: `${source.name} (copy)`,
    locomotiveIds: source.locomotiveIds.filter((id) => !omittedIds.has(id)),
    steps: source.steps.map(({ text }) => ({ id: createId(), text })),
  };
  return { draft, omittedLocomotives };
}
