import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tints, type Tint } from '@/styles/tokens';
import { FigureText } from '../data/FigureText';

interface NoticeProps {
  tint: Tint;
  message: string;
  /** What the owner can do about it. */
  children?: ReactNode;
}

export function Notice({ tint, message, children }: NoticeProps): ReactElement {
  return (
    <View style={[styles.notice, { backgroundColor: tints[tint].ground }]}>
      <FigureText
        variant="small"
        color={tints[tint].text}
        role={tint === 'danger' ? 'alert' : undefined}
        aria-live="polite"
      >
        {message}
      </FigureText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.sm, padding: space.md, borderRadius: radius.control },
});
