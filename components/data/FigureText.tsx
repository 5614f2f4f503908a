import { useContext, type ComponentProps, type ReactElement } from 'react';
import { TextScaleLimit } from '@/styles/text';
import { size, typography } from '@/styles/tokens';
import { AppText } from '../ui/AppText';

const NUMBER = /\d[\d.,'’\u00a0\u202f]*/g;
const SYMBOL_LENGTH = 1;
/** Of the font size, over digits and their marks, in a system font as wide as DejaVu Sans Bold. */
const CHARACTER_WIDTH = 0.62;

interface FigureTextProps extends ComponentProps<typeof AppText> {
  children: string;
}

/** Sets a long number smaller, since one that is split over two lines reads as another amount. */
export function FigureText({ variant = 'body', ...text }: FigureTextProps): ReactElement {
  const longest = Math.max(0, ...(text.children.match(NUMBER) ?? []).map(({ length }) => length));
  const fitting = size.figure / (CHARACTER_WIDTH * (longest + SYMBOL_LENGTH));
  const limit = Math.max(fitting, typography.small.fontSize) / typography[variant].fontSize;
  return (
    <TextScaleLimit value={Math.min(limit, useContext(TextScaleLimit))}>
      <AppText {...text} variant={variant} />
    </TextScaleLimit>
  );
}
