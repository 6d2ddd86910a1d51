import { sql } from 'kysely';

/** A subquery for `in` that binds one parameter, whatever the length of `ids`. */
export function selectIds(ids: readonly string[]) {
  return sql<string>`(select value from json_each(${JSON.stringify(ids)}))`;
}
