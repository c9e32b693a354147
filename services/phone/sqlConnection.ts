import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { requireBackupExclusionModule } from '../../modules/backup-exclusion';
import type { SqlConnection } from '../sqlConnection';

const DATABASE_NAME = 'stillspring.db';

export async function openSqlConnection(): Promise<SqlConnection> {
  // The whole directory, to cover the journal file too. On Android, the manifest excludes it.
  if (Platform.OS === 'ios') {
    await requireBackupExclusionModule().excludeDirectory(defaultDatabaseDirectory);
  }
  return openDatabaseAsync(DATABASE_NAME);
}
