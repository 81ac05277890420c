import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];

export function runCommand(command: string, commandArguments: string[], cwd = '.'): string {
  return execFileSync(path.resolve('node_modules/.bin', command), commandArguments, {
    cwd,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** Prebuilds a copy and returns its path, because prebuild rewrites android/ and package.json. */
export function prebuildProjectCopy(): string {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'rousebell-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runCommand('expo', ['prebuild', '--platform', 'android', '--no-install'], projectDirectory);
  return projectDirectory;
}
