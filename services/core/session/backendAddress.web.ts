/** The backend serves the web app. */
export function backendAddress(): string {
  return window.location.origin;
}
