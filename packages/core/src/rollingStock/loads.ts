import { sql } from 'kysely';
import type { Database } from '../database/tables';
import { createNameKey } from '../text/normalization';

const MAX_USED_LOAD_COUNT = 200;

export function includesLoad(loads: readonly string[], load: string): boolean {
  return loads.some((listedLoad) => createNameKey(listedLoad) === createNameKey(load));
}

/** Appends each comma-separated load in `text` that `loads` lacks, ignoring letter case. */
export function appendLoads(loads: readonly string[], text: string): string[] {
  const allLoads = [...loads];
  for (const load of text.split(',').map((part) => part.trim())) {
    if (load !== '' && !includesLoad(allLoads, load)) allLoads.push(load);
  }
  return allLoads;
}

/** Lists the loads of stored cars, most frequent first. */
export async function listUsedLoads(database: Database): Promise<string[]> {
  const { rows } = await sql<{ value: string }>`
    select value from RollingStock, json_each(RollingStock.loads)
    group by value order by count(*) desc, value limit ${MAX_USED_LOAD_COUNT}
  `.execute(database);
  return rows.map((row) => row.value);
}
