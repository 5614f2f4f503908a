import { useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormControls } from '@/hooks/core/useFormControls';
import { useFormScroll } from '@/hooks/core/useFormScroll';
import type { Submission } from '@/hooks/core/useSubmit';
import { useTextScale } from '@/styles/text';
import { palette, size, space } from '@/styles/tokens';
import { FigureText } from '../data/FigureText';
import { FormContext, RefusedContext } from '../form/FormContext';
import { QuantityKeys } from '../form/QuantityKeys';
import { AppText } from '../ui/AppText';
import { Notice } from '../ui/Notice';
import { Compact } from './Compact';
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
  const scroll = useFormScroll();
  const { scrollRef, contentRef, scrollProps } = scroll;
  const { controls, insert } = useFormControls(attempt, scroll);
  const hasLargeText = useTextScale() > 1;

  // The keyboard's position is given in the window's terms, so it matters how much lies above this screen.
  const [height, setHeight] = useState(0);
  const above = useSafeAreaFrame().height - height;
  const homeBar = useSafeAreaInsets().bottom;

  return (
    <View style={styles.screen} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={above - homeBar} style={styles.screen}>
        <ScrollView ref={scrollRef} {...scrollProps} keyboardShouldPersistTaps="handled">
          <View ref={contentRef} collapsable={false} style={styles.content}>
            <FormContext value={controls}>
              <RefusedContext value={failure !== null}>{children}</RefusedContext>
            </FormContext>
          </View>
        </ScrollView>
        <View style={[styles.footer, { paddingBottom: space.sm + homeBar }]}>
          <Compact>
            {failure && !failure.field ? <Notice tint="danger" message={failure.message} /> : null}
            {headline ? (
              <Row wrap style={styles.headline}>
                {insert ? <QuantityKeys insert={insert} /> : null}
                {insert && hasLargeText ? null : <AppText variant="label">{headline.label}</AppText>}
                <FigureText variant="section" color={palette.accent} style={styles.figure} testID="headline">
                  {headline.value}
                </FigureText>
              </Row>
            ) : null}
            {actions}
          </Compact>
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
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
  },
  headline: { minHeight: size.tap, alignContent: 'center' },
  figure: { flexGrow: 1, textAlign: 'right' },
});
