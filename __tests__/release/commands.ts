import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.resolve(__dirname, '../..');

async function run(script: string, args: string[], cwd: string): Promise<string> {
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...args], {
    cwd,
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
  return stdout;
}

export function runExpo(args: string[], cwd: string = ROOT): Promise<string> {
  return run(require.resolve('expo/bin/cli'), args, cwd);
}

export function runAutolinking(args: string[]): Promise<string> {
  return run(require.resolve('expo/bin/autolinking'), args, ROOT);
}
