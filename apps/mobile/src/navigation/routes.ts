import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BackupRoutes } from '../screens/backup/routes';
import type { CategoriesRoutes } from '../screens/categories/routes';
import type { ExportRoutes } from '../screens/export/routes';
import type { HelpRoutes } from '../screens/help/routes';
import type { ImportRoutes } from '../screens/import/routes';
import type { InventoryRoutes } from '../screens/inventory/routes';
import type { JobsRoutes } from '../screens/jobs/routes';
import type { LayoutRoutes } from '../screens/layout/routes';
import type { LocomotiveRoutes } from '../screens/locomotives/routes';
import type { PhotosRoutes } from '../screens/photos/routes';
import type { ReferencesRoutes } from '../screens/references/routes';
import type { ReportsRoutes } from '../screens/reports/routes';
import type { RollingStockRoutes } from '../screens/rollingStock/routes';
import type { SearchRoutes } from '../screens/search/routes';
import type { ServiceLogRoutes } from '../screens/serviceLog/routes';
import type { SettingsRoutes } from '../screens/settings/routes';
import type { TasksRoutes } from '../screens/tasks/routes';

export type TabRoutes = Record<'Roster' | 'Jobs' | 'Layout' | 'Inventory' | 'More', undefined>;

export type StackRoutes = LocomotiveRoutes &
  RollingStockRoutes &
  ServiceLogRoutes &
  PhotosRoutes &
  JobsRoutes &
  LayoutRoutes &
  InventoryRoutes &
  CategoriesRoutes &
  TasksRoutes &
  ReferencesRoutes &
  ReportsRoutes &
  ImportRoutes &
  ExportRoutes &
  BackupRoutes &
  SearchRoutes &
  SettingsRoutes &
  HelpRoutes;

export type RootRoutes = StackRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type RouteName = keyof TabRoutes | keyof StackRoutes;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
    interface RootParamList extends RootRoutes {}
  }
}
