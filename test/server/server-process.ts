import {spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {createInterface} from 'node:readline';
import type {Environment} from '../../server/config';
import {TEST_ENVIRONMENT} from '../support/test-server';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** Resolves with the first log line, past or future, that matches `pattern`. */
  waitForLog(pattern: RegExp): Promise<RegExpExecArray>;
  /** Sends `signal`, and resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/**
 * Starts `server/main.ts` in a child process, optionally under `ulimit -f`. The
 * limit is twice `maxFileBytes` in a shell whose unit is 1024 bytes.
 */
export async function startServerProcess(
  environment: Environment,
  maxFileBytes?: number,
): Promise<ServerProcess> {
  const limitCommand = maxFileBytes ? `ulimit -f ${maxFileBytes / 512}` : ':';
  const child = spawn(
    'sh',
    [
      '-c',
      `${limitCommand} && exec "$0" --import tsx server/main.ts`,
      process.execPath,
    ],
    {
      cwd: PROJECT_DIRECTORY,
      env: {
        ...process.env,
        ...TEST_ENVIRONMENT,
        HOST: '127.0.0.1',
        ...environment,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exitPromise = once(child, 'close');
  const logReader = createInterface({input: child.stdout});
  const logLines: string[] = [];
  logReader.on('line', line => logLines.push(line));
  const waitForLog = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const matchLine = (line: string) => {
        const match = pattern.exec(line);
        if (match) {
          resolve(match);
        }
      };
      logLines.forEach(matchLine);
      logReader.on('line', matchLine);
      exitPromise.then(() =>
        reject(new Error(`The server exited before logging ${pattern}`)),
      );
    });
  const [, port] = await waitForLog(/listening on port (\d+)/);

  return {
    url: `http://127.0.0.1:${port}`,
    pid: child.pid,
    waitForLog,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exitPromise)[0];
    },
  };
}

/** Runs `server/cli.ts` with only the variables in `environment`. */
export function runCli(
  commandArguments: string[],
  environment: Environment = {},
) {
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'server/cli.ts', ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      env: {NODE_ENV: 'production', ...environment},
      encoding: 'utf8',
    },
  );
}
