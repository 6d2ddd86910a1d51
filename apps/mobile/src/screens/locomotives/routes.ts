import type { LocomotiveInput } from '@yardbook/core/locomotives/schema';
import type { EditorParams, ScreenMap } from '../../navigation/screenMap';
import { LocomotiveEditorScreen } from './LocomotiveEditorScreen';

export type LocomotiveRoutes = {
  /** With `isForJob` the editor returns the new locomotive to the job editor. */
  LocomotiveEditor: EditorParams<LocomotiveInput> & { isForJob?: boolean };
};

export const LOCOMOTIVE_SCREENS: ScreenMap<LocomotiveRoutes> = {
  LocomotiveEditor: LocomotiveEditorScreen,
};
