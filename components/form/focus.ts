/** Props for a view whose buttons must not take the focus from a field. On a phone, buttons never do. */
export const keepFocus: object = {};

/** So that typing replaces a number. */
export const SELECTS_ON_FOCUS: boolean = true;
