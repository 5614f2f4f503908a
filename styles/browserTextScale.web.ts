const USUAL_FONT_SIZE = 16;

/** react-native-web sets text in pixels and reports a font scale of 1, whatever font size the browser is set to. */
export const BROWSER_TEXT_SCALE: number =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_SIZE;
