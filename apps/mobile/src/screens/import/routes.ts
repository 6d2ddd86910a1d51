import type { ImportTarget } from '@yardbook/core/import/schema';
import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type ImportRoutes = {
  Import: { target?: ImportTarget } | undefined;
};

export const IMPORT_SCREENS: ScreenMap<ImportRoutes> = {
  Import: PendingScreen,
};
