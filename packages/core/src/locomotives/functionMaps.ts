import { selectIds } from '../database/selectIds';
import type { Database } from '../database/tables';
import type { LocomotiveInput } from './schema';

export type FunctionMap = Pick<LocomotiveInput, 'f0Label' | 'f0Latching' | 'functionKeys'>;

export interface LabeledKey {
  key: number;
  label: string;
  latching: boolean;
}

/** Lists F0 to F28, without the keys that have no label. */
export function listLabeledKeys({ f0Label, f0Latching, functionKeys }: FunctionMap): LabeledKey[] {
  return [{ label: f0Label, latching: f0Latching }, ...functionKeys]
    .map(({ label, latching }, key) => ({ key, label, latching }))
    .filter(({ label }) => label.trim() !== '');
}

/** As `listLabeledKeys`, for stored locomotives. Unknown ids are absent from the result. */
export async function getLabeledKeysByLocomotive(
  database: Database,
  locomotiveIds: readonly string[],
): Promise<Map<string, LabeledKey[]>> {
  const ids = selectIds(locomotiveIds);
  const locomotives = await database
    .selectFrom('Locomotive')
    .select(['id', 'f0Label', 'f0Latching'])
    .where('id', 'in', ids)
    .execute();
  const functionKeys = await database
    .selectFrom('FunctionKey')
    .select(['locomotiveId', 'key', 'label', 'latching'])
    .where('locomotiveId', 'in', ids)
    .where('label', '<>', '')
    .orderBy('locomotiveId')
    .orderBy('key')
    .execute();

  const keysById = new Map(
    locomotives.map((locomotive) => [
      locomotive.id,
      listLabeledKeys({ ...locomotive, functionKeys: [] }),
    ]),
  );
  for (const { locomotiveId, key, label, latching } of functionKeys)
    keysById.get(locomotiveId)?.push({ key, label, latching });
  return keysById;
}

/** Lists the locomotives that have a function map to copy. */
export function listFunctionMapSources(database: Database) {
  return database
    .selectFrom('Locomotive')
    .select(['id', 'roadName', 'roadNumber', 'model', 'decoder'])
    .where((builder) =>
      builder.or([
        builder('f0Label', '<>', ''),
        builder.exists(
          builder
            .selectFrom('FunctionKey')
            .select('key')
            .whereRef('locomotiveId', '=', 'Locomotive.id')
            .where('label', '<>', ''),
        ),
      ]),
    )
    .orderBy('sortKey')
    .execute();
}
