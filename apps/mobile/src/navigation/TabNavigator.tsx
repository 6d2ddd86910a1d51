import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { useReorderCount } from '../screens/inventory/useReorderCount';
import { JobsScreen } from '../screens/jobs/JobsScreen';
import { LayoutScreen } from '../screens/layout/LayoutScreen';
import { MoreScreen } from '../screens/more/MoreScreen';
import { RosterScreen } from '../screens/roster/RosterScreen';
import { fonts, useTheme } from '../theme';
import { Icon, type IconName } from '../ui/Icon';
import { usePreloadCount } from './preloading';
import type { TabRoutes } from './routes';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_BAR_HEIGHT = 56;
const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Roster: 'train',
  Jobs: 'clipboard-text-outline',
  Layout: 'source-branch',
  Inventory: 'package-variant-closed',
  More: 'dots-horizontal',
};

const TAB_NAMES = Object.keys(TAB_ICONS);

function createReorderBadgeOptions(reorderCount: number) {
  if (reorderCount === 0) return {};
  return {
    tabBarBadge: reorderCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : reorderCount,
    tabBarAccessibilityLabel: `Inventory, ${reorderCount} to reorder`,
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const reorderCount = useReorderCount();
  const lastPreloadedIndex = usePreloadCount(TAB_NAMES.length - 1);
  return (
    <Tabs.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        lazy: TAB_NAMES.indexOf(route.name) > lastPreloadedIndex,
        tabBarAccessibilityLabel: route.name,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 11, lineHeight: 14 },
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: {
          end: -14,
          fontFamily: fonts.bold,
          fontSize: 11,
          color: colors.onPrimary,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            name={TAB_ICONS[route.name]}
            size={24}
            color={focused ? 'primaryText' : 'textSecondary'}
          />
        ),
      })}
    >
      <Tabs.Screen name="Roster" component={RosterScreen} />
      <Tabs.Screen name="Jobs" component={JobsScreen} />
      <Tabs.Screen name="Layout" component={LayoutScreen} />
      <Tabs.Screen
        name="Inventory"
        component={InventoryScreen}
        options={createReorderBadgeOptions(reorderCount)}
      />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}
