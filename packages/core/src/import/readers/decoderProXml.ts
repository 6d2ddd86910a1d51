import { FUNCTION_KEY_COUNT } from '../../locomotives/schema';
import { joinParts } from '../../text/joinParts';
import type { SourceTable } from '../sourceTable';
import { formatFunctionKey } from '../values/functionKeyText';
import { joinList } from '../values/lists';
import { completeIdentity } from './decoderProIdentity';
import { createEntryTable, type EntryColumn } from './entryTable';
import { getAttribute, getText, listElements, type XmlElement } from './xmlDocument';

/** JMRI stores a placeholder image, or only a directory, for an entry without a photo. */
const NO_PHOTO = /(__noIcon\.jpg|[/\\:])$/;

function readAddress(element: XmlElement) {
  const [locoAddress] = listElements(element, 'locoaddress');
  const [dccAddress] = listElements(locoAddress, 'dcclocoaddress');
  const protocol = getText(listElements(locoAddress, 'protocol')[0]);
  const number =
    getText(listElements(locoAddress, 'number')[0]) ||
    getAttribute(dccAddress, 'number') ||
    getAttribute(element, 'dccAddress');
  if (protocol && !protocol.startsWith('dcc'))
    return { number: '', isLong: false, foreignAddress: `${protocol} ${number}` };
  const isLong = protocol
    ? protocol === 'dcc_long'
    : getAttribute(dccAddress, 'longaddress') === 'yes';
  return { number, isLong, foreignAddress: '' };
}

function readFunctionKeys(element: XmlElement): Map<number, string> {
  return new Map(
    listElements(element, 'functionlabels', 'functionlabel').map((label) => [
      Number(getAttribute(label, 'num')),
      formatFunctionKey(
        { label: getText(label), latching: getAttribute(label, 'lockable') !== 'false' },
        true,
      ),
    ]),
  );
}

function readEntry(element: XmlElement) {
  return {
    element,
    decoder: listElements(element, 'decoder')[0],
    address: readAddress(element),
    functionKeys: readFunctionKeys(element),
    identity: completeIdentity({
      id: getAttribute(element, 'id'),
      roadNumber: getAttribute(element, 'roadNumber'),
      model: getAttribute(element, 'model'),
    }),
  };
}

type Entry = ReturnType<typeof readEntry>;

function createAttributeColumn(header: string, fieldKey: string | null, name: string) {
  return { header, fieldKey, getCell: ({ element }: Entry) => getAttribute(element, name) };
}

function createDecoderColumn(header: string, fieldKey: string | null, name: string) {
  return { header, fieldKey, getCell: ({ decoder }: Entry) => getAttribute(decoder, name) };
}

function formatHigherKeys({ functionKeys }: Entry): string {
  return Array.from(functionKeys)
    .filter(([key, text]) => key > FUNCTION_KEY_COUNT && text !== '')
    .sort(([firstKey], [secondKey]) => firstKey - secondKey)
    .map(([key, text]) => `F${key} ${text}`)
    .join(', ');
}

function formatCustomAttributes({ element }: Entry): string {
  return listElements(element, 'attributepairs', 'keyvaluepair')
    .map((pair) => ['key', 'value'].map((name) => getText(listElements(pair, name)[0])))
    .map((texts) => joinParts(texts, ' = '))
    .join(', ');
}

function formatPhoto({ element }: Entry): string {
  const path = getAttribute(element, 'imageFilePath');
  return path === '' || NO_PHOTO.test(path) ? '' : joinList([path.replace(/^.*[/\\:]/, '')]);
}

const COLUMNS: EntryColumn<Entry>[] = [
  createAttributeColumn('Road name', 'roadName', 'roadName'),
  { header: 'Road number', fieldKey: 'roadNumber', getCell: ({ identity }) => identity.roadNumber },
  { header: 'Model', fieldKey: 'model', getCell: ({ identity }) => identity.model },
  createAttributeColumn('Manufacturer', 'manufacturer', 'mfg'),
  { header: 'DCC address', fieldKey: 'dccAddress', getCell: ({ address }) => address.number },
  {
    header: 'Long address',
    fieldKey: 'isLongAddress',
    getCell: ({ address }) => (address.isLong ? 'Yes' : 'No'),
  },
  createDecoderColumn('Decoder', 'decoder', 'model'),
  createAttributeColumn('Comment', 'notes', 'comment'),
  { header: 'Photo', fieldKey: 'photos', getCell: formatPhoto },
  createAttributeColumn('Roster ID', null, 'id'),
  createAttributeColumn('Owner', null, 'owner'),
  createAttributeColumn('Web page', null, 'URL'),
  createDecoderColumn('Decoder family', null, 'family'),
  createDecoderColumn('Decoder comment', null, 'comment'),
  { header: 'Address', fieldKey: null, getCell: ({ address }) => address.foreignAddress },
  { header: 'Attributes', fieldKey: null, getCell: formatCustomAttributes },
  { header: 'Keys above F28', fieldKey: 'notes', getCell: formatHigherKeys },
  ...Array.from({ length: FUNCTION_KEY_COUNT + 1 }, (_, key) => ({
    header: `F${key}`,
    fieldKey: `f${key}`,
    getCell: ({ functionKeys }: Entry) => functionKeys.get(key) ?? '',
  })),
];

function listWarnings({ identity, address }: Entry): string[] {
  return address.foreignAddress
    ? [...identity.warnings, `The address (${address.foreignAddress}) is not DCC, so DC is used.`]
    : identity.warnings;
}

/** Reads roster.xml or single-locomotive files. Returns null for any other XML. */
export function readDecoderProXml(documents: readonly XmlElement[]): SourceTable | null {
  if (!documents.some((root) => 'roster-config' in root || 'locomotive-config' in root))
    return null;
  const entries = documents
    .flatMap((root) => [
      ...listElements(root, 'roster-config', 'roster', 'locomotive'),
      ...listElements(root, 'locomotive-config', 'locomotive'),
    ])
    .map(readEntry);
  return {
    format: 'DecoderPro',
    target: 'locomotives',
    ...createEntryTable(entries, COLUMNS, listWarnings),
    notices: ['CV values, speed settings, sound labels and icons are not imported.'],
  };
}
