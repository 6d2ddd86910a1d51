import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, HEADING_FONT_SCALE_LIMIT, radii, spacing } from '../theme';
import { AppText } from './AppText';

interface DialogCardProps {
  title: string;
  /** They stay visible while the title and `children` scroll. */
  buttons: ReactNode;
  children: ReactNode;
}

/** The centered card of a dialog. */
export function DialogCard({ title, buttons, children }: DialogCardProps) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.card}>
        <ScrollView
          persistentScrollbar
          alwaysBounceVertical={false}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          <AppText
            variant="heading"
            role="heading"
            maxFontSizeMultiplier={HEADING_FONT_SCALE_LIMIT}
          >
            {title}
          </AppText>
          {children}
        </ScrollView>
        <View style={styles.buttons}>{buttons}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
    pointerEvents: 'box-none',
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 400,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raisedSurface,
  },
  body: { flexGrow: 0 },
  content: { gap: spacing.md, padding: 20, paddingBottom: spacing.xs },
  buttons: { gap: spacing.sm, padding: 20, paddingTop: spacing.lg },
}));
