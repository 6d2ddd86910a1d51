import type { FixtureKind } from '@yardbook/core/layout/schema';
import type { ScreenMap } from '../../navigation/screenMap';
import type { JobEndpoint } from '../jobs/createdRecords';
import { FixtureEditorScreen } from './FixtureEditorScreen';
import { LayoutEditorScreen } from './LayoutEditorScreen';
import { LocationDetailScreen } from './LocationDetailScreen';
import { LocationEditorScreen } from './LocationEditorScreen';
import { TrackEditorScreen } from './TrackEditorScreen';

/** Without `id` an editor creates a record. With `jobEndpoint` it returns it to the job editor. */
export type LayoutRoutes = {
  LayoutEditor: undefined;
  LocationDetail: { id: string };
  LocationEditor: { id?: string; jobEndpoint?: JobEndpoint };
  TrackEditor: { locationId: string; id?: string; jobEndpoint?: JobEndpoint };
  FixtureEditor: { locationId: string; kind: FixtureKind; id?: string };
};

export const LAYOUT_SCREENS: ScreenMap<LayoutRoutes> = {
  LayoutEditor: LayoutEditorScreen,
  LocationDetail: LocationDetailScreen,
  LocationEditor: LocationEditorScreen,
  TrackEditor: TrackEditorScreen,
  FixtureEditor: FixtureEditorScreen,
};
