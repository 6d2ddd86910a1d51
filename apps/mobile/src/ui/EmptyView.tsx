import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, radii, spacing } from '../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useIsNarrow } from './useIsNarrow';

interface EmptyViewProps {
  /** An icon name, shown standing on a length of track, or a drawing. */
  picture: IconName | { drawing: ReactNode };
  title: string;
  message?: string;
  /** The buttons. */
  children?: ReactNode;
}

const TIE_COUNT = 11;

export function EmptyView({ picture, title, message, children }: EmptyViewProps) {
  const styles = useStyles();
  const iconSize = useIsNarrow() ? 52 : 88;
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {typeof picture === 'string' ? (
        <View style={styles.picture}>
          <Icon name={picture} size={iconSize} color="iconMuted" />
          <View style={styles.rail} />
          <View style={styles.ties}>
            {Array.from({ length: TIE_COUNT }, (_, index) => (
              <View key={index} style={styles.tie} />
            ))}
          </View>
        </View>
      ) : (
        picture.drawing
      )}
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" style={styles.message}>
          {message}
        </AppText>
      )}
      <View style={styles.actions}>{children}</View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    paddingBottom: 64,
  },
  picture: { width: 200, alignItems: 'center' },
  rail: {
    alignSelf: 'stretch',
    height: 3,
    borderRadius: radii.full,
    backgroundColor: colors.iconMuted,
  },
  ties: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'space-around' },
  tie: { width: 9, height: 4, backgroundColor: colors.outline },
  title: { marginTop: spacing.md, textAlign: 'center' },
  message: { maxWidth: 340, textAlign: 'center' },
  actions: { minWidth: 220, gap: spacing.sm, marginTop: spacing.md },
}));
