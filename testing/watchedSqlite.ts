import type { Account } from '@/services/core/account';
import type { Connection, SqlValue } from '@/services/core/database';
import { openNodeConnection } from './nodeSqlite';

/** A real connection that shows each statement to `before`, which may throw to make it fail. */
export function openWatchedConnection(before: (source: string, params: SqlValue[]) => void, file?: string): Connection {
  const real = openNodeConnection(file);
  const watched = <Result>(source: string, params: SqlValue[], run: () => Promise<Result>): Promise<Result> =>
    Promise.resolve()
      .then(() => before(source, params))
      .then(run);
  return {
    ...real,
    execAsync: (source) => watched(source, [], () => real.execAsync(source)),
    runAsync: (source, params) => watched(source, params, () => real.runAsync(source, params)),
    getAllAsync: (source, params) => watched(source, params, () => real.getAllAsync(source, params)),
  };
}

/** Every row of every table, as text. */
export function dumpOf({ db }: Account): Promise<string> {
  return db.read(async (sql) => {
    const rows = [];
    for (const { name } of await sql.all<{ name: string }>("SELECT name FROM sqlite_schema WHERE type = 'table'")) {
      rows.push(name, await sql.all(`SELECT * FROM ${name}`));
    }
    return JSON.stringify(rows, null, 1);
  });
}
