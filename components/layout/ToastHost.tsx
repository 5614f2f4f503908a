import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider } from 'react-native-toast-notifications';
import { elevation, palette, radius, size, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';
import { Compact } from './Compact';

const ABOVE_ADD_BUTTON = size.tabBar + space.xxl + size.addButton + space.sm;

interface ToastHostProps {
  children: ReactNode;
}

export function ToastHost({ children }: ToastHostProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastProvider
      offsetBottom={bottom + ABOVE_ADD_BUTTON}
      renderToast={({ message, onHide }) => (
        <Pressable accessible={false} tabIndex={-1} onPress={onHide} style={styles.toast}>
          <Compact>
            <AppText variant="small" color={palette.onAccent} role="status">
              {message}
            </AppText>
          </Compact>
        </Pressable>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: size.dialog,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.text,
    ...elevation.floating,
  },
});
