import { StyleSheet } from 'react-native';
import { Button } from '../ui/Button';
import { ScreenFooter } from '../ui/ScreenFooter';
import { Row } from '../ui/Stack';

interface SaveFooterProps {
  isSaving: boolean;
  onSave: () => void;
  /** Pass it only for a new record. */
  onSaveAndAddAnother?: () => void;
}

export function SaveFooter({ isSaving, onSave, onSaveAndAddAnother }: SaveFooterProps) {
  return (
    <ScreenFooter>
      <Row>
        {onSaveAndAddAnother && (
          <Button
            label="Save and add another"
            variant="secondary"
            onPress={onSaveAndAddAnother}
            style={styles.addAnother}
          />
        )}
        <Button label="Save" isBusy={isSaving} onPress={onSave} style={styles.save} />
      </Row>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({ addAnother: { flexShrink: 1 }, save: { flexGrow: 1 } });
