import type { PageRange } from '../database/readRecords';
import type { Database } from '../database/tables';
import { splitSearchTerms } from '../text/normalization';
import { SEARCH_GROUPS, type SearchMatch } from './groups';

export type SearchGroupName = keyof typeof SEARCH_GROUPS;

const GROUP_NAMES = Object.keys(SEARCH_GROUPS) as SearchGroupName[];
const PREVIEW_PAGE = { offset: 0, limit: 3 };

export interface SearchGroupPreview {
  groupName: SearchGroupName;
  matchCount: number;
  firstMatches: SearchMatch[];
}

/** Returns the first matches of each group that has any. A blank search matches nothing. */
export async function searchAllGroups(
  database: Database,
  search: string,
): Promise<SearchGroupPreview[]> {
  if (splitSearchTerms(search).length === 0) return [];
  const previews: SearchGroupPreview[] = [];
  for (const groupName of GROUP_NAMES) {
    const group = SEARCH_GROUPS[groupName];
    const firstMatches = await group.listMatches(database, search, PREVIEW_PAGE);
    if (firstMatches.length === 0) continue;
    // A partial page has already scanned the whole table.
    const matchCount =
      firstMatches.length < PREVIEW_PAGE.limit
        ? firstMatches.length
        : await group.countMatches(database, search);
    previews.push({ groupName, matchCount, firstMatches });
  }
  return previews;
}

export function listGroupMatches(
  database: Database,
  groupName: SearchGroupName,
  search: string,
  page: PageRange,
): Promise<SearchMatch[]> {
  return SEARCH_GROUPS[groupName].listMatches(database, search, page);
}
