import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { findCaptures, listFiles, readText } from './files';

const APP_GROUPS_KEY = 'com.apple.security.application-groups';

export function registerIosChecks(projectDirectory: string): void {
  const iosDirectory = path.join(projectDirectory, 'ios');
  const project = XcodeProject.open(
    path.join(iosDirectory, 'Stillspring.xcodeproj/project.pbxproj'),
  );

  function getTarget(name: string): PBXNativeTarget {
    const target = project.rootObject.props.targets.find(({ props }) => props.name === name);
    assert.ok(PBXNativeTarget.is(target), `The project has no target named ${name}`);
    return target;
  }

  function getSetting(targetName: string, key: string): string {
    const settings = getTarget(targetName).getDefaultConfiguration().props.buildSettings;
    return String(Reflect.get(settings, key));
  }

  function readPlist(relativePath: string): Record<string, unknown> {
    return { ...plist.parse(readText(iosDirectory, relativePath)) };
  }

  function readEntitlements(targetName: string): Record<string, unknown> {
    return readPlist(getSetting(targetName, 'CODE_SIGN_ENTITLEMENTS'));
  }

  for (const [targetName, bundleId, sourceDirectory] of [
    ['Stillspring', 'app.stillspring', '../intents'],
    ['StillspringWatch', 'app.stillspring.watchkitapp', 'watch'],
    ['StillspringWidget', 'app.stillspring.widget', 'widget'],
  ] as const) {
    test(`${targetName} has the bundle id ${bundleId}`, () => {
      assert.equal(getSetting(targetName, 'PRODUCT_BUNDLE_IDENTIFIER'), bundleId);
    });

    test(`${targetName} compiles ${sourceDirectory}`, () => {
      const groups = getTarget(targetName).props.fileSystemSynchronizedGroups ?? [];
      assert.deepEqual(
        groups.map((group) => group.props.path),
        [sourceDirectory],
      );
    });
  }

  test('the app embeds the watch app and the widget', () => {
    const embeddedProducts = getTarget('Stillspring')
      .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files.map((file) => file.props.fileRef?.props.path));
    assert.deepEqual(embeddedProducts.sort(), ['StillspringWatch.app', 'StillspringWidget.appex']);
  });

  test('the app targets iPhone only', () => {
    assert.equal(getSetting('Stillspring', 'TARGETED_DEVICE_FAMILY'), '1');
  });

  test('the generated app entitlements leave out push', () => {
    assert.deepEqual(Object.keys(readEntitlements('Stillspring')).sort(), [
      'com.apple.developer.healthkit',
      APP_GROUPS_KEY,
    ]);
  });

  test('the watch app names the app as its companion', () => {
    const key = 'INFOPLIST_KEY_WKCompanionAppBundleIdentifier';
    assert.equal(getSetting('StillspringWatch', key), 'app.stillspring');
  });

  test('the watch app is entitled to HealthKit only', () => {
    const expected = { 'com.apple.developer.healthkit': true };
    assert.deepEqual(readEntitlements('StillspringWatch'), expected);
  });

  test('the watch app runs mindfulness sessions with the wrist down', () => {
    const infoPlist = readPlist(getSetting('StillspringWatch', 'INFOPLIST_FILE'));
    assert.deepEqual(infoPlist.WKBackgroundModes, ['mindfulness']);
  });

  for (const [target, sourcePaths] of [
    ['watch', ['constants/builtInPatterns.json']],
    ['watch', listFiles('modules/watch-link/ios/Shared', '.swift')],
    ['widget', listFiles('modules/today-widget/ios/Shared', '.swift')],
  ] as const) {
    for (const sourcePath of sourcePaths) {
      test(`the ${target} target holds a copy of ${sourcePath}`, () => {
        const outputDirectory = path.join(projectDirectory, 'targets', target, 'Generated');
        assert.equal(readText(outputDirectory, path.basename(sourcePath)), readText(sourcePath));
      });
    }
  }

  test("the widget's total is in the app group of both entitlements", () => {
    const source = readText('modules/today-widget/ios/Shared/DailyTotal.swift');
    const groups = findCaptures(source, /"(group\.[\w.]+)"/g);
    assert.deepEqual(readEntitlements('Stillspring')[APP_GROUPS_KEY], groups);
    assert.deepEqual(readEntitlements('StillspringWidget')[APP_GROUPS_KEY], groups);
  });

  for (const targetDirectory of ['targets/watch', 'targets/widget']) {
    test(`every image that ${targetDirectory} shows is in its asset catalog`, () => {
      const source = listFiles(targetDirectory, '.swift').map((file) => readText(file));
      const imageNames = findCaptures(source.join('\n'), /"(Mascot\w+|SceneLight|SceneDark)"/g);
      const catalog = path.join(projectDirectory, targetDirectory, 'Assets.xcassets');
      assert.notEqual(imageNames.length, 0);
      for (const name of imageNames) {
        assert.ok(existsSync(path.join(catalog, `${name}.imageset/2x.png`)), `${name} is missing`);
      }
    });
  }

  for (const directory of ['Stillspring', '../targets/watch', '../targets/widget']) {
    test(`the privacy manifest in ${directory} declares no tracking and no collection`, () => {
      const manifest = readPlist(`${directory}/PrivacyInfo.xcprivacy`);
      assert.equal(manifest.NSPrivacyTracking, false);
      assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
    });
  }

  test('the App Intents deliver the three start links', () => {
    assert.deepEqual(findCaptures(readText('intents/StartIntents.swift'), /storeUrl\("(.+)"\)/g), [
      'stillspring://start/guided',
      'stillspring://start/meditation',
      'stillspring://start/morning',
    ]);
  });

  test('every App Intent is offered as an App Shortcut', () => {
    assert.deepEqual(
      findCaptures(readText('intents/StillspringShortcuts.swift'), /intent: (\w+)\(\)/g),
      findCaptures(readText('intents/StartIntents.swift'), /struct (\w+): AppIntent/g),
    );
  });
}
