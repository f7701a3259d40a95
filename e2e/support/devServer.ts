import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

/** Starts the dev server on a free port with a temporary database. */
export async function startDevServer(): Promise<RunningServer> {
  const directory = await mkdtemp(join(tmpdir(), 'landfall-'));
  const port = await getPort({ host: '127.0.0.1' });
  const url = `http://127.0.0.1:${port}`;
  const child = spawn('poetry', ['-C', 'server', 'run', 'python', '-m', 'dev'], {
    env: {
      ...process.env,
      DEV_PORT: String(port),
      DEV_DATABASE_URL: `sqlite:///${join(directory, 'dev.sqlite3')}`,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  await expect(() => fetch(`${url}/health`)).toPass({ timeout: 90_000, intervals: [200] });

  async function stop() {
    child.kill();
    await exited;
    await rm(directory, { recursive: true });
  }
  return { url, stop };
}
