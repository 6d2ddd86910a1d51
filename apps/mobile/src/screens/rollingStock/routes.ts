import type { CarInput } from '@yardbook/core/rollingStock/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import { CarEditorScreen } from './CarEditorScreen';

export type RollingStockRoutes = {
  CarEditor: EditorParams<CarInput>;
};

export const ROLLING_STOCK_SCREENS: ScreenMap<RollingStockRoutes> = {
  CarEditor: CarEditorScreen,
};
