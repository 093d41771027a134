import { MAX_MESSAGE_COUNT, type CoachMessage } from '../domain/coachMessages';
import type { SqlConnection } from '../services/database';
import { readSettings, writeSettings } from './settingsTable';

interface StoredChat {
  messages: readonly CoachMessage[];
  usedReplyIds: readonly string[];
}

export async function readChat(connection: SqlConnection): Promise<StoredChat> {
  const rows = await connection.getAllAsync<{ body: string }>(
    'SELECT body FROM messages ORDER BY sequence',
    [],
  );
  const { usedReplyIds } = await readSettings(connection, { usedReplyIds: [] as string[] });
  return { messages: rows.map(({ body }) => JSON.parse(body) as CoachMessage), usedReplyIds };
}

/** Appends `messages`, and deletes the oldest rows beyond `MAX_MESSAGE_COUNT`. */
export async function appendMessages(
  connection: SqlConnection,
  messages: readonly CoachMessage[],
  usedReplyIds: readonly string[],
): Promise<void> {
  for (const message of messages) {
    await connection.runAsync('INSERT INTO messages (body) VALUES (?)', [JSON.stringify(message)]);
  }
  await connection.runAsync(
    'DELETE FROM messages WHERE sequence <= (SELECT MAX(sequence) FROM messages) - ?',
    [MAX_MESSAGE_COUNT],
  );
  await writeSettings(connection, { usedReplyIds });
}

/** Also deletes the used reply ids, because they reveal what the messages were about. */
export async function deleteChat(connection: SqlConnection): Promise<void> {
  await connection.runAsync('DELETE FROM messages', []);
  await writeSettings(connection, { usedReplyIds: [] });
}
