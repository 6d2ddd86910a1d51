import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useQueryClient } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { refetchFocusedQueries } from '../data/queries';
import { useDraftRecovery } from '../startup/useDraftRecovery';
import { useTheme } from '../theme';
import type { RootRoutes, StackRoutes } from './routes';
import { STACK_SCREENS } from './stackScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

const STACK_ENTRIES = Object.entries(STACK_SCREENS) as [keyof StackRoutes, ComponentType][];

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const queryClient = useQueryClient();
  const navigationRef = useNavigationContainerRef<RootRoutes>();
  const recoverDraft = useDraftRecovery(navigationRef);
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const navigationColors = {
    primary: colors.primaryText,
    background: colors.background,
    card: colors.background,
    border: colors.outline,
    notification: colors.primary,
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => void recoverDraft()}
      onStateChange={() => void refetchFocusedQueries(queryClient)}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, ...navigationColors } }}
      documentTitle={{ formatter: () => 'Yardbook' }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ENTRIES.map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
