import type { JobInput } from '@yardbook/core/jobs/schema';
import { useCallback, useEffect } from 'react';
import { useFormContext } from 'react-hook-form';
import { EndpointFields } from './EndpointFields';
import type { EndpointSelection } from './createdRecords';

const ENDPOINTS = ['start', 'end'] as const;

export function RouteFields({ createdEndpoint }: { createdEndpoint?: EndpointSelection }) {
  const { setValue } = useFormContext<JobInput>();

  const selectEndpoint = useCallback(
    ({ endpoint, locationId, trackId }: EndpointSelection) => {
      setValue(`${endpoint}LocationId`, locationId, { shouldDirty: true, shouldValidate: true });
      setValue(`${endpoint}TrackId`, trackId, { shouldDirty: true });
    },
    [setValue],
  );

  useEffect(() => {
    if (createdEndpoint) selectEndpoint(createdEndpoint);
  }, [createdEndpoint, selectEndpoint]);

  return ENDPOINTS.map((endpoint) => (
    <EndpointFields
      key={endpoint}
      endpoint={endpoint}
      onLocationChange={(locationId) => selectEndpoint({ endpoint, locationId, trackId: null })}
    />
  ));
}
