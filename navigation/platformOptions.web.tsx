import { useNavigation, type LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/buttons/IconButton';
import { palette } from '@/styles/tokens';
import type { StackRoutes } from './routes';
import './coveredScreens.css';

// What is typed stays out of the address, and an address cannot put text into a form.
const withoutEdits = { parse: { edits: () => undefined }, stringify: { edits: () => '' } };

/** Each screen has an address, so that the browser's Back and Reload do what they do elsewhere. */
export const linking: LinkingOptions<StackRoutes> | undefined = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Dashboard: 'dashboard',
          Quotes: 'quotes',
          Products: 'products',
          Materials: 'materials',
          Settings: 'settings',
        },
      },
      MaterialEditor: { path: 'materials/edit/:id?', ...withoutEdits },
      ProductEditor: { path: 'products/edit/:id?', ...withoutEdits },
      QuoteEditor: 'quotes/edit/:id?',
      PdfPreview: 'quotes/pdf/:id',
      ProfileEditor: 'settings/profile',
      DefaultsEditor: 'settings/defaults',
    },
  },
};

function BackButton(): ReactElement {
  const navigation = useNavigation();
  return <IconButton icon="arrow-back" label="Back" color={palette.text} onPress={() => navigation.goBack()} />;
}

/** The library's own back button is 30 wide in a browser. */
export const backButtonOptions: NativeStackNavigationOptions = { headerLeft: () => <BackButton /> };

export function forgetRoute(): void {
  window.history.replaceState(null, '', '/');
}
