import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ExpoConfig } from 'expo/config';
import { runCommand } from './runCommand';

export function registerConfigChecks(projectDirectory: string): void {
  const args = ['expo', 'config', '--type', 'introspect', '--json'];
  const config: ExpoConfig = JSON.parse(runCommand('npx', args, projectDirectory));
  const infoPlist = config.ios?.infoPlist ?? {};

  test('the app is entitled to HealthKit and the app group, and not to push', () => {
    assert.deepEqual(config.ios?.entitlements, {
      'com.apple.developer.healthkit': true,
      'com.apple.security.application-groups': ['group.app.stillspring'],
    });
  });

  test('audio is the only background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['audio']);
  });

  test('iOS prompts only for health and, in debug builds, the local network', () => {
    const keys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
    assert.deepEqual(keys.sort(), [
      'NSHealthShareUsageDescription',
      'NSHealthUpdateUsageDescription',
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test('iOS opens stillspring:// links', () => {
    assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('stillspring'));
  });

  test('AsyncStorage is excluded from iOS backups', () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  });

  test('the app adopts the scene life cycle', () => {
    assert.ok(infoPlist.UIApplicationSceneManifest);
  });
}
