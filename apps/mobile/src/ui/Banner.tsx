import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme, type Tone } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  positive: 'check-circle-outline',
  caution: 'alert-outline',
  critical: 'alert-circle-outline',
  informative: 'information-outline',
  neutral: 'information-outline',
};

interface BannerProps {
  tone: Tone;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

export function Banner({ tone, message, icon = TONE_ICONS[tone], action }: BannerProps) {
  const { colors } = useTheme();
  const color = `${tone}Text` as const;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Fill`] }]}>
      <Icon name={icon} size={20} color={color} />
      <AppText color={color} aria-live="polite" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="bodyStrong" color={color} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  message: { flex: 1, fontSize: 14, paddingVertical: 10 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { fontSize: 14, textAlign: 'right' },
});
