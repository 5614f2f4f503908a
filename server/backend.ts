import type { Store } from './database/tables';
import type { Settings } from './settings';

export interface Backend {
  store: Store;
  settings: Settings;
  now(): number;
}
