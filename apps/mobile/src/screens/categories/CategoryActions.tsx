import { deleteCategory } from '@yardbook/core/categories/commands';
import type { CategoryUsage } from '@yardbook/core/categories/queries';
import { CategoryNameSheet } from '../../components/CategoryNameSheet';
import { useFormatter } from '../../data/preferences';
import { useConfirmedDelete } from '../../forms/useConfirmedDelete';
import { ActionSheet } from '../../ui/ActionSheet';
import { useShowToast } from '../../ui/Toast';
import { useSheet, type SheetProps } from '../../ui/useSheet';
import { formatUsage } from './formatUsage';

export function CategoryActions({
  category,
  ...sheetProps
}: SheetProps & { category: CategoryUsage }) {
  const showToast = useShowToast();
  const nameSheet = useSheet();
  const usage = formatUsage(category, useFormatter(), ' and ');
  const deleteAction = useConfirmedDelete({
    recordName: category.name,
    consequence: usage ? `Its ${usage} will be kept, with no category.` : 'Nothing uses it.',
    deleteRecord: (context) => deleteCategory(context, category.id),
  });
  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={category.name}
        actions={[
          { label: 'Rename', icon: 'pencil-outline', onPress: nameSheet.openSheet },
          deleteAction,
        ]}
      />
      <CategoryNameSheet
        {...nameSheet.sheetProps}
        category={category}
        onSaved={({ name }) => showToast(`${name} saved`)}
      />
    </>
  );
}
