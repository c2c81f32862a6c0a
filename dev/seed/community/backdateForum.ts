import { runSql } from '../../backend/database';

/** Spreads the forum's posts over the past days, in the same order. No route can do that. */
export async function backdateForum(databaseName: string): Promise<void> {
  await runSql(
    databaseName,
    `WITH posts AS (
       SELECT id, id AS thread_id, created_at FROM threads
       UNION ALL SELECT id, thread_id, created_at FROM comments
     ), times AS (
       SELECT id, thread_id,
         now() - row_number() OVER (ORDER BY created_at DESC) ^ 2 * interval '4 minutes' AS time
       FROM posts
     ), moved AS (
       UPDATE comments SET created_at = time FROM times WHERE comments.id = times.id
     )
     UPDATE threads SET (created_at, last_activity_at) =
       (SELECT min(time), max(time) FROM times WHERE thread_id = threads.id)`,
  );
}
