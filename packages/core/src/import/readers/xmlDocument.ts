import { ImportFileError } from '../errors';

/** Attributes are keyed "@name" and text "#text". Every child element is in an array. */
export interface XmlElement {
  [key: string]: string | XmlElement[] | undefined;
}

/** Large subtrees that no reader uses: CV values, and the car types that each track accepts. */
const UNPARSED_ELEMENTS = ['..values', '..types'];

/** Never resolves a DTD or an external entity, and refuses a file that declares entities. */
export async function parseXml(text: string): Promise<XmlElement> {
  if (text.includes('<!ENTITY')) throw new ImportFileError('unsupportedXml');
  const [xml, { EntityDecoder }] = await Promise.all([
    import('fast-xml-parser'),
    import('@nodable/entities'),
  ]);
  // The parser alone accepts a truncated file.
  // eslint-disable-next-line @typescript-eslint/no-deprecated -- Its successor, fast-xml-validator, needs Buffer and a Windows-1252 TextDecoder, which Hermes lacks.
  const validation = xml.XMLValidator.validate(text);
  if (validation !== true) throw new ImportFileError('malformedXml', String(validation.err.line));
  const parser = new xml.XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    parseTagValue: false,
    ignorePiTags: true,
    alwaysCreateTextNode: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
    entityDecoder: new EntityDecoder(),
    stopNodes: UNPARSED_ELEMENTS,
  });
  try {
    return parser.parse(text) as XmlElement;
  } catch {
    throw new ImportFileError('malformedXml');
  }
}

/** Returns every element at the end of `path`. */
export function listElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  return path.reduce(
    (elements, name) =>
      elements.flatMap((element) => {
        const children = element[name];
        return Array.isArray(children) ? children : [];
      }),
    parent ? [parent] : [],
  );
}

function getString(element: XmlElement | undefined, key: string): string {
  const value = element?.[key];
  // JMRI writes a line break as the processing instruction <?p?>.
  return typeof value === 'string' ? value.replaceAll('<?p?>', '\n').trim() : '';
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  return getString(element, `@${name}`);
}

export function getText(element: XmlElement | undefined): string {
  return getString(element, '#text');
}
