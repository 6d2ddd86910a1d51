import type { SourceTable } from '../sourceTable';
import { joinList } from '../values/lists';
import { createEntryTable, type EntryColumn } from './entryTable';
import { getAttribute, listElements, type XmlElement } from './xmlDocument';

const STOCK_NOTICE = 'Positions on the layout, trains and move counts are not imported.';

function createColumn(header: string, fieldKey: string | null, name: string) {
  return { header, fieldKey, getCell: (element: XmlElement) => getAttribute(element, name) };
}

const SHARED_COLUMNS = [
  createColumn('Built', 'buildYear', 'built'),
  createColumn('Comment', 'notes', 'comment'),
  createColumn('Color', null, 'color'),
  createColumn('Owner', null, 'owner'),
  createColumn('Tons', null, 'weightTons'),
  createColumn('Value', null, 'value'),
  createColumn('RFID', null, 'rfid'),
];

const ENGINE_COLUMNS: EntryColumn<XmlElement>[] = [
  createColumn('Road', 'roadName', 'roadName'),
  createColumn('Number', 'roadNumber', 'roadNumber'),
  createColumn('Model', 'model', 'model'),
  createColumn('Horsepower', 'horsepower', 'hp'),
  createColumn('Type', null, 'type'),
  createColumn('Length', null, 'length'),
  createColumn('Weight (oz)', null, 'weight'),
  createColumn('Consist', null, 'consist'),
  ...SHARED_COLUMNS,
];

/** A car's loads are those of its type, plus its current load unless that is a default one. */
function createLoadsColumn(root: XmlElement): EntryColumn<XmlElement> {
  const [defaults] = listElements(root, 'loads', 'defaults');
  const emptyOrDefaultLoads = new Set([
    ...['', 'E', 'L', getAttribute(defaults, 'empty'), getAttribute(defaults, 'load')],
    ...listElements(root, 'loads', 'load', 'carLoad')
      .filter((load) => getAttribute(load, 'loadType') === 'Empty')
      .map((load) => getAttribute(load, 'name')),
  ]);
  const loadsByCarType = new Map(
    listElements(root, 'loads', 'load').map((carType) => [
      getAttribute(carType, 'type'),
      listElements(carType, 'carLoad').map((load) => getAttribute(load, 'name')),
    ]),
  );
  const getCell = (car: XmlElement) => {
    const typeLoads = loadsByCarType.get(getAttribute(car, 'type')) ?? [];
    const loads = Array.from(new Set([...typeLoads, getAttribute(car, 'load')]));
    return joinList(loads.filter((load) => !emptyOrDefaultLoads.has(load)));
  };
  return { header: 'Loads', fieldKey: 'loads', getCell };
}

function listCarColumns(root: XmlElement): EntryColumn<XmlElement>[] {
  return [
    createColumn('Road', 'reportingMark', 'roadName'),
    createColumn('Number', 'number', 'roadNumber'),
    createColumn('Type', 'carType', 'type'),
    { ...createColumn('Length', 'lengthScaleFeet', 'length'), unit: 'scaleFeet' },
    { ...createColumn('Weight', 'emptyWeight', 'weight'), unit: 'oz' },
    createLoadsColumn(root),
    createColumn('Kernel', null, 'kernel'),
    ...SHARED_COLUMNS,
  ];
}

interface TrackEntry {
  location: XmlElement;
  track?: XmlElement;
}

function getTrackType({ track }: TrackEntry): string {
  const type = getAttribute(track, 'trackType') || getAttribute(track, 'locType');
  // JMRI has no passing sidings: Siding is its former name for a spur.
  return type === 'Siding' ? 'Spur' : type;
}

function getTrackComment({ track }: TrackEntry): string {
  const comments = [track, ...listElements(track, 'comments', 'track')];
  const comment = comments.map((element) => getAttribute(element, 'comment')).find(Boolean);
  return comment ?? '';
}

const LOCATION_COLUMNS: EntryColumn<TrackEntry>[] = [
  {
    header: 'Location',
    fieldKey: 'name',
    getCell: (entry) => getAttribute(entry.location, 'name'),
  },
  { header: 'Track', fieldKey: 'trackName', getCell: ({ track }) => getAttribute(track, 'name') },
  { header: 'Type', fieldKey: 'trackType', getCell: getTrackType },
  {
    header: 'Length',
    fieldKey: 'lengthCm',
    unit: 'scaleFeet',
    getCell: ({ track }) => getAttribute(track, 'length'),
  },
  {
    header: 'Location comment',
    fieldKey: 'notes',
    getCell: ({ location, track }) =>
      track === listElements(location, 'track')[0] ? getAttribute(location, 'comment') : '',
  },
  { header: 'Comment', fieldKey: null, getCell: getTrackComment },
];

function listTrackEntries(location: XmlElement): TrackEntry[] {
  const tracks = listElements(location, 'track');
  return tracks.length === 0 ? [{ location }] : tracks.map((track) => ({ location, track }));
}

/** Reads OperationsPro's car, engine or location file. Returns null for any other XML. */
export function readOperationsProXml(xmlDocument: XmlElement): SourceTable | null {
  const [root] = listElements(xmlDocument, 'operations-config');
  if (!root) return null;
  const format = 'OperationsPro';
  if ('cars' in root) {
    const table = createEntryTable(listElements(root, 'cars', 'car'), listCarColumns(root));
    return { format, target: 'cars', ...table, notices: [STOCK_NOTICE] };
  }
  if ('engines' in root) {
    const table = createEntryTable(listElements(root, 'engines', 'engine'), ENGINE_COLUMNS);
    return { format, target: 'locomotives', ...table, notices: [STOCK_NOTICE] };
  }
  if (!('locations' in root)) return null;
  const entries = listElements(root, 'locations', 'location').flatMap(listTrackEntries);
  return {
    format,
    target: 'locations',
    ...createEntryTable(entries, LOCATION_COLUMNS),
    notices: [
      'It has no turnout counts, so each track starts with 0. Schedules and car restrictions are not imported.',
    ],
  };
}
