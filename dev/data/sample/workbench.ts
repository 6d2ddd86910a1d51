import type { Item, ItemKind } from '@yardbook/core/inventory/schema';
import type { Task } from '@yardbook/core/tasks/schema';
import { drawBoxcar, drawStructure } from '../drawings';
import { addItem, addRecord, addTask, getRelativeDate, type DataSet } from '../records';
import { getByName } from './getByName';
import type { SampleDrawing } from './roster';

const CATEGORIES = ['Couplers', 'DCC', 'Kits', 'Scenery', 'Tools', 'Track'];

type ItemRow = [
  name: string,
  kind: ItemKind,
  category: string | null,
  quantity: number,
  unitValue: number | null,
  storageLocation: string,
  optionalFields?: Partial<Item> & { svg?: string },
];

const ITEMS: ItemRow[] = [
  ['No. 148 couplers', 'Other', 'Couplers', 2, 4.75, 'Drawer 3', { reorderLevel: 4 }],
  ['Sound decoder, 21-pin', 'Electronics', 'DCC', 3, 109.95, 'Workbench', { reorderLevel: 1 }],
  [
    'Grain elevator kit',
    'Structure',
    'Kits',
    1,
    54,
    'Shelf B',
    { askingPrice: 45, svg: drawStructure('#a5432f', 'CO-OP') },
  ],
  ['Static grass, 4 mm', 'Scenery', 'Scenery', 1, 12.99, 'Scenery bin', { reorderLevel: 1 }],
  [
    '40 ft boxcar kit',
    'RollingStock',
    'Kits',
    4,
    19.98,
    'Box 7',
    { notes: 'Needs metal wheels.', svg: drawBoxcar('#7d3a2a', 'E&W', '1207') },
  ],
  ['Track gauge', 'Tool', 'Tools', 1, 14, 'Toolbox'],
  ['Code 83 flex track', 'Other', 'Track', 18, 7.25, 'Under Summit', { reorderLevel: 5 }],
  ['No. 6 turnout, left', 'Other', 'Track', 3, 31.5, 'Drawer 1'],
  ['Slow-motion switch machine', 'Electronics', 'Track', 6, 22.95, 'Drawer 2'],
  ['Soldering station', 'Tool', 'Tools', 1, 115, 'Workbench'],
  ['Brass caboose, unpainted', 'RollingStock', null, 1, 160, 'Display case', { askingPrice: 185 }],
  ['Sifted creek sand', 'Scenery', 'Scenery', 2, null, 'Scenery bin'],
];

type TaskRow = [
  title: string,
  category: string | null,
  priority: Task['priority'],
  dueInDays: number | null,
  status: Task['status'],
];

const TASKS: TaskRow[] = [
  ['Fix the dead frog at Mill Creek', 'Track', 'High', -2, 'Open'],
  ['Replace the gears in MILW 156', null, 'High', 8, 'InProgress'],
  ['Speed-match BN 2085 and UP 1004', 'DCC', 'Medium', 0, 'Open'],
  ['Ballast the passing siding at Summit', 'Scenery', 'Medium', 21, 'Open'],
  ['Weather the coal hoppers', null, 'Low', null, 'Open'],
  ['Clean the staging tracks', 'Track', 'Medium', -1, 'Done'],
];

/** Adds categories, items and tasks. Returns the drawings to store as photos. */
export function addSampleWorkbench(dataSet: DataSet): SampleDrawing[] {
  const categoryIds = new Map(
    CATEGORIES.map((name) => [name, addRecord(dataSet, 'Category', { name })]),
  );
  const getCategoryId = (name: string | null) => name && getByName(categoryIds, name);
  const drawings: SampleDrawing[] = [];

  for (const [name, kind, category, quantity, unitValue, storageLocation, optional = {}] of ITEMS) {
    const { svg, ...fields } = optional;
    const categoryId = getCategoryId(category);
    const ownerId = addItem(dataSet, {
      name,
      kind,
      categoryId,
      quantity,
      unitValue,
      storageLocation,
      ...fields,
    });
    if (svg) drawings.push({ ownerType: 'item', ownerId, svg });
  }

  for (const [title, category, priority, dueInDays, status] of TASKS) {
    const dueDate = dueInDays === null ? null : getRelativeDate(dataSet, dueInDays);
    addTask(dataSet, { title, categoryId: getCategoryId(category), priority, dueDate, status });
  }
  return drawings;
}
