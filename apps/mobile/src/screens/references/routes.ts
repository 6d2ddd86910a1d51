import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type ReferencesRoutes = {
  References: undefined;
  ReferenceEditor: { id?: string };
  PdfViewer: { referenceId: string };
};

export const REFERENCES_SCREENS: ScreenMap<ReferencesRoutes> = {
  References: PendingScreen,
  ReferenceEditor: PendingScreen,
  PdfViewer: PendingScreen,
};
