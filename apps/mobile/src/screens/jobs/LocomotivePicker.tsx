import { useNavigation } from '@react-navigation/native';
import { listLocomotives, type LocomotiveListRow } from '@yardbook/core/locomotives/queries';
import { joinParts } from '@yardbook/core/text/joinParts';
import { formatControl, formatLocomotiveName } from '@yardbook/core/text/labels';
import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { AvailabilityBadge } from '../../components/AvailabilityBadge';
import { NoMatchesView } from '../../components/NoMatchesView';
import { QueryView } from '../../components/QueryView';
import { usePagedQuery } from '../../data/queries';
import { spacing } from '../../theme';
import { BottomSheet } from '../../ui/BottomSheet';
import { Button } from '../../ui/Button';
import { EmptyView } from '../../ui/EmptyView';
import { Icon } from '../../ui/Icon';
import { GroupedRow } from '../../ui/ListGroup';
import { ListItem } from '../../ui/ListItem';
import { SearchField } from '../../ui/SearchField';
import { Fill, Row } from '../../ui/Stack';
import { CheckboxIndicator } from '../../ui/SwitchField';
import { useActionAfterDismissal, type SheetProps } from '../../ui/useSheet';

interface SelectionProps {
  selectedIds: readonly string[];
  /** The stored assignments, which stay selectable when a locomotive is no longer Available. */
  storedIds: readonly string[];
  onToggle: (locomotiveId: string) => void;
}

function LocomotiveOption({
  locomotive,
  selectedIds,
  storedIds,
  onToggle,
}: SelectionProps & { locomotive: LocomotiveListRow }) {
  const { id, availability } = locomotive;
  const isSelected = selectedIds.includes(id);
  const isSelectable = availability === 'Available' || isSelected || storedIds.includes(id);
  return (
    <ListItem
      title={formatLocomotiveName(locomotive)}
      detail={joinParts([locomotive.model, formatControl(locomotive)])}
      role="checkbox"
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={() => onToggle(id)}
      leading={
        isSelectable ? (
          <CheckboxIndicator isOn={isSelected} />
        ) : (
          <Icon name="cancel" size={26} color="iconMuted" />
        )
      }
      trailing={
        availability === 'Available' ? null : <AvailabilityBadge availability={availability} />
      }
    />
  );
}

function LocomotiveOptions(selectionProps: SelectionProps) {
  const [search, setSearch] = useState('');
  const query = usePagedQuery(['locomotives', { search }], (database, page) =>
    listLocomotives(database, { search }, page),
  );
  const emptyView = search ? (
    <NoMatchesView onClearFilters={() => setSearch('')} />
  ) : (
    <EmptyView
      picture="train"
      title="No locomotives yet"
      message="One that you add here joins your roster and this job."
    />
  );
  return (
    <Fill>
      {(search !== '' || query.data?.length !== 0) && (
        <View style={styles.section}>
          <SearchField
            value={search}
            onChange={setSearch}
            placeholder="Road, number, model or address"
          />
        </View>
      )}
      <QueryView query={query}>
        {(locomotives) =>
          locomotives.length === 0 ? (
            emptyView
          ) : (
            <FlatList
              data={locomotives}
              keyExtractor={(locomotive) => locomotive.id}
              windowSize={3}
              onEndReached={query.loadNextPage}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.section}
              renderItem={({ item, index }) => (
                <GroupedRow index={index} rowCount={locomotives.length}>
                  <LocomotiveOption {...selectionProps} locomotive={item} />
                </GroupedRow>
              )}
            />
          )
        }
      </QueryView>
    </Fill>
  );
}

export function LocomotivePicker({
  isOpen,
  onClose,
  ...selectionProps
}: SheetProps & SelectionProps) {
  const navigation = useNavigation();
  const { closeAndRun, onDismissed } = useActionAfterDismissal(onClose);
  const selectedCount = selectionProps.selectedIds.length;
  return (
    <BottomSheet
      title="Assign locomotives"
      isTall
      isOpen={isOpen}
      onClose={onClose}
      onDismissed={onDismissed}
    >
      <LocomotiveOptions {...selectionProps} />
      <Row style={styles.section}>
        <Button
          label="New locomotive"
          variant="secondary"
          onPress={() =>
            closeAndRun(() => navigation.navigate('LocomotiveEditor', { isForJob: true }))
          }
          style={styles.createButton}
        />
        <Button
          label={selectedCount === 0 ? 'Done' : `Done (${selectedCount})`}
          onPress={onClose}
          style={styles.doneButton}
        />
      </Row>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  createButton: { flexShrink: 1 },
  doneButton: { flexGrow: 1 },
});
