import type { Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import type { SqlService } from '@waxwing/client/services';

import { createWasmSqlService } from './wasmSql';

let sqlite: Promise<Sqlite3Static> | undefined;

export function loadNodeSqlite(): Promise<Sqlite3Static> {
  return (sqlite ??= import('@sqlite.org/sqlite-wasm').then((module) => module.default()));
}

export function createNodeSqlService(): SqlService {
  return createWasmSqlService(loadNodeSqlite);
}
