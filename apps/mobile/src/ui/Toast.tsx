import { createContext, useCallback, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, spacing } from '../theme';
import { useRequiredContext } from '../useRequiredContext';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 3000;
/** Clears the tab bar and a footer button. */
const BOTTOM_OFFSET = 84;

const ToastContext = createContext<((message: string) => void) | null>(null);

/** For confirmations. Errors use a dialog, which stays until it has been read. */
export function useShowToast() {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string } | null>(null);
  const showToast = useCallback((message: string) => setToast({ message }), []);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: insets.bottom }}
          style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
        >
          <View style={styles.toast}>
            <Icon name="check" size={18} color="onPrimary" />
            <AppText variant="control" color="onPrimary" numberOfLines={3} style={styles.message}>
              {toast.message}
            </AppText>
          </View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.feature,
    backgroundColor: colors.toastSurface,
  },
  message: { flexShrink: 1 },
}));
