/** Set when the app is built. A build variant refuses to build without it. */
export function backendAddress(): string {
  return (process.env.EXPO_PUBLIC_BACKEND_URL ?? '').replace(/\/+$/, '');
}
