import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';
import { TABLES } from './tables.ts';

/** Every call is synchronous, so no request can slip in between another's check and its write. */
export interface Database {
  all<Row>(sql: string, ...values: SQLInputValue[]): Row[];
  get<Row>(sql: string, ...values: SQLInputValue[]): Row | undefined;
  run(sql: string, ...values: SQLInputValue[]): void;
  /** The JSON in the `doc` column of each row that a query selects. */
  documents<Document>(sql: string, ...values: SQLInputValue[]): Document[];
  /** Counts from 1, separately for each name. */
  next(counter: string): number;
  /** All or nothing. It may be nested. */
  atomically<Result>(work: () => Result): Result;
  close(): void;
}

export function sandboxFolder(dataDir: string): string {
  return join(dataDir, 'sandbox');
}

export function openDatabase(dataDir: string): Database {
  mkdirSync(sandboxFolder(dataDir), { recursive: true, mode: 0o700 });
  const sqlite = new DatabaseSync(join(sandboxFolder(dataDir), 'airline.sqlite'));
  sqlite.exec(`PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL; BEGIN; ${TABLES} COMMIT;`);

  const statements = new Map<string, StatementSync>();
  function prepared(sql: string): StatementSync {
    const statement = statements.get(sql) ?? sqlite.prepare(sql);
    statements.set(sql, statement);
    return statement;
  }

  return {
    all: <Row>(sql: string, ...values: SQLInputValue[]) => prepared(sql).all(...values) as Row[],
    get: <Row>(sql: string, ...values: SQLInputValue[]) => prepared(sql).get(...values) as Row | undefined,
    run: (sql, ...values) => void prepared(sql).run(...values),
    documents: (sql, ...values) =>
      prepared(sql)
        .all(...values)
        .map((row) => JSON.parse(String(row.doc))),
    next(counter) {
      const sql =
        'INSERT INTO counters VALUES (?, 1) ON CONFLICT DO UPDATE SET value = value + 1 RETURNING value';
      return Number(prepared(sql).get(counter)?.value);
    },
    atomically(work) {
      sqlite.exec('SAVEPOINT work');
      try {
        return work();
      } catch (error) {
        sqlite.exec('ROLLBACK TO work');
        throw error;
      } finally {
        sqlite.exec('RELEASE work');
      }
    },
    close: () => sqlite.close(),
  };
}
