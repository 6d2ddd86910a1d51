import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HEADING_FONT_SCALE_LIMIT, spacing } from '../theme';
import { AppText } from './AppText';
import { Fill, Row } from './Stack';

interface RecordSummaryProps {
  thumbnail: ReactNode;
  name: string;
  description: string;
  /** A badge or a link button below the description. */
  children?: ReactNode;
}

/** The head of the locomotive, car and item editors. */
export function RecordSummary({ thumbnail, name, description, children }: RecordSummaryProps) {
  return (
    <Row gap="md">
      {thumbnail}
      <Fill style={styles.text}>
        <AppText
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={HEADING_FONT_SCALE_LIMIT}
        >
          {name}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {description}
        </AppText>
        {children}
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { alignItems: 'flex-start', gap: spacing.xs } });
