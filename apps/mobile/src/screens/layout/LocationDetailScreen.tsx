import { useNavigation } from '@react-navigation/native';
import { deleteLocation } from '@yardbook/core/layout/commands';
import {
  getLocationDetail,
  listJobNamesByLocation,
  type LocationDetail,
} from '@yardbook/core/layout/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import type { RouteProps } from '../../navigation/screenMap';
import { OverflowMenu } from '../../ui/OverflowMenu';
import { LocationContents } from './LocationContents';

function LocationMenu({ location }: { location: LocationDetail }) {
  const { id, name, trackCount, structureCount, deviceCount } = location;
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const { data: jobNames } = useDatabaseQuery(['jobNamesByLocation', id], (database) =>
    listJobNamesByLocation(database, id),
  );
  const contents = joinParts(
    [
      trackCount > 0 && formatCount(trackCount, 'track'),
      structureCount > 0 && formatCount(structureCount, 'structure'),
      deviceCount > 0 && formatCount(deviceCount, 'device'),
    ],
    ', ',
  );
  const deleteAction = useConfirmedDelete({
    recordName: name,
    consequence: contents && `Everything there goes with it: ${contents}.`,
    blockingJobNames: jobNames,
    deleteRecord: (context) => deleteLocation(context, id),
    onDeleted: () => navigation.goBack(),
  });
  return (
    <OverflowMenu
      title={name}
      actions={[
        {
          label: 'Edit name and notes',
          icon: 'pencil-outline',
          onPress: () => navigation.navigate('LocationEditor', { id }),
        },
        deleteAction,
      ]}
    />
  );
}

export function LocationDetailScreen({ route }: RouteProps<{ id: string }>) {
  const { id } = route.params;
  const locationQuery = useDatabaseQuery(['locationDetail', id], (database) =>
    getLocationDetail(database, id),
  );
  return (
    <Screen
      title={locationQuery.data?.name ?? 'Location'}
      actions={locationQuery.data && <LocationMenu location={locationQuery.data} />}
    >
      <QueryView query={locationQuery}>
        {(location) => <LocationContents location={location} />}
      </QueryView>
    </Screen>
  );
}
