import { DefaultTheme, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { QuestionHost } from '@/components/dialogs/QuestionHost';
import { MaterialEditorScreen } from '@/screens/materials/MaterialEditorScreen';
import { ProductEditorScreen } from '@/screens/products/ProductEditorScreen';
import { PdfPreviewScreen } from '@/screens/quotes/PdfPreviewScreen';
import { QuoteEditorScreen } from '@/screens/quotes/QuoteEditorScreen';
import { DefaultsEditorScreen } from '@/screens/settings/DefaultsEditorScreen';
import { ProfileEditorScreen } from '@/screens/settings/ProfileEditorScreen';
import { sizedText } from '@/styles/text';
import { LARGE_TEXT, palette, SYSTEM_FONT } from '@/styles/tokens';
import { backButtonOptions } from './platformOptions';
import { ReopeningContainer } from './ReopeningContainer';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { withSyncBanner } from './withSyncBanner';

const Stack = createNativeStackNavigator<StackRoutes>();

const theme: Theme = {
  ...DefaultTheme,
  fonts: {
    regular: { fontFamily: SYSTEM_FONT, fontWeight: '400' },
    medium: { fontFamily: SYSTEM_FONT, fontWeight: '500' },
    bold: { fontFamily: SYSTEM_FONT, fontWeight: '600' },
    heavy: { fontFamily: SYSTEM_FONT, fontWeight: '700' },
  },
  colors: {
    ...DefaultTheme.colors,
    primary: palette.accent,
    background: palette.page,
    card: palette.page,
    text: palette.text,
    border: palette.cardBorder,
  },
};

/** Questions are hosted here, so that one owner's never stays open over the sign-in screen. */
const headerTitleStyle = { fontSize: sizedText('title', LARGE_TEXT.compactScale).style.fontSize };

export function AppNavigator(): ReactElement {
  return (
    <QuestionHost>
      <ReopeningContainer theme={theme}>
        <Stack.Navigator screenOptions={{ ...backButtonOptions, headerTitleStyle }} screenLayout={withSyncBanner}>
          <Stack.Screen
            name="Tabs"
            component={TabNavigator}
            options={{ headerShown: false }}
            layout={({ children }) => children}
          />
          <Stack.Screen name="MaterialEditor" component={MaterialEditorScreen} options={{ title: 'Material' }} />
          <Stack.Screen name="ProductEditor" component={ProductEditorScreen} options={{ title: 'Product' }} />
          <Stack.Screen name="QuoteEditor" component={QuoteEditorScreen} options={{ title: 'Quote' }} />
          <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} options={{ title: 'PDF preview' }} />
          <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} options={{ title: 'Business profile' }} />
          <Stack.Screen name="DefaultsEditor" component={DefaultsEditorScreen} options={{ title: 'Defaults' }} />
        </Stack.Navigator>
      </ReopeningContainer>
    </QuestionHost>
  );
}
