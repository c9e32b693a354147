import type { Session } from '../domain/session';
import { sessionPlanSchema, type SessionPlan } from '../domain/sessionPlan';
import { soundIdsSchema } from '../domain/sounds';
import type { SqlConnection } from '../services/sqlConnection';

/** A row of `SESSION_COLUMNS`. */
export interface SessionRow extends Omit<
  Session,
  'completed' | 'soundIds' | 'healthSynced' | 'plan'
> {
  completed: number;
  soundIds: string;
  healthSynced: number;
  plan: string | null;
}

export const SESSION_COLUMNS = `
  sessions.id, kind, ref_id AS refId, title, started_at AS startedAt, ended_at AS endedAt,
  local_date AS localDate, local_time AS localTime, planned_sec AS plannedSec,
  actual_sec AS actualSec, completed, source, sound_ids AS soundIds,
  health_synced AS healthSynced, health_sample_id AS healthSampleId, plan`;

function parsePlan(planJson: string | null): SessionPlan | null {
  return planJson === null
    ? null
    : (sessionPlanSchema.safeParse(JSON.parse(planJson)).data ?? null);
}

export function parseSessionRow(row: SessionRow): Session {
  return {
    ...row,
    completed: row.completed === 1,
    soundIds: soundIdsSchema.parse(JSON.parse(row.soundIds)),
    healthSynced: row.healthSynced === 1,
    plan: parsePlan(row.plan),
  };
}

/**
 * Inserts the sessions whose ids are new and resolves to their number. One statement takes the whole
 * batch as JSON, because each call to the native module costs more than a row does.
 */
export async function insertSessions(
  connection: SqlConnection,
  sessions: Session[],
): Promise<number> {
  const rows = sessions.map((session) => [
    session.id,
    session.kind,
    session.refId,
    session.title,
    session.startedAt,
    session.endedAt,
    session.localDate,
    session.localTime,
    session.plannedSec,
    session.actualSec,
    session.completed,
    session.source,
    session.soundIds,
    session.healthSynced,
    session.healthSampleId,
    session.plan,
  ]);
  const { changes } = await connection.runAsync(
    `INSERT INTO sessions (
       id, kind, ref_id, title, started_at, ended_at, local_date, local_time, planned_sec,
       actual_sec, completed, source, sound_ids, health_synced, health_sample_id, plan)
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6, value ->> 7, value ->> 8, value ->> 9, value ->> 10, value ->> 11,
       value ->> 12, value ->> 13, value ->> 14, value ->> 15
     FROM json_each(?) WHERE true
     ON CONFLICT (id) DO NOTHING`,
    [JSON.stringify(rows)],
  );
  return changes;
}

export async function findSession(
  connection: SqlConnection,
  sessionId: string,
): Promise<Session | null> {
  const row = await connection.getFirstAsync<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [sessionId],
  );
  return row && parseSessionRow(row);
}

export async function findLastPlan(connection: SqlConnection): Promise<SessionPlan | null> {
  const row = await connection.getFirstAsync<{ plan: string }>(
    'SELECT plan FROM sessions WHERE plan IS NOT NULL ORDER BY started_at DESC LIMIT 1',
    [],
  );
  return row && parsePlan(row.plan);
}

export async function findLastGuidedId(connection: SqlConnection): Promise<string | null> {
  const row = await connection.getFirstAsync<{ refId: string | null }>(
    `SELECT ref_id AS refId FROM sessions WHERE kind = 'guided' ORDER BY started_at DESC LIMIT 1`,
    [],
  );
  return row?.refId ?? null;
}

/** Returns the newest sessions of this phone that have no health sample yet. */
export async function listUnsyncedSessions(
  connection: SqlConnection,
  limit: number,
): Promise<Session[]> {
  const rows = await connection.getAllAsync<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE source = 'phone' AND health_synced = 0
     ORDER BY started_at DESC LIMIT ?`,
    [limit],
  );
  return rows.map(parseSessionRow);
}

/** Resolves to `false` when the session no longer exists. */
export async function markSessionSynced(
  connection: SqlConnection,
  sessionId: string,
  sampleId: string,
): Promise<boolean> {
  const { changes } = await connection.runAsync(
    'UPDATE sessions SET health_synced = 1, health_sample_id = ? WHERE id = ?',
    [sampleId, sessionId],
  );
  return changes > 0;
}

export async function deleteSessionRow(
  connection: SqlConnection,
  sessionId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM sessions WHERE id = ?', [sessionId]);
}
