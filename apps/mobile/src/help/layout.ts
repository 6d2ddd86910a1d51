import type { LayoutRoutes } from '../screens/layout/routes';
import type { HelpPages } from './types';

export const LAYOUT_HELP: HelpPages<LayoutRoutes & { Layout: undefined }> = {
  Layout: { title: 'Layout', summary: '', sections: [] },
  LocationDetail: { title: 'LocationDetail', summary: '', sections: [] },
};
