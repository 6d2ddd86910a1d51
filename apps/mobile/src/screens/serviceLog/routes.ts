import type { ServiceOwner } from '@yardbook/core/serviceLog/schema';
import type { ScreenMap } from '../../navigation/screenMap';
import { DueServiceScreen } from './DueServiceScreen';
import {
  ServiceEntryEditorScreen,
  type ServiceEntryEditorParams,
} from './ServiceEntryEditorScreen';
import { ServiceLogScreen } from './ServiceLogScreen';

export type ServiceLogRoutes = {
  ServiceLog: ServiceOwner;
  ServiceEntryEditor: ServiceEntryEditorParams;
  DueService: undefined;
};

export const SERVICE_LOG_SCREENS: ScreenMap<ServiceLogRoutes> = {
  ServiceLog: ServiceLogScreen,
  ServiceEntryEditor: ServiceEntryEditorScreen,
  DueService: DueServiceScreen,
};
