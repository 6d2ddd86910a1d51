import type { ItemInput } from '@yardbook/core/inventory/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import { ItemEditorScreen } from './ItemEditorScreen';

export type InventoryRoutes = {
  ItemEditor: EditorParams<ItemInput>;
};

export const INVENTORY_SCREENS: ScreenMap<InventoryRoutes> = {
  ItemEditor: ItemEditorScreen,
};
