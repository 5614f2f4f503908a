import type { LinkingOptions } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { StackRoutes } from './routes';

/** No link opens a screen on a phone. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;

export const backButtonOptions: NativeStackNavigationOptions = { headerBackButtonDisplayMode: 'minimal' };

/** Has the next navigator start from its first screen, as it always does on a phone. */
export function forgetRoute(): void {}
