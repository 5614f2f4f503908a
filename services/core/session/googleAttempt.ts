/** One visit to Google. The secret never leaves the device except to our own backend. */
export interface GoogleAttempt {
  clientId: string;
  state: string;
  secret: string;
}

export interface GoogleReturn extends GoogleAttempt {
  /** The address that the app was reopened at, with Google's answer in its fragment. */
  url: string;
}
