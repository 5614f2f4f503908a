/** What every synced record carries. A line has its own id, and takes the rest from its product or quote. */
export interface Stamps {
  id: string;
  ownerId: string;
  /** `Date.toISOString()` form, as every time in a record is, so that times sort as text. */
  createdAt: string;
  updatedAt: string;
  /** Random for each edit. It names the version and breaks ties. */
  editId: string;
  deleted: boolean;
}

export interface Version {
  updatedAt: string;
  editId: string;
  closedAt?: string | null;
}

/** The order of versions that the app and the server share. False for the same version. */
export function outranks(challenger: Version, holder: Version): boolean {
  if (challenger.closedAt && holder.closedAt) {
    if (challenger.closedAt !== holder.closedAt) return challenger.closedAt < holder.closedAt;
  } else if (challenger.closedAt || holder.closedAt) {
    return Boolean(challenger.closedAt);
  } else if (challenger.updatedAt !== holder.updatedAt) {
    return challenger.updatedAt > holder.updatedAt;
  }
  return challenger.editId > holder.editId;
}

/** An edit outranks the version that it was made on, whatever the device's clock says. */
export function editTime(now: number, previous: Version | null): string {
  return new Date(previous ? Math.max(now, Date.parse(previous.updatedAt) + 1) : now).toISOString();
}
