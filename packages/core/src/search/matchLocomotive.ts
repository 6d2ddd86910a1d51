import { sql, type SqlBool } from 'kysely';
import { matchSearch } from '../database/readRecords';
import { splitSearchTerms } from '../text/normalization';

const BOX_TERM = 'box';

/** The user's text in `searchText`, without the storage box and shelf. */
const DESCRIPTION = sql`lower(concat_ws(' ', roadName, roadNumber, model, manufacturer, decoder, storageLocation, notes))`;

/**
 * As `matchSearch`, except that the term "box" matches a storage box only together with that box's
 * name, as in "box 12". Otherwise every boxed locomotive would precede the boxcars.
 */
export function matchLocomotiveSearch(search: string) {
  const condition = matchSearch(search, 'searchText');
  const terms = splitSearchTerms(search);
  if (!terms.includes(BOX_TERM)) return condition;
  const boxNames = terms.flatMap((term) => [`${BOX_TERM} ${term}`, `${term} ${BOX_TERM}`]);
  const alternatives = [
    sql`instr(${DESCRIPTION}, ${BOX_TERM}) > 0`,
    ...boxNames.map((boxName) => sql`instr(searchText, ${boxName}) > 0`),
  ];
  return sql<SqlBool>`${condition} and (${sql.join(alternatives, sql` or `)})`;
}
