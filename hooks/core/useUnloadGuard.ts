/** Has a browser ask before its tab closes or reloads. A phone has no such moment. */
export function useUnloadGuard(_active: boolean): void {}
