import { DatabaseVersionError } from '@yardbook/core/errors';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeError } from '../errors/describeError';
import { spacing } from '../theme';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmptyView } from '../ui/EmptyView';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenLayout } from '../ui/ScreenLayout';
import { Column } from '../ui/Stack';
import { FailureHelpButton } from './FailureHelpButton';
import { SaveCopyButton, type CopyOutcome } from './SaveCopyButton';
import { ThemeProvider } from './ThemeProvider';

const KEEP_APP_ADVICE = 'Don’t remove the app: that would remove your records with it.';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a failed start or a render error. It offers no reset. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps) {
  const [copyOutcome, setCopyOutcome] = useState<CopyOutcome | null>(null);
  return (
    <ThemeProvider choice="system">
      <ScreenLayout>
        <ScreenHeader title="Yardbook">
          <FailureHelpButton error={error} />
        </ScreenHeader>
        {copyOutcome && (
          <View style={styles.outcome}>
            <Banner {...copyOutcome} />
          </View>
        )}
        <EmptyView
          picture="alert-outline"
          title={error instanceof DatabaseVersionError ? 'Update Yardbook' : title}
          message={`${describeError(error)} ${KEEP_APP_ADVICE}`}
        >
          <Column gap="sm">
            <Button label="Try again" onPress={onRetry} />
            <SaveCopyButton onOutcome={setCopyOutcome} />
          </Column>
        </EmptyView>
      </ScreenLayout>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingHorizontal: spacing.lg },
});
