import { removeEstimateMark } from '../values/estimates';
import type { Choices } from '../values/keywords';
import { splitPriceBasis } from '../values/priceBasis';
import {
  splitUnit,
  type NumberText,
  type SourceLengthUnit,
  type UnitSpellings,
} from '../values/units';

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
  /** Matches text beside the number that needs no conversion, as in "1750 hp" or "#3". */
  affixPattern?: RegExp;
  /** The unit in which a length is stored. */
  storedUnit?: SourceLengthUnit;
}

export function isNumberField({ type }: ImportField): boolean {
  return type === 'integer' || type === 'decimal' || type === 'price';
}

/** Separates the number in a cell from its unit and the words around it. */
export function splitNumberText(text: string, field: ImportField | undefined): NumberText {
  const valueText = removeEstimateMark(text);
  if (field?.type === 'price') return { numberText: splitPriceBasis(valueText).priceText };
  return splitUnit(
    field?.affixPattern ? valueText.replace(field.affixPattern, '') : valueText,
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
