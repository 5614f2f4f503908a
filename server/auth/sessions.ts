import { createHmac, randomBytes, randomUUID } from 'node:crypto';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import type { SessionReply } from '@/models/wire';
import type { Backend } from '../backend';
import { ensureOwner } from '../database/owners';
import type { Tables } from '../database/tables';
import { ReplyError } from '../replyError';
import { SERVER_LIMITS } from '../limits';
import type { Settings } from '../settings';
import { sha256 } from './hashing';
import { tokenRefusal, type Identity } from './idTokens';

type Session = Tables['sessions'];
type Tokens = Pick<SessionReply, 'sessionToken' | 'refreshToken'>;

const randomToken = (): string => randomBytes(32).toString('base64url');

/** The same parent and salt give the same pair, so a repeated refresh gets the reply that was lost. */
function tokensFrom(parent: string, salt: string): Tokens {
  const derive = (use: string): string => createHmac('sha256', parent).update(`${use} ${salt}`).digest('base64url');
  return { sessionToken: derive('session'), refreshToken: derive('refresh') };
}

function tokenColumns(parent: string, salt: string, now: number): Omit<Session, 'id' | 'owner_id' | 'email'> {
  const { sessionToken, refreshToken } = tokensFrom(parent, salt);
  return {
    session_hash: sha256(sessionToken),
    session_expires: now + SERVER_LIMITS.sessionMs,
    refresh_hash: sha256(refreshToken),
    refresh_expires: now + SERVER_LIMITS.refreshMs,
    parent_hash: sha256(parent),
    salt,
  };
}

function replyFor({ owner_id, email, salt }: Session, parent: string, now: number): SessionReply {
  return { ownerId: owner_id, email, ...tokensFrom(parent, salt), serverTime: new Date(now).toISOString() };
}

/** Checked on every call, so that taking an address off the list also ends its sessions. */
function refuseUnlisted({ allowedEmails }: Settings, email: string | null): void {
  if (allowedEmails && !(email && allowedEmails.includes(email))) {
    throw new ReplyError(401, 'notAllowed', 'This Google account is not allowed on this server.');
  }
}

const sessionEnded = (): ReplyError => new ReplyError(401, 'unauthorized', 'Sign in again.');

function refreshedBy(token: string): (row: ExpressionBuilder<Tables, 'sessions'>) => Expression<SqlBool> {
  const hash = sha256(token);
  return (row) => row.or({ refresh_hash: hash, parent_hash: hash });
}

export async function startSession({ store, settings, now }: Backend, identity: Identity): Promise<SessionReply> {
  const { ownerId, email, tokenHash, tokenExpires } = identity;
  refuseUnlisted(settings, email);
  await store.deleteFrom('spent_tokens').where('expires', '<', now()).execute();
  await store.deleteFrom('sessions').where('refresh_expires', '<', now()).execute();
  return store.transaction().execute(async (trx) => {
    const isFirstUse = await trx
      .insertInto('spent_tokens')
      .values({ hash: tokenHash, expires: tokenExpires })
      .onConflict((conflict) => conflict.doNothing())
      .returning('hash')
      .executeTakeFirst();
    if (!isFirstUse) throw tokenRefusal();
    await ensureOwner(trx, ownerId);
    const parent = randomToken();
    const session = { id: randomUUID(), owner_id: ownerId, email, ...tokenColumns(parent, randomToken(), now()) };
    await trx.insertInto('sessions').values(session).execute();
    return replyFor(session, parent, now());
  });
}

/** A refresh token lasts until its successor has been used. */
export function refreshSession({ store, settings, now }: Backend, refreshToken: string): Promise<SessionReply> {
  return store.transaction().execute(async (trx) => {
    // An update, for its lock: two refreshes that race must end with one pair.
    const session = await trx
      .updateTable('sessions')
      .set((row) => ({ salt: row.ref('salt') }))
      .where(refreshedBy(refreshToken))
      .where('refresh_expires', '>', now())
      .returningAll()
      .executeTakeFirst();
    if (!session) throw sessionEnded();
    refuseUnlisted(settings, session.email);
    const isRepeat = session.parent_hash === sha256(refreshToken);
    const columns = tokenColumns(refreshToken, isRepeat ? session.salt : randomToken(), now());
    await trx.updateTable('sessions').set(columns).where('id', '=', session.id).execute();
    return replyFor({ ...session, ...columns }, refreshToken, now());
  });
}

export async function endSession({ store }: Backend, refreshToken: string): Promise<void> {
  await store.deleteFrom('sessions').where(refreshedBy(refreshToken)).execute();
}

export async function ownerOfSession({ store, settings, now }: Backend, authorization: string = ''): Promise<string> {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw sessionEnded();
  const session = await store
    .selectFrom('sessions')
    .select(['owner_id', 'email'])
    .where('session_hash', '=', sha256(token))
    .where('session_expires', '>', now())
    .executeTakeFirst();
  if (!session) throw sessionEnded();
  refuseUnlisted(settings, session.email);
  return session.owner_id;
}
