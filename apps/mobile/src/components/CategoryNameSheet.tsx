import { useMutation, useQueryClient } from '@tanstack/react-query';
import { saveCategory } from '@yardbook/core/categories/commands';
import type { Category } from '@yardbook/core/categories/schema';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, type TextInput } from 'react-native';
import { useCoreContext } from '../data/coreContext';
import { describeError } from '../errors/describeError';
import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { TextField } from '../ui/TextField';
import type { SheetProps } from '../ui/useSheet';

interface CategoryNameSheetProps extends SheetProps {
  /** The category to rename. Without it the sheet creates one. */
  category?: Category;
  onSaved: (category: Category) => void;
}

/** Text that was typed but not saved is still there when the sheet opens again. */
export function CategoryNameSheet({ category, onSaved, ...sheetProps }: CategoryNameSheetProps) {
  const context = useCoreContext();
  const queryClient = useQueryClient();
  const { playHaptic } = useServices();
  const [typedName, setTypedName] = useState<string>();
  const inputRef = useRef<TextInput>(null);
  const isSubmitting = useRef(false);
  const name = typedName ?? category?.name ?? '';

  // Not useCoreMutation, because the error belongs under the field instead of in a dialog.
  const { mutate, reset, error, isPending } = useMutation({
    mutationFn: () => saveCategory(context, name, category?.id),
    onSuccess: async (savedCategory) => {
      await queryClient.invalidateQueries();
      playHaptic('success');
      sheetProps.onClose();
      onSaved(savedCategory);
    },
    onError: () => {
      isSubmitting.current = false;
    },
  });

  function submitName() {
    if (isSubmitting.current) return;
    isSubmitting.current = true;
    mutate();
  }

  function clearSubmittedName() {
    if (isSubmitting.current) setTypedName(undefined);
    isSubmitting.current = false;
  }

  return (
    <BottomSheet
      {...sheetProps}
      title={category ? 'Rename category' : 'New category'}
      onShown={() => inputRef.current?.focus()}
      onDismissed={clearSubmittedName}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <TextField
          ref={inputRef}
          label="Category name"
          value={name}
          error={error ? describeError(error) : undefined}
          returnKeyType="done"
          onChangeText={(text) => {
            setTypedName(text);
            reset();
          }}
          onSubmitEditing={submitName}
        />
        <Button label="Save category" isBusy={isPending} onPress={submitName} />
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
