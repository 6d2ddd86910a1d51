/** Replaces invalid sequences with U+FFFD and drops a leading byte order mark. */
export function createUtf8Decoder() {
  // eslint-disable-next-line no-restricted-globals -- Expo's TextDecoder does support UTF-8.
  return new TextDecoder();
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}
