import type { Choices } from '../values/keywords';
import { splitUnit, type SourceLengthUnit, type UnitSpellings } from '../values/units';

export interface ImportField {
  key: string;
  /** Shown to the user, written as the export's header, and recognized as a header. */
  label: string;
  type: 'text' | 'integer' | 'decimal' | 'price' | 'year' | 'boolean' | 'choice' | 'photos';
  /** Other headers, as lowercase keywords separated by spaces, the best match first. */
  aliases?: string;
  isRequired?: boolean;
  /** Present when several columns can map to the field; joins their texts. */
  columnJoiner?: string;
  choices?: Choices;
  units?: UnitSpellings;
  /** Matches a word that can follow the number and needs no conversion, as in "1750 hp". */
  suffixPattern?: RegExp;
  /** The unit in which a length is stored. */
  storedUnit?: SourceLengthUnit;
}

export function isNumberField({ type }: ImportField): boolean {
  return type === 'integer' || type === 'decimal' || type === 'price';
}

/** Separates the number in a cell from its unit or suffix. */
export function splitNumberText(text: string, field: ImportField | undefined) {
  return splitUnit(
    field?.suffixPattern ? text.replace(field.suffixPattern, '') : text,
    field?.units,
  );
}

export const NOTES_FIELD: ImportField = {
  key: 'notes',
  label: 'Notes',
  type: 'text',
  aliases: 'note comments comment remarks memo description bemerkung bemerkungen notizen kommentar',
  columnJoiner: '\n',
};

export const PHOTOS_FIELD: ImportField = {
  key: 'photos',
  label: 'Photos',
  type: 'photos',
  aliases:
    'photo images image pictures picture pic pics img photofile photofiles photofilename imagefile ' +
    'imagefiles imagefilename imagefilenames imagename imagepath imagefilepath foto fotos bild bilder',
  columnJoiner: '; ',
};

export const STORAGE_LOCATION_FIELD: ImportField = {
  key: 'storageLocation',
  label: 'Storage location',
  type: 'text',
  aliases: 'storage location storedin stored where place bin box shelf lagerort standort',
};

export const BUILD_YEAR_FIELD: ImportField = {
  key: 'buildYear',
  label: 'Build year',
  type: 'year',
  aliases: 'built yearbuilt builddate builtdate datebuilt blt year baujahr',
};

export const ROAD_ALIASES =
  'reportingmark reportingmarks roadname road railroad mark marks rr bahngesellschaft';
export const NUMBER_ALIASES =
  'roadnumber roadno carnumber carno cabnumber loconumber enginenumber unitnumber runningnumber ' +
  'runningno number no num nr betriebsnummer';
