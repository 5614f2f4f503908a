import { homedir } from 'node:os';
import { join, resolve } from 'node:path';
import { z } from 'zod';

export type Mode = 'local' | 'production';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl: string | null;
  googleClientId: string | null;
  /** In lower case. Null lets every Google account in. */
  allowedEmails: string[] | null;
  trustedProxies: string[];
  storageBytes: number;
  signInsPerMinute: number;
  logLevel: string;
}

const listOf = (item: z.ZodType<string, string>): z.ZodType<string[], string> =>
  z
    .string()
    .transform((text): string[] => text.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(z.array(item).min(1, 'Name at least one, or leave it unset'));

const environment = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'Must start with postgres://')
    .optional(),
  GOOGLE_CLIENT_ID: z.string().optional(),
  ALLOWED_EMAILS: listOf(z.email()).optional(),
  TRUSTED_PROXIES: listOf(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Not an address or range')).default([]),
  OWNER_STORAGE_MB: z.coerce.number().positive().default(1024),
  SIGN_INS_PER_MINUTE: z.coerce.number().int().positive().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).optional(),
});

function userDataFolder(env: NodeJS.ProcessEnv): string {
  if (process.platform === 'win32') return env.LOCALAPPDATA || join(homedir(), 'AppData', 'Local');
  if (process.platform === 'darwin') return join(homedir(), 'Library', 'Application Support');
  return env.XDG_DATA_HOME || join(homedir(), '.local', 'share');
}

export function readSettings(mode: Mode, env: NodeJS.ProcessEnv): Settings {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) throw new Error(error.issues.map((issue) => `${String(issue.path[0])}: ${issue.message}`).join('\n'));
  const isLocal = mode === 'local';
  return {
    host: isLocal ? '127.0.0.1' : data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR ?? join(userDataFolder(env), 'materials-quoting')),
    databaseUrl: data.DATABASE_URL ?? null,
    googleClientId: data.GOOGLE_CLIENT_ID ?? null,
    allowedEmails: data.ALLOWED_EMAILS ?? null,
    trustedProxies: data.TRUSTED_PROXIES,
    storageBytes: Math.floor(data.OWNER_STORAGE_MB * 1024 * 1024),
    // In local mode every caller has the same address.
    signInsPerMinute: data.SIGN_INS_PER_MINUTE ?? (isLocal ? 10_000 : 30),
    logLevel: data.LOG_LEVEL ?? (isLocal ? 'warn' : 'info'),
  };
}
