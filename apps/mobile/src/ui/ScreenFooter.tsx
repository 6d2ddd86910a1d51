import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../theme';
import { useContentPadding } from './ContentColumn';

/** Holds a screen's main buttons and stays above the keyboard. It is the screen's last child. */
export function ScreenFooter({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View style={[styles.footer, contentPadding]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
}));
