import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { findCaptures, listFiles, readText } from './files';
import { runCommand } from './runCommand';

interface ResolvedModule {
  packageName: string;
  appDelegateSubscribers?: string[];
}

interface ModuleConfig {
  apple?: { modules: string[] };
  android?: { modules: string[] };
}

const PLATFORMS = [
  {
    name: 'apple',
    extension: '.swift',
    localModules: ['backup-exclusion', 'billing', 'shortcut-link', 'today-widget', 'watch-link'],
    libraries: ['expo-audio', 'expo-notifications', 'expo-sqlite'],
  },
  {
    name: 'android',
    extension: '.kt',
    localModules: [
      'audio-focus',
      'billing',
      'health-connect-support',
      'shortcut-link',
      'today-widget',
    ],
    libraries: ['expo-audio', 'expo-notifications', 'expo-sqlite', 'react-native-health-connect'],
  },
] as const;

const HEALTH_LIBRARIES = {
  ios: '@kingstinct/react-native-healthkit',
  android: 'react-native-health-connect',
};

/** Returns the source of the module class that expo-module.config.json names for `platform`. */
function readModuleSource(moduleName: string, platform: (typeof PLATFORMS)[number]): string {
  const directory = path.join('modules', moduleName);
  const config: ModuleConfig = JSON.parse(readText(directory, 'expo-module.config.json'));
  const classPath = config[platform.name]?.modules[0]?.replaceAll('.', '/');
  const [filePath] = listFiles(directory, `/${classPath}${platform.extension}`);
  assert.ok(filePath, `${directory} has no file for the class ${classPath}`);
  return readText(filePath);
}

export function registerModuleChecks(projectDirectory: string): void {
  function runAutolinking<Result>(command: string, platform: string): Result {
    const args = ['expo-modules-autolinking', command, '--platform', platform, '--json'];
    return JSON.parse(runCommand('npx', args, projectDirectory));
  }

  function resolveModules(platform: string): ResolvedModule[] {
    return runAutolinking<{ modules: ResolvedModule[] }>('resolve', platform).modules;
  }

  for (const platform of PLATFORMS) {
    test(`${platform.name} autolinks the local modules and their libraries`, () => {
      const linkedNames = resolveModules(platform.name).map(({ packageName }) => packageName);
      const expectedNames = [...platform.localModules, ...platform.libraries];
      assert.deepEqual(
        expectedNames.filter((name) => !linkedNames.includes(name)),
        [],
      );
    });
  }

  test('the watch link activates from an app delegate subscriber', () => {
    const link = resolveModules('apple').find(({ packageName }) => packageName === 'watch-link');
    assert.deepEqual(link?.appDelegateSubscribers, ['WatchLinkAppDelegateSubscriber']);
  });

  for (const [platform, libraryName] of Object.entries(HEALTH_LIBRARIES)) {
    test(`${platform} links ${libraryName} and not the other health library`, () => {
      const config = runAutolinking<{ dependencies: object }>('react-native-config', platform);
      assert.deepEqual(
        Object.values(HEALTH_LIBRARIES).filter((name) => name in config.dependencies),
        [libraryName],
      );
    });
  }

  for (const moduleName of new Set(PLATFORMS.flatMap(({ localModules }) => localModules))) {
    const declarations = readText('modules', moduleName, 'index.ts');
    const source = PLATFORMS.filter(({ localModules }) =>
      localModules.some((name) => name === moduleName),
    )
      .map((platform) => readModuleSource(moduleName, platform))
      .join('\n');

    test(`${moduleName} is required by its native name`, () => {
      assert.deepEqual(
        findCaptures(declarations, /requireNativeModule\('(\w+)'\)/g),
        findCaptures(source, /\bName\("(\w+)"\)/g),
      );
    });

    test(`${moduleName} declares the functions that its native code defines`, () => {
      assert.deepEqual(
        findCaptures(declarations, /^ {2}(?!on[A-Z]|return)(\w+)\(/gm),
        findCaptures(source, /Function(?:<\w+>)?\("(\w+)"\)/g),
      );
    });

    test(`${moduleName} declares the events that its native code sends`, () => {
      assert.deepEqual(
        findCaptures(declarations, /\b(on[A-Z]\w+)\(/g),
        findCaptures(source, /"(on[A-Z]\w+)"/g),
      );
    });
  }
}
