import { DatabaseVersionError } from '@yardbook/core/errors';
import { describeError } from '../errors/describeError';
import { ErrorView } from '../ui/ErrorView';
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScreenLayout } from '../ui/ScreenLayout';
import { FailureHelpButton } from './FailureHelpButton';
import { ThemeProvider } from './ThemeProvider';

const KEEP_APP_ADVICE = 'Don’t remove the app: that would remove your records with it.';

interface FailureScreenProps {
  title: string;
  error: unknown;
  onRetry: () => void;
}

/** Replaces the whole app after a failed start or a render error. It offers no reset. */
export function FailureScreen({ title, error, onRetry }: FailureScreenProps) {
  return (
    <ThemeProvider choice="system">
      <ScreenLayout>
        <ScreenHeader title="Yardbook">
          <FailureHelpButton error={error} />
        </ScreenHeader>
        <ErrorView
          title={error instanceof DatabaseVersionError ? 'Update Yardbook' : title}
          message={`${describeError(error)} ${KEEP_APP_ADVICE}`}
          onRetry={onRetry}
        />
      </ScreenLayout>
    </ThemeProvider>
  );
}
