import type { AccessibilityProps } from 'react-native';

/** Exposes `actions` in the actions menu of VoiceOver and TalkBack. */
export function createAccessibilityActionProps(
  actions: readonly { label: string; onPress: () => void }[],
): AccessibilityProps {
  return {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      actions.find(({ label }) => label === nativeEvent.actionName)?.onPress(),
  };
}
