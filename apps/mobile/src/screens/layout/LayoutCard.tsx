import { useNavigation } from '@react-navigation/native';
import type { LayoutInput } from '@yardbook/core/layout/schema';
import { joinParts } from '@yardbook/core/text/joinParts';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../data/preferences';
import { COMPACT_FONT_SCALE_LIMIT } from '../../theme';
import { AppText } from '../../ui/AppText';
import { FeatureCard } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { RoundButton } from '../../ui/RoundButton';
import { Column, Fill, Row } from '../../ui/Stack';
import { CountSummary, type LocationCounts } from './CountSummary';

function formatSize({ widthCm, lengthCm }: LayoutInput, formatLength: (cm: number) => string) {
  if (widthCm !== null && lengthCm !== null)
    return `${formatLength(widthCm)} × ${formatLength(lengthCm)}`;
  if (widthCm !== null) return `${formatLength(widthCm)} wide`;
  return lengthCm === null ? '' : `${formatLength(lengthCm)} long`;
}

export function LayoutCard({ layout, totals }: { layout: LayoutInput; totals?: LocationCounts }) {
  const navigation = useNavigation();
  const { formatLength } = useFormatter();
  const overline = joinParts([layout.scale, layout.gauge, layout.era]);
  const details = joinParts([formatSize(layout, formatLength), layout.notes]);
  const isBlank = !layout.name && !overline && !details;
  return (
    <FeatureCard>
      <Row gap="md" style={styles.heading}>
        <Fill>
          <Column gap="xs">
            {overline !== '' && (
              <AppText variant="overline" color="textSecondary" style={styles.overline}>
                {overline}
              </AppText>
            )}
            <AppText
              variant="display"
              numberOfLines={3}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
              style={styles.name}
            >
              {layout.name || 'Your layout'}
            </AppText>
            {(isBlank || details !== '') && (
              <AppText variant="caption" color="textSecondary" numberOfLines={4}>
                {isBlank ? 'Add its name, scale, size and era.' : details}
              </AppText>
            )}
          </Column>
        </Fill>
        <RoundButton
          icon="pencil-outline"
          label="Edit layout"
          variant="raised"
          onPress={() => navigation.navigate('LayoutEditor')}
        />
      </Row>
      {totals && (
        <>
          <Divider />
          <CountSummary counts={totals} />
        </>
      )}
    </FeatureCard>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  // Case is significant in scale names such as HOn3 and in units.
  overline: { textTransform: 'none', fontSize: 12, letterSpacing: 0.5 },
  name: { fontSize: 24, lineHeight: 30 },
});
