import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Keyboard, StyleSheet } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { Scrim, type AppModalProps } from './AppModal';

const FADE_DURATION_MS = 150;

/**
 * Replaces AppModal for dialogs on iOS. UIKit refuses to present a Modal while a sheet or a system
 * picker is presented, and React Native then never shows or dismisses it. This adds a view to the
 * window instead, which is always possible. Mount it open; it does not reopen.
 */
export function WindowOverlay({ isOpen, onClose, onDismissed, children }: AppModalProps) {
  const [opacity] = useState(() => new Animated.Value(0));
  const notifyDismissed = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (!isOpen) {
      notifyDismissed();
      return;
    }
    // The keyboard has its own window, above this one.
    Keyboard.dismiss();
    const fadeIn = Animated.timing(opacity, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: true,
    });
    fadeIn.start();
    return () => fadeIn.stop();
  }, [isOpen, opacity]);

  if (!isOpen) return null;
  return (
    <FullWindowOverlay>
      <Animated.View onAccessibilityEscape={onClose} style={[StyleSheet.absoluteFill, { opacity }]}>
        <Scrim onPress={onClose} />
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}
