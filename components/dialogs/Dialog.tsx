import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { elevation, palette, radius, size, space } from '@/styles/tokens';
import { AppText } from '../ui/AppText';

interface DialogProps {
  title: string;
  /** Above the title. */
  emblem?: ReactNode;
  /** Takes the height on offer, for a list. */
  tall?: boolean;
  onDismiss: () => void;
  children: ReactNode;
}

/** Open for as long as it is rendered. It does not animate, since iOS drops a modal that opens while one is closing. */
export function Dialog({ title, emblem, tall, onDismiss, children }: DialogProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
          <View style={[styles.panel, tall && styles.tall]} onAccessibilityEscape={onDismiss}>
            {emblem ? <View style={styles.emblem}>{emblem}</View> : null}
            <AppText variant="title" role="heading" centered numberOfLines={4} style={styles.title}>
              {title}
            </AppText>
            {children}
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: palette.scrim },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  panel: {
    width: '100%',
    maxWidth: size.dialog,
    flexShrink: 1,
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.tile,
    backgroundColor: palette.page,
    ...elevation.floating,
  },
  tall: { height: size.sheet },
  title: { flexShrink: 0 },
  emblem: { alignItems: 'center' },
});
