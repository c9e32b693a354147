import { Mutex } from 'async-mutex';
import type { OpenSqlConnection, SqlConnection } from '../services/sqlConnection';
import { runMigrations } from './migrations';

type Operation<Result> = (connection: SqlConnection) => Promise<Result>;

/** Operations run one at a time, in call order, so a read never sees half of a transaction. */
export interface Database {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which is rolled back if it rejects. */
  write<Result>(operation: Operation<Result>): Promise<Result>;
}

async function runTransaction<Result>(
  connection: SqlConnection,
  operation: Operation<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await operation(connection);
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
    await connection.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Opens and migrates the database. A file that cannot be opened is left as it is. */
export async function openDatabase(openSqlConnection: OpenSqlConnection): Promise<Database> {
  const connection = await openSqlConnection();
  try {
    // secure_delete overwrites deleted rows, so that no erased reflection stays in the file.
    await connection.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    // An upper limit in KiB. With the default 2 MB, a large import or export rereads its indexes.
    await connection.execAsync('PRAGMA cache_size = -32768');
    await runTransaction(connection, runMigrations);
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }

  const mutex = new Mutex();
  return {
    read: (operation) => mutex.runExclusive(() => operation(connection)),
    write: (operation) => mutex.runExclusive(() => runTransaction(connection, operation)),
  };
}
