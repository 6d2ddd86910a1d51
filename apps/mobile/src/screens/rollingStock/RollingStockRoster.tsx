import { useNavigation } from '@react-navigation/native';
import {
  CAR_COLUMN_KEYS,
  type CarColumnKey,
  type CarListRow,
  type CarFlags,
} from '@yardbook/core/rollingStock/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import { z } from 'zod';
import { NoMatchesView } from '../../components/NoMatchesView';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useSetting } from '../../data/settingsCache';
import { useToday } from '../../data/useToday';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { DataTable, type DataTableHandle } from '../../ui/DataTable';
import { EmptyView } from '../../ui/EmptyView';
import { RoundButton } from '../../ui/RoundButton';
import { SearchField } from '../../ui/SearchField';
import { SortButton } from '../../ui/SortButton';
import { BoxcarDrawing } from './BoxcarDrawing';
import { createCarColumns, getCarDecoration } from './carColumns';
import { CarFilterBar } from './CarFilterBar';
import {
  combineQueries,
  useCarOverviewQuery,
  useCarsQuery,
  useColumnWidthMutation,
} from './queries';

const sortSchema = z.object({
  columnKey: z.enum(CAR_COLUMN_KEYS),
  direction: z.enum(['asc', 'desc']),
});
const DEFAULT_SORT = { columnKey: 'car', direction: 'asc' } as const;

export function RollingStockRoster({ segmentedControl }: { segmentedControl: ReactNode }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const [search, setSearch] = useState('');
  const [flags, setFlags] = useState<CarFlags>({});
  const [sort, setSort] = useSetting('carSort', sortSchema, DEFAULT_SORT);
  const filter = { today, search, ...flags, sort };
  const carsQuery = useCarsQuery(filter);
  const overviewQuery = useCarOverviewQuery(today);
  const widthMutation = useColumnWidthMutation();
  const tableRef = useRef<DataTableHandle<CarColumnKey>>(null);

  const counts = overviewQuery.data?.counts;
  const hasCars = counts !== undefined && counts.totalCount > 0;
  const hasWeightStandard = counts?.hasWeightStandard ?? false;
  const columns = useMemo(
    () => createCarColumns(formatter, hasWeightStandard),
    [formatter, hasWeightStandard],
  );

  const addCar = () => navigation.navigate('CarEditor', {});
  const openCar = useCallback(
    ({ id }: CarListRow) => navigation.navigate('CarEditor', { id }),
    [navigation],
  );

  function toggleFlag(name: keyof CarFlags) {
    setFlags({ ...flags, [name]: !flags[name] });
    if (name === 'isUnderweight' && !flags[name]) tableRef.current?.scrollToColumn('excessWeight');
  }

  function selectSortColumn(columnKey: CarColumnKey) {
    setSort({ columnKey, direction: 'asc' });
    tableRef.current?.scrollToColumn(columnKey);
  }

  function clearFilters() {
    setSearch('');
    setFlags({});
  }

  function renderCars(cars: CarListRow[], columnWidths: Record<string, number>) {
    if (!hasCars) {
      return (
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
    }
    if (cars.length === 0) return <NoMatchesView onClearFilters={clearFilters} />;
    return (
      <DataTable
        ref={tableRef}
        rows={cars}
        columns={columns}
        storedWidths={columnWidths}
        sort={sort}
        filter={filter}
        getDecoration={getCarDecoration}
        onRowPress={openCar}
        onSortChange={setSort}
        onColumnResize={(columnKey, width) => widthMutation.mutate({ columnKey, width })}
        onEndReached={carsQuery.loadNextPage}
      />
    );
  }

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
        {segmentedControl}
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
      <QueryView query={combineQueries(carsQuery, overviewQuery)}>
        {([cars, { columnWidths }]) => renderCars(cars, columnWidths)}
      </QueryView>
    </Screen>
  );
}
