import type { LayoutTotals } from '@yardbook/core/layout/queries';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../../theme';
import { AppText } from '../../ui/AppText';
import { Row } from '../../ui/Stack';

export type LocationCounts = Pick<LayoutTotals, 'turnoutCount' | 'trackCount' | 'structureCount'>;

const FIGURES = [
  { key: 'turnoutCount', noun: 'turnout', label: 'Turnouts' },
  { key: 'trackCount', noun: 'track', label: 'Tracks' },
  { key: 'structureCount', noun: 'structure', label: 'Structures' },
] as const;

/** The three large figures of a feature card. */
export function CountSummary({ counts }: { counts: LocationCounts }) {
  const { formatCount, formatNumber } = useFormatter();
  return (
    <Row wraps style={styles.row}>
      {FIGURES.map(({ key, noun, label }) => (
        <View
          key={key}
          accessible
          role="group"
          aria-label={formatCount(counts[key], noun)}
          style={styles.figure}
        >
          <AppText variant="display" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
            {formatNumber(counts[key])}
          </AppText>
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '28%' },
});
