import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import path from 'node:path';
import { createInterface } from 'node:readline';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');

type Settings = Record<string, string>;

export interface ServerProcess {
  child: ChildProcess;
  origin: string;
  /** Resolves with the exit code, or null if the signal killed the process. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

export const REQUIRED_SETTINGS = {
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'Sobra <codes@example.com>',
  AUTH_SECRET: 's'.repeat(32),
};

function getNodeArguments(commandName: string): string[] {
  return ['--import', 'tsx', `src/commands/${commandName}.ts`];
}

/** Runs a file of server/src/commands to completion, with only `settings` in its environment. */
export function runServerCommand(commandName: string, settings: Settings, ...operands: string[]) {
  return spawnSync(process.execPath, [...getNodeArguments(commandName), ...operands], {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: 'production', ...settings },
    encoding: 'utf8',
  });
}

/** Starts the production server on a free loopback port, and resolves once it listens. */
export async function startServerProcess(settings: Settings): Promise<ServerProcess> {
  const child = spawn(process.execPath, getNodeArguments('start'), {
    cwd: SERVER_DIRECTORY,
    env: { NODE_ENV: 'production', PORT: '0', ...REQUIRED_SETTINGS, ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = new Promise<number | null>((resolve) => child.on('exit', resolve));

  let port: number | undefined;
  const logLines = createInterface(child.stdout);
  for await (const line of logLines) {
    port = JSON.parse(line).port;
    if (port) break;
  }
  if (!port) throw new Error(`The server exited with code ${await exitCode} before it listened`);
  // The rest of the log is discarded, because a full pipe blocks the server.
  logLines.close();
  child.stdout.resume();

  return {
    child,
    origin: `http://127.0.0.1:${port}`,
    stop(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}
