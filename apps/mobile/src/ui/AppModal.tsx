import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '../theme';

export interface AppModalProps {
  title: string;
  isOpen: boolean;
  /** The user asked to close it. */
  onClose: () => void;
  /** It has left the screen. iOS cannot present a dialog or picker any earlier. */
  onDismissed?: () => void;
  children: ReactNode;
}

export function AppModal({ title, isOpen, onClose, onDismissed, children }: AppModalProps) {
  const { colors } = useTheme();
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
      onDismiss={onDismissed}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      {children}
    </Modal>
  );
}
