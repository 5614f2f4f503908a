import type { Reader } from './database';

/** What this device knows that no record says. */
export interface DeviceState {
  highestQuoteNumber: number;
  /** Milliseconds to add to the device's clock to get the server's. */
  clockOffset: number;
  cursor: string | null;
  checkpoint: string | null;
}

export async function readDeviceState(sql: Reader): Promise<DeviceState> {
  const [state] = await sql.all<DeviceState>('SELECT * FROM device_state');
  if (!state) throw new Error('The database has no device state.');
  return state;
}
