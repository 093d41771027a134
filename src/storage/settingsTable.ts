import type { SqlConnection } from '../services/database';

/** Reads only the keys that `defaults` has. */
export async function readSettings<Values extends object>(
  connection: SqlConnection,
  defaults: Values,
): Promise<Values> {
  const rows = await connection.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM settings',
    [],
  );
  const entries = rows
    .filter(({ key }) => key in defaults)
    .map(({ key, value }) => [key, JSON.parse(value) as unknown]);
  return { ...defaults, ...Object.fromEntries(entries) };
}

export async function writeSettings(connection: SqlConnection, values: object): Promise<void> {
  for (const [key, value] of Object.entries(values)) {
    await connection.runAsync('INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]);
  }
}
