import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { createTemporaryDirectory } from './files';
import { runCommand } from './runCommand';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'assets/icons',
  'constants/builtInPatterns.json',
  'intents',
  'modules',
  'plugins',
  'targets',
];

/** Generates both native projects from a temporary copy of the app, and returns its directory. */
export function prebuildProject(): string {
  const projectDirectory = createTemporaryDirectory('stillspring-prebuild-');
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'), 'dir');
  runCommand('npx', ['expo', 'prebuild', '--no-install'], projectDirectory);
  return projectDirectory;
}
