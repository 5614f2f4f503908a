import type { ReactElement, ReactNode } from 'react';
import { TextScaleLimit } from '@/styles/text';
import { LARGE_TEXT } from '@/styles/tokens';

interface CompactProps {
  children: ReactNode;
}

/** For what stays on screen. Its text grows less, which leaves room for the content and the keyboard. */
export function Compact({ children }: CompactProps): ReactElement {
  return <TextScaleLimit value={LARGE_TEXT.compactScale}>{children}</TextScaleLimit>;
}
