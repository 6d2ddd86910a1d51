import { ScrollView, StyleSheet } from 'react-native';
import { HelpSection } from '../components/HelpSection';
import { FAILURE_HELP_SECTIONS } from '../help/failure';
import { useServices } from '../services/ServicesContext';
import { spacing } from '../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { RoundButton } from '../ui/RoundButton';
import { useSheet } from '../ui/useSheet';

export function FailureHelpButton({ error }: { error: unknown }) {
  const { appVersion } = useServices();
  const { openSheet, sheetProps } = useSheet();
  return (
    <>
      <RoundButton icon="help" label="Help for this screen" onPress={openSheet} />
      <BottomSheet {...sheetProps} title="What to try">
        <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
          {FAILURE_HELP_SECTIONS.map((section) => (
            <HelpSection key={section.heading} {...section} />
          ))}
          <HelpSection
            heading="If you ask for help, include this"
            text={`Yardbook ${appVersion}\n${String(error)}`}
          />
        </ScrollView>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
