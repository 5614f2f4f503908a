import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormScroll } from '@/hooks/core/useFormScroll';
import type { Submission } from '@/hooks/core/useSubmit';
import { palette, size, space } from '@/styles/tokens';
import { FormContext, type FormControls, type InsertText } from '../form/FormContext';
import { QuantityKeys } from '../form/QuantityKeys';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Row } from './Row';

interface EditorLayoutProps {
  submission: Pick<Submission, 'attempt' | 'failure'>;
  /** The one figure that stays in sight. */
  headline?: { label: string; value: string };
  actions: ReactNode;
  children: ReactNode;
}

/** A scrolling form over a fixed footer, both clear of the keyboard. */
export function EditorLayout({
  submission: { attempt, failure },
  headline,
  actions,
  children,
}: EditorLayoutProps): ReactElement {
  const { scrollRef, contentRef, scrollProps, reveal, revealFocused } = useFormScroll();
  const [keys, setKeys] = useState<{ insert: InsertText } | null>(null);
  // Each error's effect runs before this one, in the form's order, so the first to ask is the topmost.
  const revealed = useRef(false);
  useEffect(() => {
    revealed.current = false;
  }, [attempt]);
  const fieldBlurred = useCallback(
    (insert: InsertText | null) => setKeys((shown) => (shown?.insert === insert ? null : shown)),
    [],
  );
  const controls = useMemo<FormControls>(
    () => ({
      attempt,
      revealError: (view) => {
        if (!revealed.current) reveal(view, size.textArea + size.tap);
        revealed.current = true;
      },
      fieldFocused: (insert) => {
        setKeys(insert && { insert });
        revealFocused();
      },
      fieldBlurred,
    }),
    [attempt, reveal, revealFocused, fieldBlurred],
  );

  // The keyboard's position is given in the window's terms, so it matters how much lies above this screen.
  const [height, setHeight] = useState(0);
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const above = useSafeAreaFrame().height - height - tabBarHeight;
  const homeBar = useSafeAreaInsets().bottom * (tabBarHeight ? 0 : 1);

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={above - homeBar} style={styles.screen}>
        <ScrollView ref={scrollRef} {...scrollProps} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <FormContext value={controls}>{children}</FormContext>
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: space.sm + homeBar }]}>
          {failure && !failure.field ? <Notice tint="danger" message={failure.message} /> : null}
          {headline ? (
            <Row spread style={styles.headline}>
              {keys ? <QuantityKeys insert={keys.insert} /> : null}
              <AppText variant="label">{headline.label}</AppText>
              <AppText variant="section" color={palette.accent} style={styles.figure} testID="headline">
                {headline.value}
              </AppText>
            </Row>
          ) : null}
          {actions}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.page },
  content: { gap: space.lg, padding: space.lg },
  footer: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
  headline: { minHeight: size.tap },
  figure: { flexGrow: 1, textAlign: 'right' },
});
