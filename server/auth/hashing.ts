import { createHash } from 'node:crypto';

export function sha256(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** A version 8 UUID. It is not stored anywhere first, so it is the same after a restore. */
export function ownerIdOf(subject: string): string {
  return sha256(`materials-quoting owner ${subject}`).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );
}
