import type { ReactNode } from 'react';
import { AppText } from './AppText';
import { Fill, Row } from './Stack';

/** `children` go at the right, usually a link button. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row>
      <Fill>
        <AppText variant="overline" color="textSecondary" role="heading">
          {title}
        </AppText>
      </Fill>
      {children}
    </Row>
  );
}
