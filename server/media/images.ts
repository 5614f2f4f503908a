import type { Backend } from '../backend';
import { logCommit, withOwnerLock } from '../database/owners';
import type { Store, Tables } from '../database/tables';
import { ReplyError } from '../replyError';

export type Image = Pick<Tables['media'], 'mime_type' | 'content'>;

export function readImage(store: Store, ownerId: string, id: string): Promise<Image | undefined> {
  return store
    .selectFrom('media')
    .select(['mime_type', 'content'])
    .where('owner_id', '=', ownerId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** An id keeps its first image for good, because closed quotes name it. */
export function saveImage({ store, settings }: Backend, ownerId: string, id: string, image: Image): Promise<void> {
  return withOwnerLock(store, ownerId, async (trx, owner) => {
    const held = await readImage(trx, ownerId, id);
    if (held?.content.equals(image.content)) return;
    if (held) throw new ReplyError(409, 'idTaken', 'A different image already has this id.');
    await trx
      .insertInto('media')
      .values({ owner_id: ownerId, id, ...image })
      .execute();
    // A commit like a push, so that devices notice a restore that lost only an image.
    const change = { addedBytes: image.content.length, lastStamp: owner.last_stamp };
    await logCommit(trx, owner, change, settings.storageBytes);
  });
}
