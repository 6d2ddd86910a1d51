import { useNavigation } from '@react-navigation/native';
import {
  listCars,
  type CarColumnKey,
  type CarFilter,
  type CarListRow,
} from '@yardbook/core/rollingStock/queries';
import { NoMatchesView } from '../../components/NoMatchesView';
import { QueryView } from '../../components/QueryView';
import { usePagedQuery } from '../../data/queries';
import { DataTable, type DataTableProps } from '../../ui/DataTable';
import { getCarDecoration } from './carColumns';
import { useColumnWidthMutation } from './queries';

interface CarTableProps extends Pick<
  DataTableProps<CarListRow, CarColumnKey>,
  'ref' | 'columns' | 'storedWidths' | 'sort' | 'onSortChange'
> {
  filter: CarFilter;
  onClearFilters: () => void;
}

export function CarTable({ filter, onClearFilters, ...tableProps }: CarTableProps) {
  const navigation = useNavigation();
  const carsQuery = usePagedQuery(['cars', filter], (database, page) =>
    listCars(database, filter, page),
  );
  const widthMutation = useColumnWidthMutation();
  const openCar = ({ id }: CarListRow) => navigation.navigate('CarEditor', { id });
  return (
    <QueryView query={carsQuery}>
      {(cars) =>
        cars.length === 0 ? (
          <NoMatchesView onClearFilters={onClearFilters} />
        ) : (
          <DataTable
            {...tableProps}
            rows={cars}
            filter={filter}
            getDecoration={getCarDecoration}
            onRowPress={openCar}
            onColumnResize={(columnKey, width) => widthMutation.mutate({ columnKey, width })}
            onEndReached={carsQuery.loadNextPage}
          />
        )
      }
    </QueryView>
  );
}
