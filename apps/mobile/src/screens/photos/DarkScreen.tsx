import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps } from 'react';
import { Screen } from '../../components/Screen';
import { darkTheme, ThemeContext } from '../../theme';

/** A Screen that is dark in both themes, so that its surroundings do not tint the photo. */
export function DarkScreen(props: ComponentProps<typeof Screen>) {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={darkTheme}>
      {isFocused && <StatusBar style="light" />}
      <Screen {...props} />
    </ThemeContext>
  );
}
