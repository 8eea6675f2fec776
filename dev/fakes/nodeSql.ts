import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlService } from '@waxwing/client/services';

import { createWasmSqlService } from './wasmSql';

let sqlite: Promise<Sqlite3Static> | undefined;

function loadNodeSqlite(): Promise<Sqlite3Static> {
  return (sqlite ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default()));
}

export function createNodeSqlService(): SqlService {
  return createWasmSqlService(loadNodeSqlite);
}

function loadDatabase({ oo1, capi, wasm }: Sqlite3Static, bytes: Uint8Array): Database {
  const database = new oo1.DB(':memory:');
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
  const pointer = wasm.allocFromTypedArray(bytes);
  database.checkRc(capi.sqlite3_deserialize(database, 'main', pointer, bytes.length, bytes.length, flags));
  return database;
}

/** A service that starts from database files, by name, and can write its databases out again. */
export async function openNodeSqlFiles(
  files: ReadonlyMap<string, Uint8Array>,
): Promise<{ sql: SqlService; exportFiles(): Map<string, Uint8Array> }> {
  const sqliteModule = await loadNodeSqlite();
  const databases = new Map([...files].map(([name, bytes]) => [name, loadDatabase(sqliteModule, bytes)]));
  return {
    sql: createWasmSqlService(loadNodeSqlite, databases),
    exportFiles: () =>
      new Map(
        [...databases].map(([name, database]) => [name, sqliteModule.capi.sqlite3_js_db_export(database)]),
      ),
  };
}
