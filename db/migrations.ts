import type { SqlConnection } from '../services/sqlConnection';

const VERSION_1 = `
CREATE TABLE sessions (
  id TEXT PRIMARY KEY NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('timer', 'breath', 'guided')),
  ref_id TEXT,
  title TEXT NOT NULL CHECK (title <> ''),
  started_at INTEGER NOT NULL,
  ended_at INTEGER NOT NULL CHECK (ended_at = started_at + actual_sec * 1000),
  local_date TEXT NOT NULL CHECK (local_date IS date(local_date)),
  local_time TEXT NOT NULL CHECK (local_time GLOB '[0-2][0-9]:[0-5][0-9]'),
  planned_sec INTEGER NOT NULL,
  actual_sec INTEGER NOT NULL CHECK (actual_sec BETWEEN 60 AND planned_sec),
  completed INTEGER NOT NULL CHECK (completed IN (0, 1)),
  source TEXT NOT NULL CHECK (source IN ('phone', 'watch', 'import')),
  sound_ids TEXT NOT NULL CHECK (json_array_length(sound_ids) <= 2),
  health_synced INTEGER NOT NULL CHECK (health_synced IN (0, 1)),
  health_sample_id TEXT,
  plan TEXT CHECK (plan IS NULL OR json_valid(plan))
) STRICT;
CREATE INDEX sessions_by_date ON sessions (local_date, started_at, id);
CREATE INDEX sessions_with_plan ON sessions (started_at) WHERE plan IS NOT NULL;
CREATE INDEX sessions_guided ON sessions (started_at) WHERE kind = 'guided';
CREATE INDEX sessions_unsynced ON sessions (started_at) WHERE source = 'phone' AND health_synced = 0;

-- Triggers keep this table, so totals and streaks cost the same for any number of sessions a day.
-- They cover inserts and deletes only, because a session's date and length never change.
CREATE TABLE daily_totals (
  local_date TEXT PRIMARY KEY NOT NULL,
  minutes INTEGER NOT NULL,
  session_count INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE TRIGGER add_to_daily_totals AFTER INSERT ON sessions BEGIN
  INSERT INTO daily_totals VALUES (NEW.local_date, NEW.actual_sec / 60, 1)
  ON CONFLICT DO UPDATE SET minutes = minutes + excluded.minutes, session_count = session_count + 1;
END;
CREATE TRIGGER subtract_from_daily_totals AFTER DELETE ON sessions BEGIN
  UPDATE daily_totals SET minutes = minutes - OLD.actual_sec / 60, session_count = session_count - 1
  WHERE local_date = OLD.local_date;
  DELETE FROM daily_totals WHERE local_date = OLD.local_date AND session_count = 0;
END;

CREATE TABLE journal_entries (
  session_id TEXT PRIMARY KEY NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
  id TEXT NOT NULL,
  mood INTEGER NOT NULL CHECK (mood BETWEEN 1 AND 5),
  text TEXT NOT NULL CHECK (length(text) <= 2000),
  created_at INTEGER NOT NULL,
  updated_at INTEGER NOT NULL
) STRICT;

-- Custom patterns only; the built-in ones are in constants/.
CREATE TABLE patterns (
  id TEXT PRIMARY KEY NOT NULL,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  inhale_sec REAL NOT NULL CHECK (inhale_sec BETWEEN 1 AND 20),
  hold_in_sec REAL NOT NULL CHECK (hold_in_sec BETWEEN 0 AND 20),
  exhale_sec REAL NOT NULL CHECK (exhale_sec BETWEEN 1 AND 20),
  hold_out_sec REAL NOT NULL CHECK (hold_out_sec BETWEEN 0 AND 20),
  created_at INTEGER NOT NULL
) STRICT;

CREATE TABLE favorites (
  id TEXT PRIMARY KEY NOT NULL,
  target_type TEXT NOT NULL CHECK (target_type IN ('guided', 'pattern')),
  target_id TEXT NOT NULL,
  created_at INTEGER NOT NULL,
  UNIQUE (target_type, target_id)
) STRICT;

-- A row belongs to the streak run that contains its date.
CREATE TABLE celebrated_milestones (
  local_date TEXT NOT NULL,
  milestone INTEGER NOT NULL,
  PRIMARY KEY (local_date, milestone)
) STRICT;

CREATE TABLE settings (
  name TEXT PRIMARY KEY NOT NULL,
  value TEXT NOT NULL CHECK (json_valid(value))
) STRICT;

CREATE TABLE checkpoints (
  session_id TEXT PRIMARY KEY NOT NULL,
  session TEXT NOT NULL CHECK (json_valid(session))
) STRICT;

CREATE TABLE deleted_watch_sessions (session_id TEXT PRIMARY KEY NOT NULL) STRICT;

-- target_id is a sample id when the phone wrote the sample, and a session id when the watch did.
CREATE TABLE pending_sample_deletions (
  target_id TEXT PRIMARY KEY NOT NULL,
  writer TEXT NOT NULL CHECK (writer IN ('phone', 'watch'))
) STRICT;
`;

/** Entry N migrates version N to N + 1. Released entries never change; append a new one. */
const MIGRATIONS = [VERSION_1];

export const DATABASE_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version must be at most ${DATABASE_VERSION}, received ${version}`);
  }
}

/** Brings the schema up to `DATABASE_VERSION`. The caller provides the transaction. */
export async function runMigrations(connection: SqlConnection): Promise<void> {
  const row = await connection.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > DATABASE_VERSION) throw new NewerDatabaseError(version);
  if (version === DATABASE_VERSION) return;
  for (const migration of MIGRATIONS.slice(version)) await connection.execAsync(migration);
  await connection.execAsync(`PRAGMA user_version = ${DATABASE_VERSION}`);
}
