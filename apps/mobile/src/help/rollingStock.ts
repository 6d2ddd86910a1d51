import type { RollingStockRoutes } from '../screens/rollingStock/routes';
import type { HelpPages } from './types';

export const ROLLING_STOCK_HELP: HelpPages<RollingStockRoutes> = {
  CarEditor: { title: 'CarEditor', summary: '', sections: [] },
};
