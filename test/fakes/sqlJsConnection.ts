import initSqlJs from 'sql.js';

/**
 * A database file in memory, opened through real SQLite. `failWhen` makes matching statements
 * reject, and `closeConnections` drops every open transaction, as killing the process does.
 */
export async function createDatabaseFile(initialBytes?: Uint8Array) {
  const { Database } = await initSqlJs();
  const database = new Database(initialBytes);
  let generation = 0;

  function selectRows(sql, parameters) {
    const statement = database.prepare(sql, parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    statement.free();
    return rows;
  }

  const file = {
    failWhen: (_sql: string) => false,
    selectRows: (sql, parameters = []) => selectRows(sql, parameters),
    execute: (sql) => database.run(sql),
    /** Exporting reopens the database, which rolls back and resets the connection's pragmas. */
    exportBytes: () => database.export(),
    closeConnections() {
      generation += 1;
      database.export();
    },
    async openConnection() {
      const openedGeneration = generation;
      async function runStatement(sql, operation) {
        if (openedGeneration !== generation) return new Promise(() => {});
        if (file.failWhen(sql)) throw new Error('database or disk is full');
        return operation();
      }
      return {
        execAsync: (sql) => runStatement(sql, () => void database.exec(sql)),
        runAsync: (sql, parameters) =>
          runStatement(sql, () => ({ changes: database.run(sql, parameters).getRowsModified() })),
        getAllAsync: (sql, parameters) => runStatement(sql, () => selectRows(sql, parameters)),
        getFirstAsync: (sql, parameters) =>
          runStatement(sql, () => selectRows(sql, parameters)[0] ?? null),
        closeAsync: async () => {},
      };
    },
  };
  return file;
}
