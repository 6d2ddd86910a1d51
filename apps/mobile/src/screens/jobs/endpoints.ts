import { StackActions } from '@react-navigation/native';

export type JobEndpoint = 'start' | 'end';

export interface EndpointSelection {
  endpoint: JobEndpoint;
  locationId: string;
  trackId: string | null;
}

/** Returns to the job editor, which selects the location or track that was just created. */
export function createReturnToJobAction(createdEndpoint: EndpointSelection) {
  return StackActions.popTo('JobEditor', { createdEndpoint }, { merge: true });
}
