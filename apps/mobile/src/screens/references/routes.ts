import type { ScreenMap } from '../../navigation/screenMap';
import { PdfViewerScreen } from './PdfViewerScreen';
import { ReferenceEditorScreen } from './ReferenceEditorScreen';
import { ReferencesScreen } from './ReferencesScreen';

export type ReferencesRoutes = {
  References: undefined;
  ReferenceEditor: { id?: string };
  PdfViewer: { referenceId: string };
};

export const REFERENCES_SCREENS: ScreenMap<ReferencesRoutes> = {
  References: ReferencesScreen,
  ReferenceEditor: ReferenceEditorScreen,
  PdfViewer: PdfViewerScreen,
};
