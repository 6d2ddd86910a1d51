import { useNavigation } from '@react-navigation/native';
import type { ImportBatch } from '@yardbook/core/import/schema';
import { IMPORT_TARGET_NAMES } from '../../components/importTargets';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import type { RouteProps } from '../../navigation/screenMap';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { useRosterSegment } from '../roster/useRosterSegment';
import { StepProgress } from './StepProgress';

const TARGET_TABS = {
  inventory: 'Inventory',
  locomotives: 'Roster',
  cars: 'Roster',
  locations: 'Layout',
} as const;

export function ResultScreen({ route }: RouteProps<{ batch: ImportBatch }>) {
  const { target, rowCount, fileName } = route.params.batch;
  const navigation = useNavigation();
  const { formatCount } = useFormatter();
  const [, setRosterSegment] = useRosterSegment();
  const { label, noun } = IMPORT_TARGET_NAMES[target];

  function showRecords() {
    if (TARGET_TABS[target] === 'Roster')
      setRosterSegment(target === 'cars' ? 'rollingStock' : 'locomotives');
    navigation.navigate('Tabs', { screen: TARGET_TABS[target] }, { pop: true });
  }

  return (
    <Screen title="Import finished">
      <ContentColumn>
        <StepProgress step={4} details={[fileName]} />
      </ContentColumn>
      <EmptyView
        picture="train-car-box-full"
        title={`${formatCount(rowCount, noun)} imported`}
        message="If it isn’t what you wanted, you can undo it from Import at any time."
      >
        <Button label={`See ${label.toLowerCase()}`} onPress={showRecords} />
        <Button label="Back to Import" variant="link" onPress={() => navigation.goBack()} />
      </EmptyView>
    </Screen>
  );
}
