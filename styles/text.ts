import { createContext, useContext } from 'react';
import { useWindowDimensions, type TextStyle } from 'react-native';
import { BROWSER_TEXT_SCALE } from './browserTextScale';
import { LARGE_TEXT, typography } from './tokens';

export type TextVariant = keyof typeof typography;

/** How far the text below it follows the device's text size. Under 1, it shrinks the text. */
export const TextScaleLimit = createContext<number>(LARGE_TEXT.scale);

interface SizedText {
  style: Pick<TextStyle, 'fontWeight'> & { fontSize: number };
  maxFontSizeMultiplier: number;
}

/** A phone obeys the multiplier and a browser the style, and both arrive at the same size. */
export function sizedText(variant: TextVariant, limit: number = LARGE_TEXT.scale): SizedText {
  const { fontSize } = typography[variant];
  const most = Math.min(limit, LARGE_TEXT.fontSize / fontSize);
  return {
    style: { ...typography[variant], fontSize: fontSize * Math.min(BROWSER_TEXT_SCALE, most) },
    maxFontSizeMultiplier: Math.max(1, most),
  };
}

/** How much larger than usual body text is here. */
export function useTextScale(): number {
  return Math.min(useWindowDimensions().fontScale * BROWSER_TEXT_SCALE, useContext(TextScaleLimit));
}
