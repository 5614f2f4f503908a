import Sqlite from 'better-sqlite3';
import type { Connection, SqlValue } from '@/services/core/database';

/** expo-sqlite's async API on better-sqlite3, so that tests run real SQL. */
export function openNodeConnection(file: string = ':memory:'): Connection {
  const sqlite = new Sqlite(file);
  return {
    execAsync: async (source) => void sqlite.exec(source),
    runAsync: async (source, params) => sqlite.prepare(source).run(params),
    getAllAsync: async <Row>(source: string, params: SqlValue[]) => sqlite.prepare(source).all(params) as Row[],
    closeAsync: async () => void sqlite.close(),
  };
}
