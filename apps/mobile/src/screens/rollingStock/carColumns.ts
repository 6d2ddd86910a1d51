import type { CarColumnKey, CarListRow } from '@yardbook/core/rollingStock/queries';
import type { Formatter } from '@yardbook/core/text/formatter';
import { formatCarCapacity, formatCarLength, formatCarName } from '@yardbook/core/text/labels';
import type { TableColumn } from '../../ui/table/columns';
import type { RowDecoration } from '../../ui/table/TableRow';
import { getCarTypeIcon } from './carTypes';
import { formatExcessWeight } from './formatExcessWeight';

type CarColumn = TableColumn<CarListRow, CarColumnKey>;

/** Omits the NMRA column when the layout's scale has no weight standard. */
export function createCarColumns(formatter: Formatter, hasWeightStandard: boolean): CarColumn[] {
  const { formatWeight } = formatter;
  const columns: CarColumn[] = [
    {
      key: 'car',
      title: 'Car',
      fullTitle: 'Mark and number',
      defaultWidth: 168,
      getText: formatCarName,
    },
    { key: 'type', title: 'Type', defaultWidth: 124, getText: (car) => car.carType },
    {
      key: 'emptyWeight',
      title: 'Empty',
      fullTitle: 'Empty weight',
      defaultWidth: 76,
      isNumeric: true,
      getText: ({ emptyWeight, weightUnit }) =>
        emptyWeight === null ? null : formatWeight(emptyWeight, weightUnit),
    },
    {
      key: 'excessWeight',
      title: 'NMRA',
      fullTitle: 'Under or over NMRA weight',
      defaultWidth: 108,
      isNumeric: true,
      getText: ({ excessOunces }) =>
        excessOunces === null ? null : formatExcessWeight(excessOunces, formatter),
      getColor: ({ excessOunces }) => ((excessOunces ?? 0) < 0 ? 'cautionText' : 'textSecondary'),
    },
    {
      key: 'loadedWeight',
      title: 'Loaded',
      fullTitle: 'Loaded weight',
      defaultWidth: 84,
      isNumeric: true,
      getText: ({ loadedWeight, weightUnit }) =>
        loadedWeight === null ? null : formatWeight(loadedWeight, weightUnit),
    },
    {
      key: 'length',
      title: 'Length',
      defaultWidth: 80,
      isNumeric: true,
      getText: (car) => formatCarLength(car, formatter),
    },
    {
      key: 'buildYear',
      title: 'Built',
      fullTitle: 'Build year',
      defaultWidth: 68,
      isNumeric: true,
      getText: ({ buildYear }) => (buildYear === null ? null : String(buildYear)),
    },
    {
      key: 'capacity',
      title: 'Capacity',
      defaultWidth: 104,
      isNumeric: true,
      getText: (car) => formatCarCapacity(car, formatter),
    },
    { key: 'loads', title: 'Loads', defaultWidth: 200, getText: (car) => car.loads.join(', ') },
    { key: 'model', title: 'Model', defaultWidth: 180, getText: (car) => car.model },
    { key: 'storage', title: 'Storage', defaultWidth: 152, getText: (car) => car.storageLocation },
  ];
  return columns.filter((column) => hasWeightStandard || column.key !== 'excessWeight');
}

export function getCarDecoration({ carType, hasDueService }: CarListRow): RowDecoration {
  return {
    icon: getCarTypeIcon(carType),
    warning: hasDueService ? { icon: 'wrench', label: 'Service due' } : undefined,
  };
}
