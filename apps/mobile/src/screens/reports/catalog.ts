import type { ReportFilters, ReportType } from '@yardbook/core/reports/request';
import type { IconName } from '../../ui/Icon';

interface CatalogEntry {
  icon: IconName;
  /** One line in the list of reports. */
  detail: string;
  /** What the report holds, above its options. */
  description: string;
  filterKeys: (keyof ReportFilters)[];
  /** The initial state of the photo switch. Undefined for a report without photos. */
  includesPhotos?: boolean;
  hasWeights?: boolean;
  /** Shown instead of a preview when the report has no rows and no filter is set. */
  emptyMessage: string;
}

export const REPORT_CATALOG: Record<ReportType, CatalogEntry> = {
  locomotiveRoster: {
    icon: 'train',
    detail: 'Models, addresses and availability',
    description: 'Each locomotive’s model, address, availability, storage and notes.',
    filterKeys: ['availability', 'control'],
    includesPhotos: false,
    emptyMessage: 'Add a locomotive on the Roster tab first.',
  },
  rollingStock: {
    icon: 'train-car-box',
    detail: 'Weights, capacity and loads',
    description: 'Each car’s type, weights, capacity, loads and notes.',
    filterKeys: ['carType'],
    hasWeights: true,
    emptyMessage: 'Add a car on the Roster tab first.',
  },
  locomotiveCards: {
    icon: 'card-bulleted-outline',
    detail: 'Address and function keys, to cut out',
    description: 'Four cards to a sheet, each with the address and the keys from F0 to F28.',
    filterKeys: ['availability', 'control'],
    emptyMessage: 'Add a locomotive on the Roster tab first.',
  },
  carCards: {
    icon: 'cards-outline',
    detail: 'A card for each car, to cut out',
    description: 'Six cards to a sheet, each with the car’s type, weights, capacity and loads.',
    filterKeys: ['carType'],
    hasWeights: true,
    emptyMessage: 'Add a car on the Roster tab first.',
  },
  jobSheet: {
    icon: 'clipboard-check-outline',
    detail: 'Steps to hand to a crew',
    description:
      'The route, locomotives and steps to check off, with lines for the crew and times. Each job starts a new page.',
    filterKeys: ['jobId'],
    emptyMessage: 'No job is Ready. A job is Ready once it has a step and a locomotive.',
  },
  jobList: {
    icon: 'clipboard-list-outline',
    detail: 'Status, route and locomotives',
    description: 'Your jobs in order, with their status, route and locomotives.',
    filterKeys: ['jobStatus'],
    emptyMessage: 'Add a job on the Jobs tab first.',
  },
  locations: {
    icon: 'source-branch',
    detail: 'Tracks, turnouts and structures',
    description:
      'The totals from the Layout tab, then each location’s tracks, structures and devices.',
    filterKeys: [],
    emptyMessage: 'Add a location on the Layout tab first.',
  },
  inventory: {
    icon: 'package-variant-closed',
    detail: 'Values by category, for insurance',
    description:
      'Your items by category, with subtotals and the total value. With photos, it serves as an insurance record.',
    filterKeys: ['categoryId'],
    includesPhotos: false,
    emptyMessage: 'Add an item on the Inventory tab first.',
  },
  forSale: {
    icon: 'tag-outline',
    detail: 'Asking prices and photos',
    description:
      'A list to give to buyers. It never shows your own values, storage locations or notes.',
    filterKeys: ['categoryId'],
    includesPhotos: true,
    emptyMessage: 'No item is for sale. Open one on the Inventory tab and turn on For sale.',
  },
  shoppingList: {
    icon: 'cart-outline',
    detail: 'Items that need reordering',
    description: 'Every item at or below its reorder level, with a box to check at the store.',
    filterKeys: ['categoryId'],
    emptyMessage: 'No item is at or below its reorder level.',
  },
  tasks: {
    icon: 'checkbox-marked-circle-outline',
    detail: 'By status and priority',
    description: 'Your tasks by status, then by priority and due date.',
    filterKeys: ['taskStatus', 'priority'],
    emptyMessage: 'Add a task under More, then Tasks.',
  },
};
