import { Button } from './Button';
import { EmptyView } from './EmptyView';

interface ErrorViewProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorView({ title = 'This didn’t load', message, onRetry }: ErrorViewProps) {
  return (
    <EmptyView picture="alert-outline" title={title} message={message}>
      <Button label="Try again" variant="secondary" onPress={onRetry} />
    </EmptyView>
  );
}
