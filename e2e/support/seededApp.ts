import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { Account } from '@/services/core/account';
import { syncOnce } from '@/services/core/sync/syncOnce';
import { openTestAccount } from '@/testing/accounts';
import { clientFor, signIn } from '../../server/testing/httpClient';
import { AppDriver } from './appDriver';

/** Puts an image on the server, and gives its media id. */
export type Upload = (image: Buffer) => Promise<string>;

/** Opens the app on an account that another device has filled through the server. */
export async function openSeeded(
  page: Page,
  url: string,
  seed: (account: Account, upload: Upload) => Promise<unknown>,
) {
  const name = randomUUID();
  const session = await signIn(url, name);
  const client = clientFor(url, session);
  const account = await openTestAccount({ ownerId: session.ownerId });
  await seed(account, async (image) => (await client.upload(randomUUID(), image)).id);
  await syncOnce(account, client);
  await account.db.close();
  const app = new AppDriver(page);
  await app.open(url, name);
  return app;
}
