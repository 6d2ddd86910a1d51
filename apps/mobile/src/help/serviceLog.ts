import type { ServiceLogRoutes } from '../screens/serviceLog/routes';
import type { HelpPages } from './types';

export const SERVICE_LOG_HELP: HelpPages<ServiceLogRoutes> = {
  ServiceLog: { title: 'ServiceLog', summary: '', sections: [] },
};
