import type { ViewStyle } from 'react-native';

// A skipped tile keeps the height that it last had. One not yet seen stands in at about a tile's height.
const laidOut = { containIntrinsicHeight: 'auto 180px' };

/** A browser would lay out and paint every tile at each keystroke. */
export const offscreen = {
  skipped: { ...laidOut, contentVisibility: 'auto' } as ViewStyle,
  laidOut: laidOut as ViewStyle,
};
