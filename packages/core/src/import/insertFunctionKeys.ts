import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { LocomotiveInput } from '../locomotives/schema';

type FunctionKeys = LocomotiveInput['functionKeys'];

/** Bit 0 is F1. */
function createLatchingMask(functionKeys: FunctionKeys): number {
  return functionKeys.reduce((mask, { latching }, index) => mask | (Number(latching) << index), 0);
}

/**
 * Inserts the 28 keys of each locomotive, which SQLite expands from one JSON parameter. Each `id`
 * must come from `createIdSequence`: the ids of its keys replace the final 00 with 10 to 37.
 */
export async function insertFunctionKeys(
  database: Database,
  locomotives: readonly { id: string; functionKeys: FunctionKeys }[],
): Promise<void> {
  const rows = locomotives.map(({ id, functionKeys }) => [
    id,
    createLatchingMask(functionKeys),
    functionKeys.map(({ label }) => label),
  ]);
  await sql`
    INSERT INTO FunctionKey (id, locomotiveId, "key", label, latching)
    WITH owner AS MATERIALIZED (
      SELECT value ->> 0 AS locomotiveId, substr(value ->> 0, 1, 34) AS idPrefix,
        value ->> 1 AS latchingMask, value -> 2 AS labels
      FROM json_each(${JSON.stringify(rows)})
    )
    SELECT idPrefix || (label.key + 10), locomotiveId, label.key + 1, label.value,
      (latchingMask >> label.key) & 1
    FROM owner, json_each(labels) AS label`.execute(database);
}
