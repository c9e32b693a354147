import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { AndroidConfig, XML } from 'expo/config-plugins';
import { findCaptures, listFiles, readText } from './files';

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

function getModuleManifestPath(moduleName: string): string {
  return `modules/${moduleName}/android/src/main/AndroidManifest.xml`;
}

/** Returns `type/name` for each resource that the files below the `res` directories define. */
function listDefinedResources(filePaths: string[]): string[] {
  return filePaths.flatMap((filePath) => {
    const [type = ''] = path.basename(path.dirname(filePath)).split('-');
    if (type !== 'values') return [`${type}/${path.parse(filePath).name}`];
    const definitions = readText(filePath).matchAll(/<(?:string-)?(\w+) name="(\w+)"/g);
    return [...definitions].map(([, tag, name]) => `${tag}/${name}`);
  });
}

export function registerAndroidChecks(projectDirectory: string): void {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifestPath = path.join(mainDirectory, 'AndroidManifest.xml');
  const shortcutsPath = path.join(mainDirectory, 'res/xml/shortcuts.xml');
  const gradleProperties = readText(projectDirectory, 'android/gradle.properties').split('\n');

  async function getPermissions(state: 'requested' | 'blocked'): Promise<string[]> {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    return (manifest['uses-permission'] ?? [])
      .filter(({ $ }) => ($['tools:node'] === 'remove' ? 'blocked' : 'requested') === state)
      .map(({ $ }) => $['android:name'])
      .sort();
  }

  async function getApplication(
    filePath = manifestPath,
  ): Promise<AndroidConfig.Manifest.ManifestApplication> {
    const application = (await readAndroidManifestAsync(filePath)).manifest.application?.[0];
    assert.ok(application, `${filePath} has no application element`);
    return application;
  }

  test('the app manifest requests only the expected permissions', async () => {
    assert.deepEqual(await getPermissions('requested'), [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.VIBRATE',
      'android.permission.health.WRITE_MINDFULNESS',
    ]);
  });

  test('no library can add microphone, storage, overlay or push permissions', async () => {
    assert.deepEqual(await getPermissions('blocked'), [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
    ]);
  });

  test('backups are off', async () => {
    assert.equal((await getApplication()).$['android:allowBackup'], 'false');
  });

  test('the data extraction rules exclude app data from backups and transfers', async () => {
    const { $ } = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath));
    assert.equal($['android:dataExtractionRules'], '@xml/data_extraction_rules');
    const rules = readText(mainDirectory, 'res/xml/data_extraction_rules.xml');
    assert.match(rules, /<cloud-backup>\s*<exclude domain="root"/);
    assert.match(rules, /<device-transfer>\s*<exclude domain="root"/);
  });

  test('the only foreground service plays media', async () => {
    const services = (await getApplication()).service ?? [];
    assert.deepEqual(
      services.map(({ $ }) => $['android:foregroundServiceType']),
      ['mediaPlayback'],
    );
  });

  test('the back gesture reaches BackHandler', async () => {
    assert.equal((await getApplication()).$['android:enableOnBackInvokedCallback'], 'false');
  });

  for (const property of ['edgeToEdgeEnabled=true', 'android.minSdkVersion=26']) {
    test(`gradle.properties sets ${property}`, () => {
      assert.ok(gradleProperties.includes(property));
    });
  }

  test('the main activity declares the shortcuts', async () => {
    const activity = getMainActivityOrThrow(await readAndroidManifestAsync(manifestPath));
    assert.deepEqual(Reflect.get(activity, 'meta-data')?.[0].$, {
      'android:name': 'android.app.shortcuts',
      'android:resource': '@xml/shortcuts',
    });
  });

  test('the shortcuts deliver the three start links', () => {
    assert.deepEqual(findCaptures(readText(shortcutsPath), /android:data="(.+?)"/g), [
      'stillspring://start/guided',
      'stillspring://start/meditation',
      'stillspring://start/morning',
    ]);
  });

  test('every shortcut starts the activity that has its own task', async () => {
    const [activity] =
      (await getApplication(getModuleManifestPath('shortcut-link'))).activity ?? [];
    assert.equal(activity?.$['android:taskAffinity'], '');
    assert.deepEqual(findCaptures(readText(shortcutsPath), /android:targetClass="(.+?)"/g), [
      activity.$['android:name'],
    ]);
  });

  test('the widget receiver hears updates, boots, and time and time zone changes', async () => {
    const [receiver] = (await getApplication(getModuleManifestPath('today-widget'))).receiver ?? [];
    assert.deepEqual(
      receiver?.['intent-filter']?.[0]?.action?.map(({ $ }) => $['android:name']),
      [
        'android.appwidget.action.APPWIDGET_UPDATE',
        'android.intent.action.BOOT_COMPLETED',
        'android.intent.action.MY_PACKAGE_REPLACED',
        'android.intent.action.TIME_SET',
        'android.intent.action.TIMEZONE_CHANGED',
      ],
    );
  });

  test('Health Connect finds the privacy policy on every Android version', () => {
    const manifest = readText(getModuleManifestPath('health-connect-support'));
    assert.deepEqual(findCaptures(manifest, /<action android:name="(.+?)"/g), [
      'android.intent.action.VIEW_PERMISSION_USAGE',
      'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    ]);
  });

  const moduleFiles = listFiles('modules', '').filter((file) => file.includes('/android/src/'));
  const xmlFiles = moduleFiles.filter((file) => file.endsWith('.xml'));

  test('every XML file of a module is well formed', async () => {
    for (const filePath of xmlFiles) {
      await assert.doesNotReject(XML.parseXMLAsync(readText(filePath)), filePath);
    }
  });

  test('every activity and receiver of a module has a Kotlin class', () => {
    for (const filePath of xmlFiles.filter((file) => file.endsWith('AndroidManifest.xml'))) {
      const pattern = /<(?:activity|receiver)\s+android:name="(.+?)"/g;
      for (const className of findCaptures(readText(filePath), pattern)) {
        const sourcePath = `${path.dirname(filePath)}/java/${className.replaceAll('.', '/')}.kt`;
        assert.ok(existsSync(sourcePath), `${sourcePath} is missing`);
      }
    }
  });

  test('every resource that a module or a shortcut refers to is defined', () => {
    const xml = [...xmlFiles, shortcutsPath].map((file) => readText(file)).join('\n');
    const kotlin = moduleFiles.filter((file) => file.endsWith('.kt')).map((file) => readText(file));
    const definedResources = [
      ...listDefinedResources(moduleFiles.filter((file) => /\/res\/.+\.(xml|png)$/.test(file))),
      ...findCaptures(xml, /@\+(id\/\w+)/g),
    ];
    const references = [
      ...findCaptures(xml, /@(\w+\/\w+)/g),
      ...findCaptures(kotlin.join('\n'), /(?<![\w.])R\.(\w+\.\w+)/g).map((reference) =>
        reference.replace('.', '/'),
      ),
    ];
    assert.notEqual(references.length, 0);
    assert.deepEqual(
      references.filter((reference) => !definedResources.includes(reference)),
      [],
    );
  });
}
