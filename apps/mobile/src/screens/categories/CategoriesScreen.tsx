import { listCategoryUsage, type CategoryUsage } from '@yardbook/core/categories/queries';
import { useState } from 'react';
import { CategoryNameSheet } from '../../components/CategoryNameSheet';
import { RecordList } from '../../components/RecordList';
import { Screen } from '../../components/Screen';
import { useFormatter } from '../../data/preferences';
import { useDatabaseQuery } from '../../data/queries';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { Icon } from '../../ui/Icon';
import { ListItem } from '../../ui/ListItem';
import { RoundButton } from '../../ui/RoundButton';
import { useShowToast } from '../../ui/Toast';
import { useSheet } from '../../ui/useSheet';
import { CategoryActions } from './CategoryActions';
import { formatUsage } from './formatUsage';

export function CategoriesScreen() {
  const formatter = useFormatter();
  const showToast = useShowToast();
  const categoriesQuery = useDatabaseQuery(['categoryUsage'], listCategoryUsage);
  const nameSheet = useSheet();
  const actionSheet = useSheet();
  const [selectedCategory, setSelectedCategory] = useState<CategoryUsage>();
  const categoryCount = categoriesQuery.data?.length;

  return (
    <Screen
      title="Categories"
      subtitle={
        categoryCount ? formatter.formatCount(categoryCount, 'category', 'categories') : undefined
      }
      actions={
        <RoundButton
          icon="plus"
          label="New category"
          variant="primary"
          onPress={nameSheet.openSheet}
        />
      }
    >
      <RecordList
        query={categoriesQuery}
        appearance="grouped"
        renderRow={(category) => (
          <ListItem
            icon="tag-outline"
            title={category.name}
            detail={formatUsage(category, formatter, ' · ') || 'Not used yet'}
            trailing={<Icon name="dots-horizontal" size={20} color="textSecondary" />}
            onPress={() => {
              setSelectedCategory(category);
              actionSheet.openSheet();
            }}
          />
        )}
        emptyView={
          <EmptyView picture="tag-multiple-outline" title="Group your items and tasks">
            <Button label="Add category" onPress={nameSheet.openSheet} />
          </EmptyView>
        }
      />
      <CategoryNameSheet
        {...nameSheet.sheetProps}
        onSaved={({ name }) => showToast(`${name} saved`)}
      />
      {selectedCategory && (
        <CategoryActions
          key={selectedCategory.id}
          {...actionSheet.sheetProps}
          category={selectedCategory}
        />
      )}
    </Screen>
  );
}
