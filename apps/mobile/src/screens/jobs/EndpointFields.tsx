import { useNavigation } from '@react-navigation/native';
import type { JobInput } from '@yardbook/core/jobs/schema';
import { listLocationNames, listTracks } from '@yardbook/core/layout/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useController } from 'react-hook-form';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { describeError } from '../../errors/describeError';
import { FieldRow } from '../../ui/FieldRow';
import { OptionSheet } from '../../ui/OptionSheet';
import { SelectField } from '../../ui/SelectField';
import { useSheet } from '../../ui/useSheet';
import type { JobEndpoint } from './createdRecords';

const NO_TRACK_OPTION = { value: '', label: 'Any track' };
const ENDPOINT_LABELS: Record<JobEndpoint, string> = { start: 'Start', end: 'End' };

function TrackField({ endpoint, locationId }: { endpoint: JobEndpoint; locationId: string }) {
  const navigation = useNavigation();
  const { formatLength } = useFormatter();
  const { openSheet, sheetProps } = useSheet();
  const { field } = useController<JobInput, `${JobEndpoint}TrackId`>({
    name: `${endpoint}TrackId`,
  });
  const { data: tracks = [], error } = useDatabaseQuery(['tracks', locationId], (database) =>
    listTracks(database, locationId),
  );
  const label = `${ENDPOINT_LABELS[endpoint]} track`;
  const options = tracks.map(({ id, name, type, lengthCm }) => ({
    value: id,
    label: name,
    detail: joinParts([type, lengthCm !== null && formatLength(lengthCm)]),
  }));
  return (
    <>
      <SelectField
        label={label}
        placeholder={NO_TRACK_OPTION.label}
        valueLabel={tracks.find((track) => track.id === field.value)?.name}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheetProps}
        title={label}
        options={options.length === 0 ? [] : [NO_TRACK_OPTION, ...options]}
        value={field.value ?? NO_TRACK_OPTION.value}
        onChange={(trackId) => field.onChange(trackId === NO_TRACK_OPTION.value ? null : trackId)}
        emptyMessage={error ? describeError(error) : 'This location has no tracks yet.'}
        createAction={{
          label: 'New track',
          onPress: () => navigation.navigate('TrackEditor', { locationId, jobEndpoint: endpoint }),
        }}
      />
    </>
  );
}

interface EndpointFieldsProps {
  endpoint: JobEndpoint;
  onLocationChange: (locationId: string) => void;
}

/** The location of one end of the route and, once that is chosen, its track. */
export function EndpointFields({ endpoint, onLocationChange }: EndpointFieldsProps) {
  const navigation = useNavigation();
  const { openSheet, sheetProps } = useSheet();
  const { field, fieldState } = useController<JobInput, `${JobEndpoint}LocationId`>({
    name: `${endpoint}LocationId`,
  });
  const { data: locations = [], error } = useDatabaseQuery(['locationNames'], listLocationNames);
  const label = `${ENDPOINT_LABELS[endpoint]} location`;
  return (
    <>
      <FieldRow>
        <SelectField
          label={label}
          isRequired={field.value === ''}
          placeholder="Choose a location"
          valueLabel={locations.find((location) => location.id === field.value)?.name}
          error={fieldState.error?.message}
          onPress={openSheet}
        />
        {field.value !== '' && (
          <TrackField key={field.value} endpoint={endpoint} locationId={field.value} />
        )}
      </FieldRow>
      <OptionSheet
        {...sheetProps}
        title={label}
        options={locations.map(({ id, name }) => ({ value: id, label: name }))}
        value={field.value}
        onChange={(locationId) => {
          if (locationId !== field.value) onLocationChange(locationId);
        }}
        emptyMessage={error ? describeError(error) : 'Your layout has no locations yet.'}
        createAction={{
          label: 'New location',
          onPress: () => navigation.navigate('LocationEditor', { jobEndpoint: endpoint }),
        }}
      />
    </>
  );
}
