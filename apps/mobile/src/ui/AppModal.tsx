import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

export interface AppModalProps {
  title: string;
  isOpen: boolean;
  /** The user asked to close it. */
  onClose: () => void;
  /** It is on the screen. Android shows no keyboard for a field that is focused any earlier. */
  onShown?: () => void;
  /** It has left the screen. iOS cannot present a sheet or a picker any earlier. */
  onDismissed?: () => void;
  children: ReactNode;
}

export function Scrim({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onPress}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    />
  );
}

export function AppModal({
  title,
  isOpen,
  onClose,
  onShown,
  onDismissed,
  children,
}: AppModalProps) {
  const wasOpen = useRef(isOpen);
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    // Android never calls the Modal's onDismiss.
    if (Platform.OS === 'android' && wasOpen.current && !isOpen) notifyDismissed();
    wasOpen.current = isOpen;
  }, [isOpen]);

  return (
    <Modal
      visible={isOpen}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
      onShow={onShown}
      onDismiss={onDismissed}
    >
      <Scrim onPress={onClose} />
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  // Blocks touches through the fade-out too, so that none precedes the action that follows it.
  scrim: { pointerEvents: 'auto' },
});
