import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../theme';
import { AppText } from './AppText';
import { useContentPadding } from './ContentColumn';
import { RoundButton } from './RoundButton';
import { Fill, Row } from './Stack';

/** On a narrower phone, an enlarged word such as "Inventory" would break beside the buttons. */
const MIN_WIDTH_FOR_TITLE_SCALING = 375;
/** On a narrower phone, a two-word title would wrap between Back and two buttons. */
const MIN_WIDTH_FOR_FULL_SIZE_TITLE = 350;

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Absent on a tab, which has the large title. */
  onBack?: () => void;
  children: ReactNode;
}

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps) {
  const { width } = useWindowDimensions();
  return (
    <Row style={[styles.header, useContentPadding()]}>
      {onBack && <RoundButton icon="chevron-left" label="Back" onPress={onBack} />}
      <Fill style={onBack ? styles.titleAfterBack : styles.tabTitle}>
        <AppText
          variant={onBack ? 'heading' : 'display'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={width < MIN_WIDTH_FOR_TITLE_SCALING ? 1 : COMPACT_FONT_SCALE_LIMIT}
          style={onBack && width < MIN_WIDTH_FOR_FULL_SIZE_TITLE && styles.smallTitle}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle}
          </AppText>
        )}
      </Fill>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.md, paddingBottom: spacing.md },
  titleAfterBack: { marginLeft: spacing.xs },
  smallTitle: { fontSize: 17, lineHeight: 22 },
  // As tall as a title with a subtitle, so that the content does not shift when counts load.
  tabTitle: { minHeight: 52, justifyContent: 'center' },
});
