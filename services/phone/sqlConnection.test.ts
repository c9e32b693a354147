import { Platform } from 'react-native';
import { requireBackupExclusionModule } from '../../modules/backup-exclusion';
import { openSqlConnection } from './sqlConnection';

jest.mock('../../modules/backup-exclusion');

// expo-sqlite's own JavaScript runs, above this stand-in for its native module.
const mockNativeCalls = [];
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    defaultDatabaseDirectory: '/Documents/SQLite',
    async ensureDatabasePathExistsAsync() {},
    NativeDatabase: class {
      constructor(databasePath) {
        mockNativeCalls.push(`open ${databasePath}`);
      }
      async initAsync() {}
    },
  }),
}));
jest.mock('expo/devtools', () => ({ getDevToolsPluginClientAsync: () => new Promise(() => {}) }));

function setUp(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  mockNativeCalls.length = 0;
  requireBackupExclusionModule.mockReturnValue({
    excludeDirectory: async (directory) => mockNativeCalls.push(`exclude ${directory}`),
  });
}

test("excludes the database's directory from iOS backups before it opens the file", async () => {
  setUp('ios');
  await openSqlConnection();
  expect(mockNativeCalls).toEqual([
    'exclude /Documents/SQLite',
    'open /Documents/SQLite/stillspring.db',
  ]);
});

test('opens the file directly on Android', async () => {
  setUp('android');
  await openSqlConnection();
  expect(mockNativeCalls).toEqual(['open /Documents/SQLite/stillspring.db']);
});
