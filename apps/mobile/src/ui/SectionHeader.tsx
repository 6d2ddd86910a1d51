import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Row } from './Stack';

/** `children`, usually a link button, go at the right, or below when they do not fit. */
export function SectionHeader({ title, children }: { title: string; children?: ReactNode }) {
  return (
    <Row wraps>
      <AppText variant="overline" color="textSecondary" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexShrink: 1 } });
