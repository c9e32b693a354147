// Exports the production entry for both phones and checks what the bundles hold. Run it with
// `npm run bundles:check`.
import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { createTemporaryDirectory, listFiles, readText } from './files';
import { runCommand } from './runCommand';

const MAX_BUNDLE_BYTES = 5_000_000;
const PLATFORMS = [
  { name: 'ios', otherHealthLibrary: 'react-native-health-connect' },
  { name: 'android', otherHealthLibrary: '@kingstinct/react-native-healthkit' },
];

// The Hermes compiler has no build for Linux on Arm, where the check reads the JavaScript instead.
const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
const bundleExtension = hasHermesCompiler ? '.hbc' : '.js';

const outputDirectory = createTemporaryDirectory('stillspring-bundles-');
const platformArgs = PLATFORMS.flatMap(({ name }) => ['--platform', name]);
const exportArgs = ['--source-maps', '--output-dir', outputDirectory, ...platformArgs];
if (!hasHermesCompiler) exportArgs.push('--no-bytecode');
runCommand('npx', ['expo', 'export', ...exportArgs], '.');

for (const { name, otherHealthLibrary } of PLATFORMS) {
  describe(`${name} bundle`, () => {
    const [bundlePath] = listFiles(
      path.join(outputDirectory, '_expo/static/js', name),
      bundleExtension,
    );
    assert.ok(bundlePath, `The export has no ${bundleExtension} bundle for ${name}`);
    const sourceMap: { sources: string[] } = JSON.parse(readText(`${bundlePath}.map`));
    // Metro names a module by its path from the project root, with a leading slash.
    const modulePaths = sourceMap.sources.map((source) => source.replace(/^\//, ''));

    test('holds the production entry and the health adapter of its platform', () => {
      assert.ok(modulePaths.includes('index.ts'));
      assert.ok(modulePaths.includes(`services/phone/health.${name}.ts`));
    });

    test('holds no module from dev/, test/ or scripts/', () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => /^(dev|test|scripts)\//.test(modulePath)),
        [],
      );
    });

    test(`holds nothing from ${otherHealthLibrary}`, () => {
      assert.deepEqual(
        modulePaths.filter((modulePath) => modulePath.includes(otherHealthLibrary)),
        [],
      );
    });

    test(`has at most ${MAX_BUNDLE_BYTES} bytes`, (context) => {
      const byteCount = statSync(bundlePath).size;
      context.diagnostic(`${name}: ${byteCount} bytes, ${modulePaths.length} modules`);
      assert.ok(byteCount <= MAX_BUNDLE_BYTES, `The bundle has ${byteCount} bytes`);
    });
  });
}
