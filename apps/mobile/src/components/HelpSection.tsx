import { AppText } from '../ui/AppText';
import { Column } from '../ui/Stack';

export function HelpSection({ heading, text }: { heading: string; text: string }) {
  return (
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {heading}
      </AppText>
      <AppText color="textSecondary" selectable>
        {text}
      </AppText>
    </Column>
  );
}
