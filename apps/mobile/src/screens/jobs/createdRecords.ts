import { StackActions } from '@react-navigation/native';

export type JobEndpoint = 'start' | 'end';

export interface EndpointSelection {
  endpoint: JobEndpoint;
  locationId: string;
  trackId: string | null;
}

/** Set by an editor that one of the job editor's pickers opened. */
export interface CreatedRecords {
  createdEndpoint?: EndpointSelection;
  createdLocomotiveId?: string;
}

/** Returns to the job editor, which selects the record that was just created. */
export function createReturnToJobAction(createdRecords: CreatedRecords) {
  return StackActions.popTo('JobEditor', createdRecords, { merge: true });
}
