import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, radii, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';

export function StatusBadge({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Fill`] }]}>
      <View style={[styles.dot, { backgroundColor: colors[`${tone}Text`] }]} />
      <AppText
        variant="badge"
        color={`${tone}Text`}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  dot: { width: 6, height: 6, borderRadius: radii.full },
  label: { flexShrink: 1 },
});
