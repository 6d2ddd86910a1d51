import { createUtf8Decoder } from './utf8';
import { FLAG_UTF8_NAME, HOST_UNIX } from './zipFormat';

const HOST_MACOS = 19;

/** The version byte and the CRC that precede the name in a Unicode Path field (4.6.9). */
const UNICODE_PATH_PREFIX_LENGTH = 5;

/** Bytes 0x80 to 0xFF of code page 437, which is not among the WHATWG encodings. */
const CP437_UPPER_HALF =
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0';

interface EncodedName {
  nameBytes: Uint8Array;
  flags: number;
  hostSystem: number;
  unicodePathField: Uint8Array | undefined;
}

function decodeCp437(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) =>
    byte < 0x80 ? String.fromCharCode(byte) : CP437_UPPER_HALF.charAt(byte - 0x80),
  ).join('');
}

function decodeNameBytes({ nameBytes, flags, hostSystem, unicodePathField }: EncodedName): string {
  if (unicodePathField)
    return createUtf8Decoder().decode(unicodePathField.subarray(UNICODE_PATH_PREFIX_LENGTH));
  // macOS and Linux write UTF-8 without setting the flag; Windows writes the DOS code page.
  const isUtf8 =
    (flags & FLAG_UTF8_NAME) !== 0 || hostSystem === HOST_UNIX || hostSystem === HOST_MACOS;
  return isUtf8 ? createUtf8Decoder().decode(nameBytes) : decodeCp437(nameBytes);
}

/** Some Windows tools write backslashes, and macOS writes accents decomposed. */
export function decodeEntryName(encodedName: EncodedName): string {
  return decodeNameBytes(encodedName).replaceAll('\\', '/').normalize('NFC');
}
