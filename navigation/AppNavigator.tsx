import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { MaterialEditorScreen } from '@/screens/materials/MaterialEditorScreen';
import { ProductEditorScreen } from '@/screens/products/ProductEditorScreen';
import { QuoteEditorScreen } from '@/screens/quotes/QuoteEditorScreen';
import { palette } from '@/styles/tokens';
import { backButtonOptions, linking } from './platformOptions';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme: Theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.cardBorder,
  },
};

export function AppNavigator(): ReactElement {
  return (
    <NavigationContainer theme={theme} linking={linking}>
      <Stack.Navigator screenOptions={backButtonOptions}>
        <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />
        <Stack.Screen name="MaterialEditor" component={MaterialEditorScreen} options={{ title: 'Material' }} />
        <Stack.Screen name="ProductEditor" component={ProductEditorScreen} options={{ title: 'Product' }} />
        <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} options={{ title: 'Quote' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
