import type { ImportBatch, ImportTarget } from '@yardbook/core/import/schema';
import type { ScreenMap } from '../../navigation/screenMap';
import { ImportScreen } from './ImportScreen';
import { MappingScreen } from './MappingScreen';
import { ResultScreen } from './ResultScreen';
import { ReviewScreen } from './ReviewScreen';
import { RowScreen } from './RowScreen';

export type ImportRoutes = {
  Import: { target?: ImportTarget } | undefined;
  ImportMapping: undefined;
  ImportReview: undefined;
  ImportRow: { rowNumber: number };
  ImportResult: { batch: ImportBatch };
};

export const IMPORT_SCREENS: ScreenMap<ImportRoutes> = {
  Import: ImportScreen,
  ImportMapping: MappingScreen,
  ImportReview: ReviewScreen,
  ImportRow: RowScreen,
  ImportResult: ResultScreen,
};
