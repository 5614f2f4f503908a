import type { ViewStyle } from 'react-native';

/** For one of very many tiles in a form. Only a browser needs telling: a phone lays out just what changed. */
export const offscreen: Record<'skipped' | 'laidOut', ViewStyle> = { skipped: {}, laidOut: {} };
