import { DATABASE_VERSION, NewerDatabaseError } from '../db/migrations';
import type { OpenSqlConnection } from '../services/sqlConnection';

export interface DatabaseFaults {
  /** While set, every statement rejects. */
  isFailing: boolean;
}

/** Makes the launch go wrong as `launchFault` names, and later statements as `faults` says. */
export function addDatabaseFaults(
  openSqlConnection: OpenSqlConnection,
  launchFault: string | null,
  faults: DatabaseFaults,
): OpenSqlConnection {
  function runUnlessFailing<Result>(statement: () => Promise<Result>): Promise<Result> {
    return faults.isFailing ? Promise.reject(new Error('Simulated database failure')) : statement();
  }

  return async () => {
    if (launchFault === 'unreadable') throw new Error('Simulated by ?database=unreadable');
    if (launchFault === 'newer') throw new NewerDatabaseError(DATABASE_VERSION + 1);
    if (launchFault === 'slow') return new Promise(() => undefined);
    const connection = await openSqlConnection();
    return {
      execAsync: (sql) => runUnlessFailing(() => connection.execAsync(sql)),
      runAsync: (sql, parameters) => runUnlessFailing(() => connection.runAsync(sql, parameters)),
      getAllAsync: (sql, parameters) =>
        runUnlessFailing(() => connection.getAllAsync(sql, parameters)),
      getFirstAsync: (sql, parameters) =>
        runUnlessFailing(() => connection.getFirstAsync(sql, parameters)),
      closeAsync: () => connection.closeAsync(),
    };
  };
}
