import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE_LIMIT, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Fill } from './Stack';
import { Touchable, type TouchableProps } from './Touchable';

interface ListItemProps extends Pick<
  TouchableProps,
  'onPress' | 'role' | 'aria-checked' | 'disabled'
> {
  title: string;
  detail?: string | null;
  /** Short text at the right, such as a count. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

export function ListItem({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  ...touchableProps
}: ListItemProps) {
  const enabledColor = isDestructive ? 'criticalText' : 'textPrimary';
  const color = touchableProps.disabled ? 'textSecondary' : enabledColor;
  const showsChevron = touchableProps.onPress !== undefined && trailing === undefined;
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <Fill>
        <AppText variant="bodyMedium" color={color} numberOfLines={3}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={5}>
            {detail}
          </AppText>
        ) : null}
      </Fill>
      {value !== undefined && (
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {value}
        </AppText>
      )}
      {showsChevron ? <Icon name="chevron-right" size={20} color="iconMuted" /> : trailing}
    </>
  );
  if (!touchableProps.onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable {...touchableProps} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  value: { maxWidth: '45%', textAlign: 'right' },
});
