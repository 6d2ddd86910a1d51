import type { z } from 'zod';
import {
  FUNCTION_KEY_COUNT,
  type Availability,
  type Control,
  type LocomotiveInput,
} from '../../locomotives/schema';
import { AVAILABILITY_LABELS } from '../../text/labels';
import type { CellReader } from '../cellReader';
import type { ImportMapping } from '../mapping';
import { parseFunctionKey } from '../values/functionKeyText';
import { parseChoice, type Choices } from '../values/keywords';
import {
  BUILD_YEAR_FIELD,
  NOTES_FIELD,
  NUMBER_ALIASES,
  PHOTOS_FIELD,
  ROAD_ALIASES,
  type ImportField,
} from './field';

export interface ImportedLocomotive {
  target: 'locomotives';
  input: LocomotiveInput;
}

export const CONTROL_CHOICES: Choices<Control> = {
  DCC: [
    'DCC',
    ...['digital', 'DCC fitted', 'DCC equipped', 'yes', 'y', 'true', 'x'],
    ...['DCC sound', 'DCC with sound', 'DCC w/ sound'],
  ],
  DC: ['DC', 'DC only', 'analog', 'analogue', 'DCC ready', 'ready', 'no', 'n', 'false'],
};

const AVAILABILITY_CHOICES: Choices<Availability> = {
  Available: [AVAILABILITY_LABELS.Available, 'active', 'in service', 'running', 'operational'],
  InShop: [AVAILABILITY_LABELS.InShop, 'shop', 'repair', 'in repair', 'out of service'],
  Stored: [AVAILABILITY_LABELS.Stored, 'storage', 'in storage', 'boxed'],
  Retired: [AVAILABILITY_LABELS.Retired],
};

/** Index 0 is F0. */
const FUNCTION_FIELDS = Array.from({ length: FUNCTION_KEY_COUNT + 1 }, (_, key): ImportField => {
  const paddedKey = String(key).padStart(2, '0');
  return {
    key: `f${key}`,
    label: `F${key}`,
    type: 'text',
    aliases: `f${paddedKey} fn${key} fn${paddedKey} f${key}label function${key}`,
  };
});

export const LOCOMOTIVE_FIELDS: ImportField[] = [
  { key: 'roadName', label: 'Road name', type: 'text', aliases: ROAD_ALIASES },
  {
    key: 'roadNumber',
    label: 'Road number',
    type: 'text',
    aliases: NUMBER_ALIASES,
    isRequired: true,
  },
  {
    key: 'model',
    label: 'Model',
    type: 'text',
    aliases: 'locomodel locomotivemodel class baureihe locotype locomotivetype type cartype name',
    isRequired: true,
  },
  {
    key: 'manufacturer',
    label: 'Manufacturer',
    type: 'text',
    aliases: 'mfg mfr brand maker make hersteller',
  },
  BUILD_YEAR_FIELD,
  {
    key: 'horsepower',
    label: 'Horsepower',
    type: 'integer',
    aliases: 'hp',
    affixPattern: / *h\.?p\.?$/i,
  },
  {
    key: 'control',
    label: 'Control',
    type: 'choice',
    aliases: 'dccdc dcdcc dcc powermethod',
    choices: CONTROL_CHOICES,
  },
  {
    key: 'dccAddress',
    label: 'DCC address',
    type: 'integer',
    aliases: 'address dccid dccaddr dccnumber decoderaddress addr adresse dcc',
    affixPattern: /^#/,
  },
  { key: 'isLongAddress', label: 'Long address', type: 'boolean', aliases: 'islongaddress islong' },
  { key: 'decoder', label: 'Decoder', type: 'text', aliases: 'decodermodel decodertype' },
  { key: 'hasSound', label: 'Sound', type: 'boolean', aliases: 'hassound soundequipped' },
  {
    key: 'availability',
    label: 'Availability',
    type: 'choice',
    aliases: 'status',
    choices: AVAILABILITY_CHOICES,
  },
  { key: 'couplerOk', label: 'Coupler height OK', type: 'boolean', aliases: 'couplerok' },
  {
    key: 'storageLocation',
    label: 'Storage location',
    type: 'text',
    aliases: 'storage location storedin where lagerort standort',
  },
  { key: 'storageBox', label: 'Box', type: 'text', aliases: 'storagebox boxnumber' },
  { key: 'storageShelf', label: 'Shelf', type: 'text', aliases: 'storageshelf' },
  NOTES_FIELD,
  PHOTOS_FIELD,
  ...FUNCTION_FIELDS,
];

/** Throttles show a long address below 128 with leading zeros. */
const PADDED_ADDRESS = /^#?0\d{3}$/;

function readControl(reader: CellReader) {
  const isMarkedDc = parseChoice(reader.readText('dccAddress'), CONTROL_CHOICES) === 'DC';
  // Address 0 selects an analog locomotive on a DCC system.
  const dccAddress = isMarkedDc ? null : reader.readNumber('dccAddress') || null;
  const control = reader.readChoice('control', CONTROL_CHOICES) ?? (dccAddress ? 'DCC' : 'DC');
  if (control === 'DC' && dccAddress) {
    reader.addWarning('dccAddress', 'goes to the notes, because the locomotive is DC');
    reader.copyToNotes('dccAddress');
  }
  const isLongAddress =
    reader.readBoolean('isLongAddress') ?? PADDED_ADDRESS.test(reader.readText('dccAddress'));
  return { control, dccAddress, isLongAddress };
}

export function readLocomotive(
  reader: CellReader,
  schema: z.ZodType<LocomotiveInput>,
  mapping: ImportMapping,
): ImportedLocomotive {
  const f0 = parseFunctionKey(reader.readText('f0'), true);
  const input = reader.validate(
    schema,
    {
      roadName: reader.readText('roadName'),
      roadNumber: reader.readText('roadNumber'),
      model: reader.readText('model'),
      manufacturer: reader.readText('manufacturer'),
      buildYear: reader.readYear('buildYear'),
      horsepower: reader.readNumber('horsepower'),
      ...readControl(reader),
      decoder: reader.readText('decoder'),
      hasSound: reader.readBoolean('hasSound') ?? /sound/i.test(reader.readText('control')),
      availability: reader.readChoice('availability', AVAILABILITY_CHOICES) ?? 'Available',
      couplerOk: reader.readBoolean('couplerOk') ?? false,
      storageLocation: reader.readText('storageLocation'),
      storageBox: reader.readText('storageBox'),
      storageShelf: reader.readText('storageShelf'),
      f0Label: f0.label,
      f0Latching: f0.latching,
      functionKeys: FUNCTION_FIELDS.slice(1).map(({ key }) =>
        parseFunctionKey(reader.readText(key), mapping.areBlankKeysLatching),
      ),
      photos: [],
      notes: reader.readNotes(),
    },
    { f0Label: 'f0' },
  );
  return { target: 'locomotives', input };
}
