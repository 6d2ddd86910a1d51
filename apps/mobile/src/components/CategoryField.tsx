import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { OptionSheet } from '../ui/OptionSheet';
import { SelectField } from '../ui/SelectField';
import { useSheet } from '../ui/useSheet';
import { CategoryNameSheet } from './CategoryNameSheet';
import { NO_CATEGORY_OPTION, useCategoryOptions } from './useCategoryOptions';

/** Edits `categoryId` of the surrounding FormProvider, and can create a category. */
export function CategoryField() {
  const { field } = useController<{ categoryId: string | null }>({ name: 'categoryId' });
  const { categoryOptions, errorMessage } = useCategoryOptions();
  const optionSheet = useSheet();
  const nameSheet = useSheet();
  return (
    <View>
      <SelectField
        label="Category"
        placeholder={NO_CATEGORY_OPTION.label}
        valueLabel={categoryOptions.find((option) => option.value === field.value)?.label}
        error={errorMessage}
        onPress={optionSheet.openSheet}
      />
      <OptionSheet
        {...optionSheet.sheetProps}
        title="Category"
        options={[NO_CATEGORY_OPTION, ...categoryOptions]}
        value={field.value ?? NO_CATEGORY_OPTION.value}
        onChange={(value) => field.onChange(value === NO_CATEGORY_OPTION.value ? null : value)}
        createAction={{ label: 'New category', onPress: nameSheet.openSheet }}
      />
      <CategoryNameSheet {...nameSheet.sheetProps} onSaved={({ id }) => field.onChange(id)} />
    </View>
  );
}
