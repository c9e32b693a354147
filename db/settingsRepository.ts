import { settingsSchema, type Settings } from '../domain/settings';
import type { SqlConnection } from '../services/sqlConnection';

export async function readSettings(connection: SqlConnection): Promise<Settings> {
  const rows = await connection.getAllAsync<{ name: string; value: string }>(
    'SELECT name, value FROM settings',
    [],
  );
  return settingsSchema.parse(
    Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  );
}

export async function writeSettings(
  connection: SqlConnection,
  changes: Partial<Settings>,
): Promise<void> {
  for (const [name, value] of Object.entries(changes)) {
    await connection.runAsync('INSERT OR REPLACE INTO settings (name, value) VALUES (?, ?)', [
      name,
      JSON.stringify(value),
    ]);
  }
}
