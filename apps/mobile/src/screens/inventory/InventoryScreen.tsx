import { useNavigation } from '@react-navigation/native';
import { ITEM_SORTS, listItems } from '@yardbook/core/inventory/queries';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { NoMatchesView } from '../../components/NoMatchesView';
import { PagedRecordList } from '../../components/PagedRecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useSetting } from '../../data/settingsCache';
import { spacing } from '../../theme';
import { Button } from '../../ui/Button';
import { ContentColumn } from '../../ui/ContentColumn';
import { EmptyView } from '../../ui/EmptyView';
import { createOptions } from '../../ui/options';
import { RoundButton } from '../../ui/RoundButton';
import { SearchField } from '../../ui/SearchField';
import { SortButton } from '../../ui/SortButton';
import { useIsNarrow } from '../../ui/useIsNarrow';
import { InventoryTotals } from './InventoryTotals';
import { ItemFilterBar } from './ItemFilterBar';
import { ItemRow } from './ItemRow';
import { useInventoryTotalsQuery } from './queries';
import { useItemFilter } from './useItemFilter';

const sortSchema = z.enum(ITEM_SORTS);
const SORT_OPTIONS = createOptions(ITEM_SORTS, {
  name: 'Name',
  value: 'Highest value',
  quantity: 'Lowest quantity',
  category: 'Category',
  storage: 'Storage location',
});

export function InventoryScreen() {
  const navigation = useNavigation();
  const { formatCount, formatNumber } = useFormatter();
  const isNarrow = useIsNarrow();
  const { filter, isFiltered, setFilter, updateFilter } = useItemFilter();
  const [sort, setSort] = useSetting('itemSort', sortSchema, 'name');
  const sortedFilter = { ...filter, sort };
  const { data: totals } = useInventoryTotalsQuery();
  const { data: filterTotals } = useInventoryTotalsQuery(filter);
  const matchTotals = isFiltered ? filterTotals : undefined;
  const hasItems = totals !== undefined && totals.itemCount > 0;

  const addItem = () => navigation.navigate('ItemEditor', {});

  function getSubtitle() {
    if (!hasItems) return undefined;
    const allItems = formatCount(totals.itemCount, 'item');
    return matchTotals ? `${formatNumber(matchTotals.itemCount)} of ${allItems}` : allItems;
  }

  const totalCards = hasItems && (
    <InventoryTotals
      totalValue={(matchTotals ?? totals).totalValue}
      isFiltered={matchTotals !== undefined}
      reorderCount={totals.reorderCount}
      onShowReorderItems={() => setFilter({ needsReorder: true })}
    />
  );

  return (
    <Screen
      title="Inventory"
      subtitle={getSubtitle()}
      isTab
      actions={<RoundButton icon="plus" label="New item" variant="primary" onPress={addItem} />}
    >
      {hasItems && (
        <ContentColumn>
          {!isNarrow && totalCards}
          <SearchField
            value={filter.search ?? ''}
            onChange={(search) => updateFilter({ search: search || undefined })}
            placeholder="Name, category or storage"
          >
            <SortButton options={SORT_OPTIONS} value={sort} onChange={setSort} />
          </SearchField>
          <ItemFilterBar filter={filter} onChange={updateFilter} />
        </ContentColumn>
      )}
      <PagedRecordList
        queryKey={['items', sortedFilter]}
        readPage={(database, page) => listItems(database, sortedFilter, page)}
        filter={sortedFilter}
        appearance="grouped"
        // On a small screen the totals scroll away, to leave room for the rows.
        header={isNarrow ? <View style={styles.listHeader}>{totalCards}</View> : undefined}
        renderRow={(item) => <ItemRow item={item} showsCategory={sort === 'category'} />}
        emptyView={
          hasItems ? (
            <NoMatchesView onClearFilters={() => setFilter({})} />
          ) : (
            <EmptyView picture="package-variant" title="Add your first item">
              <Button label="Add item" onPress={addItem} />
              <Button
                label="Import an inventory"
                variant="link"
                onPress={() => navigation.navigate('Import', { target: 'inventory' })}
              />
            </EmptyView>
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingBottom: spacing.sm } });
