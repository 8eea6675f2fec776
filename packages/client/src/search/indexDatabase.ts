import { KEY_BYTES } from '@waxwing/core/crypto/cryptoProvider';
import { decodeBase64, encodeBase64 } from '@waxwing/core/encoding';
import { AppError, hasErrorCode } from '@waxwing/core/errors';
import pLimit from 'p-limit';
import type { SqlDatabase } from '../services';
import type { SessionContext } from '../sessionContext';
import { createTables, INDEX_FORMAT_VERSION } from './indexTables';

const KEY_STORAGE_KEY = 'search/databaseKey';
/** SQLite's messages for a file that a retry cannot repair, unlike a full disk or a lock. */
const DAMAGE_MESSAGE =
  /malformed|corrupt|not a database|no such (table|column)|vtable constructor|file format/i;

export type RunOnIndex = <Result>(task: (database: SqlDatabase) => Promise<Result>) => Promise<Result>;

/**
 * Runs one task at a time on the encrypted database, which opens at the first use. A damaged database is
 * replaced by an empty one, on which the task runs again, and `onReset` is called.
 */
export function createIndexDatabase(context: SessionContext, onReset: () => void): RunOnIndex {
  const { storage, identity } = context;
  const { sql, crypto, logger } = context.services;
  const name = `search-${identity.memberId}.db`;
  const runExclusively = pLimit(1);
  let openDatabase: SqlDatabase | undefined;
  let isStopped = false;

  async function loadKey(): Promise<Uint8Array> {
    const storedKey = await storage.read<string>(KEY_STORAGE_KEY);
    if (storedKey !== null) return decodeBase64(storedKey);
    const key = crypto.getRandomBytes(KEY_BYTES);
    await sql.deleteDatabase(name);
    await storage.write(KEY_STORAGE_KEY, encodeBase64(key));
    return key;
  }

  async function getDatabase(): Promise<SqlDatabase> {
    if (openDatabase) return openDatabase;
    const database = await sql.openDatabase(name, await loadKey());
    openDatabase = database;
    // The index is derived data: a commit lost to a power failure is found and repeated at the next start.
    await database.execute('PRAGMA journal_mode = WAL; PRAGMA synchronous = NORMAL');
    const [row] = await database.query<{ user_version: number }>('PRAGMA user_version');
    if (row?.user_version === 0) await createTables(database);
    else if (row?.user_version !== INDEX_FORMAT_VERSION)
      throw new AppError('unsupported-format', `The search index has format version ${row?.user_version}`);
    return database;
  }

  async function closeDatabase(): Promise<void> {
    const database = openDatabase;
    openDatabase = undefined;
    await database?.close();
  }

  const runOrClose: RunOnIndex = async (task) => {
    if (isStopped) throw new AppError('cancelled', 'The search index is closed');
    try {
      return await task(await getDatabase());
    } catch (error) {
      await closeDatabase();
      throw error;
    }
  };

  const runOrReset: RunOnIndex = async (task) => {
    try {
      return await runOrClose(task);
    } catch (error) {
      const isDamaged =
        hasErrorCode(error, 'decryption-failed', 'unsupported-format') || DAMAGE_MESSAGE.test(String(error));
      if (!isDamaged) throw error;
      logger.logError('The search index is unreadable and will be rebuilt', error);
      await storage.remove(KEY_STORAGE_KEY);
      onReset();
      return runOrClose(task);
    }
  };

  context.onStop(() => {
    isStopped = true;
    return runExclusively(closeDatabase);
  });
  context.onErase(() => sql.deleteDatabase(name));
  return (task) => runExclusively(() => runOrReset(task));
}
