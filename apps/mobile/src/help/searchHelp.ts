import { normalizeText, splitSearchTerms } from '@yardbook/core/text/normalization';
import type { RouteName } from '../navigation/routes';
import { HELP_PAGES } from './helpPages';
import type { HelpPage } from './types';

function containsTerms(texts: string[], terms: string[]): boolean {
  const normalizedText = normalizeText(texts.join(' '));
  return terms.every((term) => normalizedText.includes(term));
}

/** Lists the pages that contain every word of `search`, those that match by title first. */
export function searchHelp(search: string): (HelpPage & { id: RouteName })[] {
  const terms = splitSearchTerms(search);
  return (Object.keys(HELP_PAGES) as RouteName[])
    .map((id) => ({ id, ...HELP_PAGES[id] }))
    .filter(({ title, summary, sections }) =>
      containsTerms(
        [title, summary, ...sections.flatMap(({ heading, text }) => [heading, text])],
        terms,
      ),
    )
    .sort(
      (first, second) =>
        Number(containsTerms([second.title], terms)) - Number(containsTerms([first.title], terms)),
    );
}
