import type { ComponentType } from 'react';

export interface RouteProps<Params> {
  route: { params: Params };
}

/** The screen component of each route in `Routes`. */
export type ScreenMap<Routes> = { [Name in keyof Routes]: ComponentType<RouteProps<Routes[Name]>> };

/** Without `id` the editor creates a record. `draft` holds unsaved values to start from. */
export interface EditorParams<Values> {
  id?: string;
  draft?: Partial<Values>;
}
