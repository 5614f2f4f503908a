import type { Material } from './material';
import type { Product } from './product';
import type { BusinessProfile } from './profile';
import type { Quote } from './quote';
import type { RowBatches } from './rowBatches';

export interface RecordsByTable {
  profiles: BusinessProfile;
  materials: Material;
  products: Product;
  quotes: Quote;
}

export type TableName = keyof RecordsByTable;

export const TABLE_NAMES = ['profiles', 'materials', 'products', 'quotes'] as const satisfies TableName[];

/** A quote travels with its lines, and a product with its recipe. */
export type SyncRecord = { [Name in TableName]: { table: Name } & RecordsByTable[Name] }[TableName];

export const WIRE_LIMITS = {
  pushRecords: 500,
  pushBytes: 4 * 1024 * 1024,
  imageBytes: 2 * 1024 * 1024,
} as const;

/**
 * Every sync reply names the owner's newest commit (null before the first), and every request repeats the last one
 * that the device was told. A server that does not know it was restored from a backup, and answers 409 `restored`.
 */
interface SyncReply {
  checkpoint: string | null;
  serverTime: string;
}

export interface PushRequest {
  records: SyncRecord[];
  checkpoint?: string | null;
}

export interface PushReply extends SyncReply {
  /** Repeated and superseded records count as accepted. */
  accepted: string[];
  /** The server's version of each pushed record that it outranks. */
  superseded: SyncRecord[];
  refused: { id: string; reason: string }[];
}

export interface PullRequest {
  /** A `cursor` from an earlier reply. Left out on the first pull. */
  since?: string;
  checkpoint?: string;
}

export interface PullPosition extends SyncReply {
  /** A time that the server issued. Null while the owner has no records. */
  cursor: string | null;
  /** How many records follow this page. */
  remaining: number;
}

export interface PullReply extends PullPosition {
  records: SyncRecord[];
}

/** The same page with `as=rows`, which is three fifths of the size and goes into a device's database as it is. */
export interface RowsReply extends PullPosition {
  rows: RowBatches;
}

/** The two calls that the app makes, to the backend or its stand-in. */
export interface SyncApi {
  push(request: PushRequest): Promise<PushReply>;
  pullRows(request: PullRequest): Promise<RowsReply>;
}

/** `GET /auth/config`. */
export interface AuthConfig {
  googleClientId: string | null;
  /** Whether `POST /auth/local` issues ID tokens, which only local mode does. */
  local: boolean;
}

/** `POST /auth/google`. The token's nonce is the SHA-256 of `secret`, in lower-case hex. */
export interface SignInRequest {
  idToken: string;
  secret: string;
}

/** The reply of `POST /auth/google` and `POST /auth/refresh`. */
export interface SessionReply {
  /** A UUID that follows from the Google account, so that it survives a restore. */
  ownerId: string;
  email: string | null;
  sessionToken: string;
  refreshToken: string;
  serverTime: string;
}

/** The reply of `POST /media?id=<uuid>`, whose multipart body holds one part, `file`. */
export interface MediaReply {
  id: string;
  url: string;
}

export interface ErrorReply {
  error: string;
  message: string;
}

/** Where the sign-in return page sends a phone, with Google's answer in the fragment. */
export const APP_SIGN_IN_ADDRESS = 'materialsquoting://sign-in';
