import { StyleSheet } from 'react-native';
import { palette, radius, size, space, SYSTEM_FONT, typography } from './tokens';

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
  text: { ...typography.body, fontFamily: SYSTEM_FONT, color: palette.text },
  invalid: { borderColor: palette.error },
});
