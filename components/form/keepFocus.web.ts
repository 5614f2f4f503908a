export const keepFocus: object = { onMouseDown: (event: MouseEvent): void => event.preventDefault() };
