import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import { LocomotiveEditorScreen } from './LocomotiveEditorScreen';

export type LocomotiveRoutes = { LocomotiveEditor: EditorParams<LocomotiveInput> };

export const LOCOMOTIVE_SCREENS: ScreenMap<LocomotiveRoutes> = {
  LocomotiveEditor: LocomotiveEditorScreen,
};
