import { DEFAULT_PROFILE, type ProfileInput } from '@/models/profile';
import { jsonObject, selectObjects } from '../core/bulkSql';
import type { Reader } from '../core/database';

const PROFILE = jsonObject(Object.keys(DEFAULT_PROFILE));

/** The defaults until the owner first changes one. */
export async function readProfile(sql: Reader): Promise<ProfileInput> {
  return (await selectObjects<ProfileInput>(sql, PROFILE, 'profiles'))[0] ?? DEFAULT_PROFILE;
}
