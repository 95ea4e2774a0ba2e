import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');

const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export function spawnExpo(cliArguments: string[], workingDirectory: string): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

export async function runExpo(cliArguments: string[], workingDirectory: string): Promise<void> {
  const [exitCode] = await once(spawnExpo(cliArguments, workingDirectory), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${cliArguments.join(' ')} exited with code ${exitCode}`);
}
