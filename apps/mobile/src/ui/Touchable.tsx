import { NavigationContext } from '@react-navigation/native';
import { useContext, type Ref } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { PRESSED_STYLE } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** A Pressable that dims while pressed and is a button unless given another role. */
export function Touchable({ style, role = 'button', onPress, ...pressableProps }: TouchableProps) {
  // Undefined outside a route, as in a dialog.
  const navigation = useContext(NavigationContext);

  function handlePress(event: GestureResponderEvent) {
    // A screen still receives touches after it has navigated. A second tap would then pop another
    // screen, or change the `id` parameter of the editor that is opening.
    if (navigation === undefined || navigation.isFocused()) onPress?.(event);
  }

  return (
    <Pressable
      {...pressableProps}
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
    />
  );
}
