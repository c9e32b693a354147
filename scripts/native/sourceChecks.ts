import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listFiles, readText } from './files';
import { findSyntaxErrorLines, parseSwift } from './parseSwift';
import { runCommand } from './runCommand';

export function registerSourceChecks(): void {
  test('the Swift parser reports an unbalanced brace', () => {
    assert.notDeepEqual(findSyntaxErrorLines(parseSwift('func run() {\n  if true {\n}\n')), []);
  });

  for (const directory of ['intents', 'modules', 'targets']) {
    test(`every Swift file in ${directory} parses`, () => {
      const filePaths = listFiles(directory, '.swift');
      const errorLocations = filePaths.flatMap((filePath) =>
        findSyntaxErrorLines(parseSwift(readText(filePath))).map((line) => `${filePath}:${line}`),
      );
      assert.notEqual(filePaths.length, 0);
      assert.deepEqual(errorLocations, []);
    });
  }

  test('every Kotlin file passes ktlint', () => {
    const filePaths = listFiles('modules', '.kt').filter((file) => file.includes('/android/src/'));
    assert.notEqual(filePaths.length, 0);
    assert.doesNotThrow(() => runCommand('ktlint', ['--relative', ...filePaths], '.'));
  });
}
