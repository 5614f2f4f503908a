import type { Kysely } from 'kysely';
import type { TableName } from '@/models/wire';

/** Times are milliseconds since 1970, except a record's own, which stay text. */
export interface Tables {
  owners: { id: string; last_stamp: number; checkpoint: string | null; stored_bytes: number };
  records: {
    owner_id: string;
    id: string;
    /** When the server took this version. No two records of an owner share one. */
    stamp: number;
    bytes: number;
    table_name: TableName;
    updated_at: string;
    edit_id: string;
    closed_at: string | null;
    /** These two are a `StoredRow`'s. */
    media: string;
    json: string;
  };
  commits: { owner_id: string; checkpoint: string };
  media: { owner_id: string; id: string; mime_type: string; content: Buffer };
  sessions: {
    id: string;
    owner_id: string;
    email: string | null;
    session_hash: string;
    session_expires: number;
    refresh_hash: string;
    refresh_expires: number;
    /** The refresh token that the current pair was made from, and the salt that went into it. */
    parent_hash: string;
    salt: string;
  };
  spent_tokens: { hash: string; expires: number };
  migrations: { version: number };
}

export type Store = Kysely<Tables>;
