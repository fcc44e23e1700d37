import type { Session } from '@/src/domain/clock/session';
import { selectJson, type Sql } from './database';

/** Fails if it would leave two sessions running. */
export const saveSession = (sql: Sql, session: Session) =>
  sql.run(
    `INSERT INTO sessions (id, applied_at, created_at, running, json) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE
     SET applied_at = excluded.applied_at, running = excluded.running, json = excluded.json`,
    [
      session.id,
      session.appliedAt,
      session.createdAt,
      session.stop ? 0 : 1,
      JSON.stringify(session),
    ],
  );

export async function loadRunningSession(sql: Sql): Promise<Session | null> {
  const [session] = await selectJson<Session>(sql, 'SELECT json FROM sessions WHERE running = 1');
  return session ?? null;
}

export async function loadPastSession(sql: Sql, id: string): Promise<Session | null> {
  const statement = 'SELECT json FROM sessions WHERE running = 0 AND id = ?';
  const [session] = await selectJson<Session>(sql, statement, [id]);
  return session ?? null;
}

/** Newest first. A page follows on from a session, so its cost does not grow with the history. */
export const loadPastSessions = (sql: Sql, count: number, after?: Session) =>
  selectJson<Session>(
    sql,
    `SELECT json FROM sessions
     WHERE running = 0 ${after ? 'AND (applied_at, created_at, id) < (?, ?, ?)' : ''}
     ORDER BY applied_at DESC, created_at DESC, id DESC LIMIT ?`,
    after ? [after.appliedAt, after.createdAt, after.id, count] : [count],
  );

export const deletePastSession = (sql: Sql, id: string) =>
  sql.run('DELETE FROM sessions WHERE running = 0 AND id = ?', [id]);

export const deletePastSessions = (sql: Sql) => sql.exec('DELETE FROM sessions WHERE running = 0');
