const WEB_SCHEME = /^https?:\/\//i;
/** A scheme, a host name or IPv6 address, an optional port, then an optional path, query or hash. */
const WEB_URL =
  /^https?:\/\/([\p{L}\p{N}_-]+(\.[\p{L}\p{N}_-]+)*|\[[\da-f:]+\])(:\d{1,5})?([/?#].*)?$/iu;
/** The dot distinguishes `example.com:8080` from a scheme, as in `tel:5551234`. */
const DOTTED_HOST = /^[^:/?#]+\./;

/** Returns an http or https URL, completing a bare host to https, or null for any other text. */
export function parseWebUrl(text: string): string | null {
  const trimmedText = text.trim();
  if (!WEB_SCHEME.test(trimmedText) && !DOTTED_HOST.test(trimmedText)) return null;
  // Android matches schemes case-sensitively, and keyboards capitalize the first letter.
  const url = WEB_SCHEME.test(trimmedText)
    ? trimmedText.replace(WEB_SCHEME, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`;
  return WEB_URL.test(url) ? url.replaceAll(' ', '%20') : null;
}

/** Omits the scheme, a leading `www.` and a trailing slash. */
export function formatShortUrl(url: string): string {
  return url.replace(WEB_SCHEME, '').replace(/^www\.|\/$/g, '');
}
