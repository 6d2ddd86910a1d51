import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { LocomotiveInput } from '../locomotives/schema';

/** A UUID has 36 characters; the key number supplies the last two. */
const ID_PREFIX_LENGTH = 34;

/**
 * Inserts the 28 keys of each locomotive, which SQLite expands from one JSON parameter. That binds
 * 3 parameters and generates 1 UUID per locomotive, where `insertRecords` needs 140 and 28.
 */
export async function insertFunctionKeys(
  database: Database,
  locomotives: readonly { id: string; functionKeys: LocomotiveInput['functionKeys'] }[],
  createId: () => string,
): Promise<void> {
  const rows = locomotives.map(({ id, functionKeys }) => {
    const keysJson = JSON.stringify(functionKeys.map(({ label, latching }) => [label, latching]));
    return sql`(${id}, ${createId().slice(0, ID_PREFIX_LENGTH)}, ${keysJson})`;
  });
  await sql`
    INSERT INTO FunctionKey (id, locomotiveId, "key", label, latching)
    WITH owner (locomotiveId, idPrefix, keysJson) AS (VALUES ${sql.join(rows)})
    SELECT printf('%s%02d', idPrefix, element.key + 1), locomotiveId, element.key + 1,
      element.value ->> 0, element.value ->> 1
    FROM owner, json_each(keysJson) AS element`.execute(database);
}
