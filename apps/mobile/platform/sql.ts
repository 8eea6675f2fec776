import type { SqlService, SqlValue } from '@waxwing/client/services';
import { encodeHex } from '@waxwing/core/encoding';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { removePath } from './fileSystem';

const DATABASE_FILE_SUFFIXES = ['', '-journal', '-wal', '-shm'];

export const sqlService: SqlService = {
  async openDatabase(name, key) {
    // A cached connection would keep the previous key. FTS5 finalizes its own statements on close.
    const database = await openDatabaseAsync(name, {
      useNewConnection: true,
      finalizeUnusedStatementsBeforeClosing: false,
    });
    // The x'' form makes SQLCipher use the key as it is, without its slow passphrase derivation.
    await database.execAsync(`PRAGMA key = "x'${encodeHex(key)}'"`);
    return {
      async execute(sql, parameters) {
        // Only `execAsync` accepts several statements, and only `runAsync` accepts parameters.
        await (parameters?.length ? database.runAsync(sql, parameters) : database.execAsync(sql));
      },
      query: <Row>(sql: string, parameters: SqlValue[] = []) => database.getAllAsync<Row>(sql, parameters),
      close: () => database.closeAsync(),
    };
  },

  // expo-sqlite's own deletion rejects for a missing database and leaves the journal files.
  async deleteDatabase(name) {
    for (const suffix of DATABASE_FILE_SUFFIXES) {
      removePath(`file://${encodeURI(defaultDatabaseDirectory)}/${encodeURIComponent(name)}${suffix}`);
    }
  },
};
