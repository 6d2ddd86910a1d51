import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { createStylesHook, spacing } from '../theme';
import { AppText } from './AppText';

/** The centered card of a dialog. */
export function DialogCard({ title, children }: { title: string; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <ScrollView
        style={styles.card}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        {children}
      </ScrollView>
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
    flexGrow: 0,
    width: '100%',
    maxWidth: 400,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.raisedSurface,
  },
  content: { gap: spacing.md, padding: 20 },
}));
