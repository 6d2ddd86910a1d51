import type { ArchiveEntry } from '../archive/zipFormat';
import { groupByKey } from '../arrays';
import { createNameKey } from '../text/normalization';
import { splitList } from './values/lists';

const IMAGE_EXTENSION = /\.(jpe?g|png|heic|heif|webp|gif|bmp|tiff?|avif)$/i;
const EXTENSION_IN_LIST =
  /\.(jpe?g|png|heic|heif|webp|gif|bmp|tiff?|avif)(?:\?[^\s;,|]*)?(?=[\s;,|]|$)/gi;

function splitPath(path: string): string[] {
  return createNameKey(path)
    .split(/[/\\:]/)
    .filter(Boolean);
}

/** Returns the path that a URL names. Text with invalid percent-encoding is returned unchanged. */
function decodeUrl(url: string): string {
  try {
    return decodeURIComponent(url.replace(/\?.*/, ''));
  } catch {
    return url;
  }
}

function countSharedSegments(firstPath: string[], secondPath: string[]): number {
  let count = 0;
  while (count < firstPath.length && firstPath.at(-count - 1) === secondPath.at(-count - 1))
    count += 1;
  return count;
}

export type PhotoIndex = ReturnType<typeof createPhotoIndex>;

/** Finds an archive's images by name, whatever their directory, letter case or extension. */
export function createPhotoIndex(entries: readonly ArchiveEntry[]) {
  const getBaseName = (path: string) => splitPath(path).at(-1) ?? '';
  const imageEntries = entries.filter(({ name }) => IMAGE_EXTENSION.test(name));
  const entriesByName = groupByKey(entries, ({ name }) => getBaseName(name));
  const entriesByStem = groupByKey(imageEntries, ({ name }) =>
    getBaseName(name).replace(IMAGE_EXTENSION, ''),
  );

  function findEntriesByPath(photoName: string): ArchiveEntry[] {
    const baseName = getBaseName(photoName);
    const candidates = entriesByName.get(baseName) ?? entriesByStem.get(baseName) ?? [];
    if (candidates.length < 2) return candidates;
    const exactEntry = candidates.find(({ name }) => name === photoName);
    if (exactEntry) return [exactEntry];
    const path = splitPath(photoName);
    const byDepth = groupByKey(candidates, ({ name }) =>
      countSharedSegments(path, splitPath(name)),
    );
    return byDepth.get(Math.max(...byDepth.keys())) ?? [];
  }

  /** Returns more than one entry when `photoName`, a path or a URL, is ambiguous. */
  function findEntries(photoName: string): ArchiveEntry[] {
    const literalMatches = findEntriesByPath(photoName);
    return literalMatches.length > 0 ? literalMatches : findEntriesByPath(decodeUrl(photoName));
  }

  /** A cell can hold one name that contains a comma, or several names separated by spaces. */
  function splitPhotoNames(text: string): string[] {
    if (text === '') return [];
    const extensionCount = text.match(EXTENSION_IN_LIST)?.length ?? 0;
    if (extensionCount <= 1 && findEntries(text).length > 0 && !text.includes(';')) return [text];
    const names = splitList(text).flatMap((name) =>
      name.replace(EXTENSION_IN_LIST, '$&\n').split('\n'),
    );
    return Array.from(new Set(names.map((name) => name.trim()).filter(Boolean)));
  }

  return { imageEntries, findEntries, splitPhotoNames };
}
