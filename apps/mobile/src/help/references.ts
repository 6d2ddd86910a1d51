import type { ReferencesRoutes } from '../screens/references/routes';
import type { HelpPages } from './types';

export const REFERENCES_HELP: HelpPages<ReferencesRoutes> = {
  References: { title: 'References', summary: '', sections: [] },
  ReferenceEditor: { title: 'ReferenceEditor', summary: '', sections: [] },
  PdfViewer: { title: 'PdfViewer', summary: '', sections: [] },
};
