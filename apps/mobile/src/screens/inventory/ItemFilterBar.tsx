import type { ItemFilter } from '@yardbook/core/inventory/queries';
import { NO_CATEGORY_OPTION, useCategoryOptions } from '../../components/useCategoryOptions';
import { Chip } from '../../ui/Chip';
import { ChipBar } from '../../ui/ChipBar';
import { OptionSheet } from '../../ui/OptionSheet';
import { useSheet } from '../../ui/useSheet';

interface ItemFilterBarProps {
  filter: ItemFilter;
  onChange: (changes: ItemFilter) => void;
}

export function ItemFilterBar({ filter, onChange }: ItemFilterBarProps) {
  const { openSheet, sheetProps } = useSheet();
  const { categoryOptions } = useCategoryOptions();
  const options = [
    { value: 'all', label: 'All categories', categoryId: undefined },
    ...categoryOptions.map((option) => ({ ...option, categoryId: option.value })),
    { ...NO_CATEGORY_OPTION, categoryId: null },
  ];
  const selectedOption = options.find(({ categoryId }) => categoryId === filter.categoryId);
  const categoryLabel = filter.categoryId === undefined ? undefined : selectedOption?.label;
  return (
    <>
      <ChipBar>
        <Chip
          label={categoryLabel ?? 'Category'}
          accessibilityLabel={`Category: ${categoryLabel ?? 'All'}`}
          trailingIcon="menu-down"
          isSelected={categoryLabel !== undefined}
          onPress={openSheet}
        />
        <Chip
          role="checkbox"
          label="For sale"
          isSelected={filter.forSale}
          onPress={() => onChange({ forSale: filter.forSale ? undefined : true })}
        />
        <Chip
          role="checkbox"
          label="Needs reorder"
          isSelected={filter.needsReorder}
          onPress={() => onChange({ needsReorder: filter.needsReorder ? undefined : true })}
        />
      </ChipBar>
      <OptionSheet
        {...sheetProps}
        title="Show category"
        options={options}
        value={selectedOption?.value}
        onChange={(value) =>
          onChange({ categoryId: options.find((option) => option.value === value)?.categoryId })
        }
      />
    </>
  );
}
