import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui/Icon';
import { DashboardScreen } from '@/screens/dashboard/DashboardScreen';
import { MaterialsScreen } from '@/screens/materials/MaterialsScreen';
import { ProductsScreen } from '@/screens/products/ProductsScreen';
import { QuotesScreen } from '@/screens/quotes/QuotesScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { useTextScale } from '@/styles/text';
import { LARGE_TEXT, palette, size, space, typography } from '@/styles/tokens';
import type { TabRoutes } from './routes';
import { withSyncBanner } from './withSyncBanner';

const Tabs = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Dashboard: 'bar-chart',
  Quotes: 'request-quote',
  Products: 'sell',
  Materials: 'inventory-2',
  Settings: 'settings',
};

export function TabNavigator(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const titleScale = Math.min(useTextScale(), LARGE_TEXT.compactScale);
  const optionsFor = (name: keyof TabRoutes): BottomTabNavigationOptions => ({
    // The header's height is fixed, and the library has no limit for its title.
    headerTitleAllowFontScaling: false,
    headerTitleStyle: { fontSize: typography.title.fontSize * titleScale },
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ color }) => <Icon name={ICONS[name]} color={color} />,
    tabBarInactiveTintColor: palette.secondary,
    tabBarLabelPosition: 'below-icon',
    // In a wide font, "Dashboard" needs the tab's padding too.
    tabBarLabelStyle: { ...typography.caption, marginHorizontal: -space.xs, maxWidth: '120%' },
    // Five labels share one row, which larger text would only cut short.
    tabBarAllowFontScaling: false,
    tabBarStyle: { height: size.tabBar + bottom },
  });
  return (
    <Tabs.Navigator screenOptions={({ route }) => optionsFor(route.name)} screenLayout={withSyncBanner}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Quotes" component={QuotesScreen} />
      <Tabs.Screen name="Products" component={ProductsScreen} />
      <Tabs.Screen name="Materials" component={MaterialsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
