import { DEFAULT_PROFILE, type ProfileInput } from '@/models/profile';
import type { Account } from '../core/account';
import { commitEdit } from '../core/edits';
import { runCheckedChainUpdate } from './chainUpdate';
import { readProfile } from './profileQueries';

const FIELDS = Object.keys(DEFAULT_PROFILE) as (keyof ProfileInput)[];

export function saveProfile(account: Account, input: ProfileInput): Promise<void> {
  return account.db.write(async (sql) => {
    const before = await readProfile(sql);
    // Untouched defaults, saved on a new device, would outrank the real profile that is still on its way.
    if (FIELDS.every((field) => before[field] === input[field])) return;
    await commitEdit(sql, account, 'profiles', account.ownerId, () => input);
    if (before.currency !== input.currency) await runCheckedChainUpdate(sql, { currency: true });
  });
}
