import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlService, SqlValue } from '@waxwing/client/services';

function toBindings(parameters: SqlValue[] = []): SqlValue[] | undefined {
  // sqlite-wasm refuses an empty list for a statement without parameters.
  return parameters.length > 0 ? parameters : undefined;
}

/** In-memory SQLite with FTS5. A database outlives `close`, as a file would. */
export function createWasmSqlService(
  loadSqlite: () => Promise<Sqlite3Static>,
  databases = new Map<string, Database>(),
): SqlService {
  return {
    async openDatabase(name) {
      const sqlite = await loadSqlite();
      const database = databases.get(name) ?? new sqlite.oo1.DB(':memory:');
      databases.set(name, database);
      return {
        execute: async (sql, parameters) => void database.exec({ sql, bind: toBindings(parameters) }),
        query: async <Row>(sql: string, parameters?: SqlValue[]) =>
          database.selectObjects(sql, toBindings(parameters)).map((row) => ({ ...row })) as Row[],
        async close() {
          if (!sqlite.capi.sqlite3_get_autocommit(database)) database.exec('ROLLBACK');
        },
      };
    },
    async deleteDatabase(name) {
      databases.get(name)?.close();
      databases.delete(name);
    },
  };
}
