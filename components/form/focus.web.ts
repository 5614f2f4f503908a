export const keepFocus: object = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };

// react-native-web selects a tick after the focus, which can swallow the first digit.
export const SELECTS_ON_FOCUS: boolean = false;
