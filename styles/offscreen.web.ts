import type { ViewStyle } from 'react-native';

/** A browser would lay out and paint every tile at each keystroke. One not yet seen stands in at about a tile's height. */
export const skippedOffscreen = { contentVisibility: 'auto', containIntrinsicHeight: 'auto 180px' } as ViewStyle;
