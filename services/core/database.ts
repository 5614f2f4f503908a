import { migrate } from './migrations';

export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface Connection {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface Reader {
  all<Row>(source: string, ...params: SqlValue[]): Promise<Row[]>;
}

/** `records`: what screens show has changed. `edit`: the owner changed it, so there is something to push. */
export type Topic = 'records' | 'edit' | 'syncState' | 'media';

export interface Transaction extends Reader {
  run(source: string, ...params: SqlValue[]): Promise<void>;
  /** Subscribers hear of it after the commit, and not at all after a rollback. */
  announce(topic: Topic): void;
}

// With one connection a write-ahead log would only write each page twice. SQLCipher must be told the page size at every
// opening, so it is a stored format. The cache holds a whole page of a pull.
const SETTINGS = `PRAGMA page_size = 16384; PRAGMA journal_mode = TRUNCATE; PRAGMA synchronous = FULL;
  PRAGMA cache_size = -8192; PRAGMA temp_store = MEMORY`;

/** One connection and one queue: expo-sqlite lets overlapping transactions run into each other. */
export class Database {
  private last: Promise<unknown> = Promise.resolve();
  private readonly listeners = new Set<(topic: Topic) => void>();
  private readonly reader: Reader;

  private constructor(private readonly connection: Connection) {
    this.reader = { all: (source, ...params) => connection.getAllAsync(source, params) };
  }

  static async open(connection: Connection): Promise<Database> {
    try {
      await connection.execAsync(SETTINGS);
      const database = new Database(connection);
      await database.write(migrate);
      return database;
    } catch (error) {
      await connection.closeAsync();
      throw error;
    }
  }

  read<Result>(work: (sql: Reader) => Promise<Result>): Promise<Result> {
    return this.enqueue(() => work(this.reader));
  }

  /** All of `work` or none of it. It must not call `read` or `write`, which would wait for it. */
  async write<Result>(work: (sql: Transaction) => Promise<Result>): Promise<Result> {
    const { connection } = this;
    const topics = new Set<Topic>();
    const result = await this.enqueue(async () => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const outcome = await work({
          ...this.reader,
          run: async (source, ...params) => void (await connection.runAsync(source, params)),
          announce: (topic) => void topics.add(topic),
        });
        await connection.execAsync('COMMIT');
        return outcome;
      } catch (error) {
        // After a full disk SQLite has already rolled back, and that complaint would hide the cause.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
      }
    });
    topics.forEach((topic) => this.listeners.forEach((listener) => listener(topic)));
    return result;
  }

  /** Returns the function that ends the subscription. */
  subscribe(listener: (topic: Topic) => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.enqueue(() => this.connection.closeAsync());
  }

  private enqueue<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = this.last.then(work);
    this.last = result.catch(() => undefined);
    return result;
  }
}
