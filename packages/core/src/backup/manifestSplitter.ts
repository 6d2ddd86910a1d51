// Parsing a large manifest in one call would block the UI and hold every record in memory. This
// module only finds where records start and end; JSON.parse still does all of the parsing.

/** The nesting depth of a record: the manifest, `tables`, one table's array, the record. */
const RECORD_DEPTH = 4;
const PAGE_SIZE = 500;

export interface SplitManifest {
  /** The manifest's JSON, with each record replaced by the index of the page that holds it. */
  outline: string;
  /** JSON arrays of consecutive records. A page never spans two tables. */
  pages: string[];
}

/** Accepts the manifest's text in chunks that may end anywhere. */
export function createManifestSplitter() {
  const pages: string[] = [];
  let pageRecords: string[] = [];
  let outline = '';
  /** The start of a record that continues in the next chunk. */
  let partialRecord = '';
  let depth = 0;
  let isInString = false;
  let isFirstCharacterEscaped = false;

  function endPage(): void {
    if (pageRecords.length > 0) pages.push(`[${pageRecords.join(',')}]`);
    pageRecords = [];
  }

  /** Returns the text that replaces the record in the outline. */
  function endRecord(lastPart: string): string {
    const placeholder = ` ${pages.length} `;
    pageRecords.push(partialRecord + lastPart);
    partialRecord = '';
    if (pageRecords.length === PAGE_SIZE) endPage();
    return placeholder;
  }

  function appendText(text: string): void {
    if (text === '') return;
    const outlineParts: string[] = [];
    const delimiters = /["\\[\]{}]/g;
    delimiters.lastIndex = isFirstCharacterEscaped ? 1 : 0;
    isFirstCharacterEscaped = false;
    let segmentStart = 0;

    while (delimiters.test(text)) {
      const index = delimiters.lastIndex - 1;
      const character = text[index];
      if (character === '"') {
        isInString = !isInString;
      } else if (character === '\\') {
        delimiters.lastIndex++;
        isFirstCharacterEscaped = index === text.length - 1;
      } else if (isInString) {
        continue;
      } else if (character === '{' || character === '[') {
        depth++;
        if (depth === RECORD_DEPTH) {
          outlineParts.push(text.slice(segmentStart, index));
          segmentStart = index;
        }
      } else {
        if (depth === RECORD_DEPTH) {
          outlineParts.push(endRecord(text.slice(segmentStart, index + 1)));
          segmentStart = index + 1;
        }
        if (depth === RECORD_DEPTH - 1) endPage();
        depth--;
      }
    }

    if (depth >= RECORD_DEPTH) partialRecord += text.slice(segmentStart);
    else outlineParts.push(text.slice(segmentStart));
    outline += outlineParts.join('');
  }

  return { appendText, finish: (): SplitManifest => ({ outline, pages }) };
}
