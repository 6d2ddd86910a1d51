import type { InventoryRoutes } from '../screens/inventory/routes';
import type { HelpPages } from './types';

export const INVENTORY_HELP: HelpPages<InventoryRoutes & { Inventory: undefined }> = {
  Inventory: { title: 'Inventory', summary: '', sections: [] },
  ItemEditor: { title: 'ItemEditor', summary: '', sections: [] },
};
