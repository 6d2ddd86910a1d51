import type { InventoryRoutes } from '../screens/inventory/routes';
import type { HelpPages } from './types';

export const INVENTORY_HELP: HelpPages<InventoryRoutes & { Inventory: undefined }> = {
  Inventory: {
    title: 'Inventory',
    summary: 'Kits, parts, tools and scenery: what you own, where it is and what it’s worth.',
    sections: [
      {
        heading: 'Add and edit',
        text: 'Tap + to add an item, or tap a row to open it. If you already keep a spreadsheet, use More, then Import.',
      },
      {
        heading: 'Find an item',
        text: 'Search by name, category, storage location or notes. The buttons under the search box show one category, the items for sale or the items that need reordering, and they work together. The button inside the search box changes the order.',
      },
      {
        heading: 'Value',
        text: 'Each row shows its quantity times the value of one. “Total value” adds up the rows. While you search or filter it becomes “Value shown”, and covers only the matching items.',
      },
      {
        heading: 'Reorder reminders',
        text: 'An item is marked Reorder when its quantity is at or below its reorder level. The number on the Inventory tab counts those items. Tap “To reorder” to see them as a shopping list.',
      },
    ],
  },
  ItemEditor: {
    title: 'Inventory item',
    summary: 'Everything about one item. Only the name is required.',
    sections: [
      {
        heading: 'Quantity and value',
        text: 'Type the quantity or tap − and +. “Value each” is the value of one, not of the whole lot. Set a reorder level to be reminded when the quantity falls to that number; leave it blank for no reminder.',
      },
      {
        heading: 'Kind and category',
        text: 'The kind chooses the picture for an item without a photo. Categories are your own: tap Category, then “New category”, to make one without leaving the item.',
      },
      {
        heading: 'For sale',
        text: 'An item for sale needs an asking price, which shows on its row. The asking price isn’t part of your total value, and it is cleared when you save with For sale off.',
      },
      {
        heading: 'Photos',
        text: 'Add photos from the camera or your library. The first one is the cover that the list shows. Photo changes are kept when you tap Save.',
      },
      {
        heading: 'Copy to roster',
        text: 'Once an item is saved, “Copy to roster” starts a locomotive or a car from it. The name becomes the model, and the notes, storage location and photos come along. Add its number and tap Save. The item stays in your inventory, and each record has its own photos.',
      },
      {
        heading: 'Entering several',
        text: '“Save and add another” keeps the kind, category and storage location for the next item.',
      },
      { heading: 'Delete', text: 'Delete is under the ⋯ button once the item is saved.' },
    ],
  },
};
