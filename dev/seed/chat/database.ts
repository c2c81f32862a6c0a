/** The parts of the chat seed that no route can produce. */
import { runSql } from '../../backend/database';
import type { MessageDefinition } from './conversations';

export interface MessageAge {
  id: string;
  minutesAgo: number;
}

/** The server fetches previews from public sites only, and the seed's sites are fictional. */
export async function attachLinkPreview(
  databaseName: string,
  messageId: string,
  { url, title }: NonNullable<MessageDefinition['linkPreview']>,
  imageId: string,
): Promise<void> {
  await runSql(
    databaseName,
    `WITH image AS (UPDATE uploads SET purpose = 'link_preview', reference_count = 1 WHERE id = $3)
     UPDATE messages SET details = details || $2 WHERE id = $1`,
    [messageId, { link_preview: { link_text: url, url, title, image_id: imageId } }, imageId],
  );
}

/** Moves messages into the past, and each conversation's times with them. */
export async function backdateMessages(databaseName: string, ages: MessageAge[]): Promise<void> {
  await runSql(
    databaseName,
    `WITH moved AS (
       UPDATE messages SET created_at = created_at - age, edited_at = edited_at - age
       FROM unnest($1::uuid[], $2::interval[]) AS ages (message_id, age)
       WHERE id = message_id
       RETURNING conversation_id, created_at
     ), periods AS (
       SELECT conversation_id AS id, min(created_at) AS first_time, max(created_at) AS last_time
       FROM moved GROUP BY conversation_id
     ), joined AS (
       UPDATE participants SET joined_at = joined_at - (now() - first_time)
       FROM periods WHERE conversation_id = periods.id
     )
     UPDATE conversations SET created_at = first_time, last_message_at = last_time
     FROM periods WHERE conversations.id = periods.id`,
    [ages.map(({ id }) => id), ages.map(({ minutesAgo }) => `${minutesAgo} minutes`)],
  );
}
