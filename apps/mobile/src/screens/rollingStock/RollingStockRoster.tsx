import { useNavigation } from '@react-navigation/native';
import {
  CAR_COLUMN_KEYS,
  type CarColumnKey,
  type CarFlags,
} from '@yardbook/core/rollingStock/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useMemo, useRef, useState } from 'react';
import { z } from 'zod';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useSetting } from '../../data/settingsCache';
import { useIdleScheduler } from '../../data/useIdleScheduler';
import { useToday } from '../../data/useToday';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import type { DataTableHandle } from '../../ui/DataTable';
import { EmptyView } from '../../ui/EmptyView';
import { RoundButton } from '../../ui/RoundButton';
import { SearchField } from '../../ui/SearchField';
import { SortButton } from '../../ui/SortButton';
import { RosterSegmentedControl } from '../roster/RosterSegmentedControl';
import { BoxcarDrawing } from './BoxcarDrawing';
import { createCarColumns } from './carColumns';
import { CarFilterBar } from './CarFilterBar';
import { CarTable } from './CarTable';
import { useCarOverviewQuery } from './queries';

const sortSchema = z.object({
  columnKey: z.enum(CAR_COLUMN_KEYS),
  direction: z.enum(['asc', 'desc']),
});
const DEFAULT_SORT = { columnKey: 'car', direction: 'asc' } as const;

export function RollingStockRoster() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const scheduleWhenIdle = useIdleScheduler();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [flags, setFlags] = useState<CarFlags>({});
  const [sort, setSort] = useSetting('carSort', sortSchema, DEFAULT_SORT);
  const overviewQuery = useCarOverviewQuery(today);
  const tableRef = useRef<DataTableHandle<CarColumnKey>>(null);

  const counts = overviewQuery.data?.counts;
  const hasCars = counts !== undefined && counts.totalCount > 0;
  const hasWeightStandard = counts?.hasWeightStandard ?? false;
  const columns = useMemo(
    () => createCarColumns(formatter, hasWeightStandard),
    [formatter, hasWeightStandard],
  );

  const addCar = () => navigation.navigate('CarEditor', {});

  /** Scrolls once the new rows are shown, so that the animation does not delay them. */
  function revealColumn(columnKey: CarColumnKey) {
    scheduleWhenIdle(() => tableRef.current?.scrollToColumn(columnKey));
  }

  function toggleFlag(name: keyof CarFlags) {
    setFlags({ ...flags, [name]: !flags[name] });
    if (name === 'isUnderweight' && !flags[name]) revealColumn('excessWeight');
  }

  function selectSortColumn(columnKey: CarColumnKey) {
    setSort({ columnKey, direction: 'asc' });
    revealColumn(columnKey);
  }

  function clearFilters() {
    setSearch('');
    setFlags({});
  }

  const emptyView = (
    <EmptyView
      picture={{ drawing: <BoxcarDrawing width={260} color="outline" showsTrack /> }}
      title="Add your first car"
    >
      <Button label="Add car" onPress={addCar} />
      <Button
        label="Import a car list"
        variant="link"
        onPress={() => navigation.navigate('Import', { target: 'cars' })}
      />
    </EmptyView>
  );

  return (
    <Screen
      title="Roster"
      subtitle={
        hasCars
          ? joinParts([
              formatter.formatCount(counts.totalCount, 'car'),
              counts.underweightCount > 0 &&
                `${formatter.formatNumber(counts.underweightCount)} underweight`,
            ])
          : undefined
      }
      isTab
      actions={<RoundButton icon="plus" label="New car" variant="primary" onPress={addCar} />}
    >
      <ContentColumn>
        <RosterSegmentedControl />
        {hasCars && (
          <>
            <SearchField
              value={search}
              onChange={setSearch}
              placeholder="Mark, number, type or load"
            >
              <SortButton
                options={columns.map(({ key, title, fullTitle = title }) => ({
                  value: key,
                  label: fullTitle,
                }))}
                value={sort.columnKey}
                onChange={selectSortColumn}
              />
            </SearchField>
            <CarFilterBar counts={counts} flags={flags} onToggleFlag={toggleFlag} />
          </>
        )}
      </ContentColumn>
      <QueryView query={overviewQuery}>
        {({ columnWidths }) =>
          hasCars ? (
            <CarTable
              ref={tableRef}
              filter={{ today, search, ...flags, sort }}
              columns={columns}
              storedWidths={columnWidths}
              sort={sort}
              onSortChange={setSort}
              onClearFilters={clearFilters}
            />
          ) : (
            emptyView
          )
        }
      </QueryView>
    </Screen>
  );
}
