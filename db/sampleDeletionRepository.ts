import type { SqlConnection } from '../services/sqlConnection';

/** A health sample that is still to be deleted by the device that wrote it. */
export interface SampleDeletion {
  writer: 'phone' | 'watch';
  /** The sample id when `writer` is the phone, and the session id when it is the watch. */
  targetId: string;
}

export async function insertSampleDeletion(
  connection: SqlConnection,
  deletion: SampleDeletion,
): Promise<void> {
  await connection.runAsync(
    'INSERT INTO pending_sample_deletions (target_id, writer) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [deletion.targetId, deletion.writer],
  );
}

export function listSampleDeletions(connection: SqlConnection): Promise<SampleDeletion[]> {
  return connection.getAllAsync<SampleDeletion>(
    'SELECT target_id AS targetId, writer FROM pending_sample_deletions',
    [],
  );
}

export async function removeSampleDeletion(
  connection: SqlConnection,
  targetId: string,
): Promise<void> {
  await connection.runAsync('DELETE FROM pending_sample_deletions WHERE target_id = ?', [targetId]);
}
