import type { CoreContext } from '@yardbook/core/context';
import { PDF_DIRECTORY, PHOTO_DIRECTORY } from '@yardbook/core/files/paths';
import { listPhotoPaths } from '@yardbook/core/photos/photoPaths';
import type { PhotoDraft, PhotoOwner } from '@yardbook/core/photos/schema';
import { drawLocomotive, ingestDrawing } from '../drawings';
import { addRecord, createDataSet, insertDataSet, type DataSet } from '../records';
import { createTextPdf } from '../textPdf';
import { generateRecords } from './generateRecords';
import { createRandom, type Random } from './random';
import { RECORD_COUNTS, type DataSize } from './sizes';
import { DECODERS, NOTES, ROAD_NAMES } from './vocabulary';

const DRAWING_COUNT = 12;
const PHOTO_BYTE_COUNT = 500_000;

interface GeneratorOptions {
  size: DataSize;
  seed: number;
  /**
   * `shared`: all Photo rows reference the same few files. This loads quickly, but deleting one
   * photo deletes a file that others use. `distinct`: each row has its own 0.5 MB file and thumbnail.
   */
  photoFiles: 'shared' | 'distinct';
}

async function ingestDrawings(context: CoreContext, random: Random): Promise<PhotoDraft[]> {
  const drawings: PhotoDraft[] = [];
  for (let index = 0; index < DRAWING_COUNT; index++) {
    const color = `hsl(${(index * 360) / DRAWING_COUNT}, 55%, 36%)`;
    const svg = drawLocomotive(
      color,
      random.pickElement(ROAD_NAMES),
      String(random.nextInteger(1, 9999)),
    );
    drawings.push(await ingestDrawing(context, svg));
  }
  return drawings;
}

function addPhotos(dataSet: DataSet, random: Random, drawings: PhotoDraft[], photoCount: number) {
  const { Locomotive, RollingStock, InventoryItem, Photo } = dataSet.tables;
  const recordsByOwnerType = { loco: Locomotive, car: RollingStock, item: InventoryItem };
  const photoCountByOwnerId = new Map<string, number>();
  for (let index = 0; index < photoCount; index++) {
    const ownerType = random.pickElement<PhotoOwner['ownerType']>(['loco', 'car', 'item']);
    const ownerId = random.pickElement<{ id: string }>(recordsByOwnerType[ownerType]).id;
    const sortOrder = photoCountByOwnerId.get(ownerId) ?? 0;
    photoCountByOwnerId.set(ownerId, sortOrder + 1);
    Photo.push({
      ...random.pickElement(drawings),
      id: dataSet.createId(),
      ownerType,
      ownerId,
      sortOrder,
    });
  }
}

/** Pads each copy after its JPEG end marker with bytes that, like a photo's, do not compress. */
async function copyPhotoFiles({ files }: CoreContext, dataSet: DataSet, random: Random) {
  const noise = Uint8Array.from({ length: 2 * PHOTO_BYTE_COUNT }, () => random.nextInteger(0, 255));
  for (const [index, photo] of dataSet.tables.Photo.entries()) {
    const bytes = noise.slice(index, index + PHOTO_BYTE_COUNT);
    bytes.set(await files.readBytes(photo.fileUri));
    const fileUri = `${PHOTO_DIRECTORY}/${dataSet.createId()}.jpg`;
    const thumbnailUri = `${PHOTO_DIRECTORY}/${dataSet.createId()}.jpg`;
    await files.writeBytes(fileUri, bytes);
    await files.copyFile(photo.thumbnailUri, thumbnailUri);
    Object.assign(photo, { fileUri, thumbnailUri });
  }
}

async function addPdfReference({ files }: CoreContext, dataSet: DataSet, random: Random) {
  const type = random.pickElement(['Manual', 'Wiring', 'Other'] as const);
  const title = `${random.pickElement(DECODERS)} sheet ${random.nextInteger(1, 999)}`;
  const fileUri = `${PDF_DIRECTORY}/${dataSet.createId()}.pdf`;
  await files.writeBytes(fileUri, createTextPdf([{ heading: title, lines: NOTES }]));
  addRecord(dataSet, 'Reference', { title, type, url: null, fileUri });
}

/** Fills an empty database. The records depend only on the options and on `getNow()`. */
export async function loadGeneratedData(
  baseContext: CoreContext,
  { size, seed, photoFiles }: GeneratorOptions,
): Promise<void> {
  const counts = RECORD_COUNTS[size];
  const random = createRandom(seed);
  const context = { ...baseContext, createId: random.createId };
  const dataSet = createDataSet(context);

  generateRecords(dataSet, random, counts);
  for (let index = 0; index < counts.pdfs; index++) await addPdfReference(context, dataSet, random);
  const drawings = await ingestDrawings(context, random);
  addPhotos(dataSet, random, drawings, counts.photos);
  if (photoFiles === 'distinct') {
    await copyPhotoFiles(context, dataSet, random);
    for (const path of listPhotoPaths(drawings)) await context.files.deleteFile(path);
  }
  await insertDataSet(context.database, dataSet);
}
