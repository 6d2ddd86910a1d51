/**
 * Decodes UTF-8, Windows-1252, or UTF-16 with a byte order mark. isutf8 detects, and the WHATWG
 * decode algorithm gives a byte order mark precedence. The statistical detectors are unsuitable:
 * chardet misreads short files, and jschardet needs a TextDecoder that Expo does not provide.
 */
export async function decodeText(bytes: Uint8Array): Promise<string> {
  const [{ legacyHookDecode }, { default: isUtf8 }] = await Promise.all([
    import('@exodus/bytes/encoding-lite.js'),
    import('isutf8'),
  ]);
  return legacyHookDecode(bytes, isUtf8(bytes) ? 'utf-8' : 'windows-1252');
}
