import { normalizeText, splitSearchTerms } from '@yardbook/core/text/normalization';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Icon } from './Icon';
import { GroupedRow } from './ListGroup';
import { ListItem } from './ListItem';
import type { Option } from './options';
import { SearchField } from './SearchField';
import { useActionAfterDismissal, type SheetProps } from './useSheet';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface OptionSheetProps<T extends string> extends SheetProps {
  title: string;
  options: readonly Option<T>[];
  value: T | null | undefined;
  onChange?: (value: T) => void;
  /** As `onChange`, but after the sheet has closed, so that it can open a dialog or a sheet. */
  onDismissedWithValue?: (value: T) => void;
  emptyMessage?: string;
  /** Offers to create a missing record. Runs after the sheet has closed. */
  createAction?: { label: string; onPress: () => void };
}

function filterOptions<T extends string>(options: readonly Option<T>[], search: string) {
  const terms = splitSearchTerms(search);
  return options.filter(({ label, detail = '' }) =>
    terms.every((term) => normalizeText(`${label} ${detail}`).includes(term)),
  );
}

export function OptionSheet<T extends string>({
  options,
  value,
  onChange,
  onDismissedWithValue,
  emptyMessage = 'Nothing to choose from yet.',
  createAction,
  ...sheetProps
}: OptionSheetProps<T>) {
  const [search, setSearch] = useState('');
  const { closeAndRun, onDismissed } = useActionAfterDismissal(sheetProps.onClose);
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const matchingOptions = filterOptions(options, search);
  return (
    <BottomSheet
      {...sheetProps}
      isTall={isSearchable}
      onDismissed={() => {
        setSearch('');
        onDismissed();
      }}
    >
      {isSearchable && (
        <View style={styles.section}>
          <SearchField value={search} onChange={setSearch} placeholder="Search" />
        </View>
      )}
      <FlatList
        data={matchingOptions}
        keyExtractor={(option) => option.value}
        initialNumToRender={MIN_SEARCHABLE_OPTION_COUNT + 4}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.section}
        ListEmptyComponent={
          <AppText color="textSecondary">{search ? 'No matches.' : emptyMessage}</AppText>
        }
        renderItem={({ item: option, index }) => (
          <GroupedRow index={index} rowCount={matchingOptions.length}>
            <ListItem
              title={option.label}
              detail={option.detail}
              role="radio"
              aria-checked={option.value === value}
              trailing={option.value === value ? <Icon name="check" color="primaryText" /> : null}
              onPress={() => {
                onChange?.(option.value);
                closeAndRun(() => onDismissedWithValue?.(option.value));
              }}
            />
          </GroupedRow>
        )}
      />
      {createAction && (
        <View style={styles.section}>
          <Button
            label={createAction.label}
            icon="plus"
            variant="secondary"
            onPress={() => closeAndRun(createAction.onPress)}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
