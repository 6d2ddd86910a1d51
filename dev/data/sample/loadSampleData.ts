import type { CoreContext } from '@yardbook/core/context';
import { ingestDrawing } from '../drawings';
import { createDataSet, insertDataSet } from '../records';
import { addSampleOperations } from './operations';
import { addSampleReferences } from './references';
import { addSampleRoster } from './roster';
import { addSampleWorkbench } from './workbench';

/** Loads the Easton & Western into an empty database. Its dates are relative to `getNow()`. */
export async function loadSampleData(context: CoreContext): Promise<void> {
  const dataSet = createDataSet(context);
  const roster = addSampleRoster(dataSet);
  addSampleOperations(dataSet, roster.owners);
  const drawings = [...roster.drawings, ...addSampleWorkbench(dataSet)];
  await addSampleReferences(dataSet, context.files);
  dataSet.tables.Photo = await Promise.all(
    drawings.map(async ({ svg, ...owner }, index) => ({
      ...(await ingestDrawing(context, svg)),
      ...owner,
      sortOrder: drawings.slice(0, index).filter(({ ownerId }) => ownerId === owner.ownerId).length,
    })),
  );
  await insertDataSet(context.database, dataSet);
}
