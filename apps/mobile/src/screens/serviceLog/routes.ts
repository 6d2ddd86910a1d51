import type { ScreenMap } from '../../navigation/screenMap';
import { PendingScreen } from '../PendingScreen';

export type ServiceLogRoutes = {
  ServiceLog: { ownerType: 'loco' | 'car'; ownerId: string };
};

export const SERVICE_LOG_SCREENS: ScreenMap<ServiceLogRoutes> = {
  ServiceLog: PendingScreen,
};
