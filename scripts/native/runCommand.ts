import { spawnSync } from 'node:child_process';

const ENVIRONMENT = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Returns the standard output. Throws, with all output, unless the command exits with 0. */
export function runCommand(command: string, args: string[], workingDirectory: string): string {
  const result = spawnSync(command, args, {
    cwd: workingDirectory,
    env: ENVIRONMENT,
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  const commandLine = [command, ...args].join(' ');
  if (result.error) throw new Error(`${commandLine} did not start: ${result.error.message}`);
  if (result.status !== 0) {
    throw new Error(
      `${commandLine} exited with ${result.status}\n${result.stdout}${result.stderr}`,
    );
  }
  return result.stdout;
}
