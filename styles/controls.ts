import { StyleSheet, type TextInputProps } from 'react-native';
import { sizedText } from './text';
import { palette, radius, size, space, SYSTEM_FONT } from './tokens';

const INPUT_TEXT = sizedText('body');

export const inputProps = {
  placeholderTextColor: palette.secondary,
  maxFontSizeMultiplier: INPUT_TEXT.maxFontSizeMultiplier,
} as const satisfies TextInputProps;

/** The box that every kind of input shares. */
export const controlStyles = StyleSheet.create({
  box: {
    minHeight: size.control,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: palette.inputBorder,
    borderRadius: radius.control,
    backgroundColor: palette.page,
  },
  text: { ...INPUT_TEXT.style, fontFamily: SYSTEM_FONT, color: palette.text, outlineColor: palette.accent },
  invalid: { borderColor: palette.error },
});
