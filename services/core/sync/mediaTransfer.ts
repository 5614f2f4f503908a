import type { MediaFiles } from '../../media/types';
import type { Account } from '../account';
import type { MediaApi } from '../backendApi';
import { BackendError } from '../backendError';

interface Waiting {
  id: string;
  attempts: number;
}

/** A photo usually follows its record within seconds, but never comes if its phone was lost first. */
function retryDelay(attempts: number): number {
  return Math.min(2 ** attempts * 1000, 2 * 60_000);
}

/** Whether an image reached the server. */
async function transfer(
  account: Account,
  files: MediaFiles,
  api: MediaApi,
  { id, attempts }: Waiting,
): Promise<boolean> {
  const { db } = account;
  // The file decides the way, not the queue: whichever device holds it can give it to the server.
  const body = await files.uploadBody(id);
  try {
    await (body ? api.upload(id, body) : files.save(id, await api.download(id)));
  } catch (error) {
    if (!(error instanceof BackendError)) throw error;
    const isRefused = body !== null && error.isRefusal;
    await db.write(async (sql) => {
      await sql.run(
        'UPDATE media SET transfer = ?, attempts = attempts + 1, retryAt = ?, refusal = ? WHERE id = ?',
        body ? 'upload' : 'download',
        account.now() + retryDelay(attempts),
        isRefused ? error.message : null,
        id,
      );
      if (isRefused) sql.announce('syncState');
    });
    if (error.isPassing) throw error;
    return false;
  }
  await db.write(async (sql) => {
    await sql.run('UPDATE media SET transfer = NULL, attempts = 0, retryAt = 0 WHERE id = ?', id);
    sql.announce(body ? 'syncState' : 'media');
  });
  return body !== null;
}

/**
 * Moves the images that are due, uploads first, and tells whether any went up. After each one, `shouldYield` may end
 * it so that records go ahead.
 */
export async function transferMedia(
  account: Account,
  files: MediaFiles,
  api: MediaApi,
  shouldYield: () => boolean = () => false,
): Promise<boolean> {
  const due = await account.db.read((sql) =>
    sql.all<Waiting>(
      `SELECT id, attempts FROM media WHERE transfer IS NOT NULL AND retryAt <= ? AND refusal IS NULL
        ORDER BY attempts, transfer DESC`,
      account.now(),
    ),
  );
  let uploaded = false;
  for (const waiting of due) {
    if (await transfer(account, files, api, waiting)) uploaded = true;
    if (shouldYield()) break;
  }
  return uploaded;
}
