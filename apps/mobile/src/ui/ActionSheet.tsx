import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme';
import { BottomSheet } from './BottomSheet';
import type { IconName } from './Icon';
import { ListGroup } from './ListGroup';
import { ListItem } from './ListItem';
import { useActionAfterDismissal, type SheetProps } from './useSheet';

export interface SheetAction {
  label: string;
  detail?: string;
  icon: IconName;
  isDestructive?: boolean;
  /** Runs after the sheet has closed. */
  onPress: () => void;
}

interface ActionSheetProps extends SheetProps {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps) {
  const { closeAndRun, onDismissed } = useActionAfterDismissal(sheetProps.onClose);
  return (
    <BottomSheet {...sheetProps} onDismissed={onDismissed}>
      <ScrollView contentContainerStyle={styles.content}>
        <ListGroup>
          {actions.map(({ label, onPress, ...itemProps }, index) => (
            <ListItem
              key={index}
              {...itemProps}
              title={label}
              trailing={null}
              onPress={() => closeAndRun(onPress)}
            />
          ))}
        </ListGroup>
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
