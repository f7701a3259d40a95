/** Starts the dev server and Metro. When either exits, the other is stopped. */
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createServer } from 'node:net';

const SERVER_PYTHON = ['-C', 'server', 'run', 'python'];
const port = process.env.DEV_PORT ?? '8000';

function canRunPoetry(parameters: string[]): boolean {
  return spawnSync('poetry', parameters, { stdio: 'ignore' }).status === 0;
}

async function isPortFree(): Promise<boolean> {
  const server = createServer().listen(Number(port), '0.0.0.0');
  try {
    await once(server, 'listening');
    return true;
  } catch {
    return false;
  } finally {
    server.close();
  }
}

async function findMissingPrerequisite(): Promise<string | null> {
  if (!canRunPoetry(['--version'])) {
    return 'Poetry is not on PATH. Install Poetry 2: https://python-poetry.org/docs/#installation';
  }
  if (!canRunPoetry([...SERVER_PYTHON, '-c', 'import fastapi'])) {
    return 'The server\'s packages are missing. With Python 3.11 or later, run "poetry -C server install".';
  }
  if (!(await isPortFree())) {
    return `Port ${port} is in use. Stop the process that listens on it, or set DEV_PORT.`;
  }
  return null;
}

function printInstructions(): void {
  console.log(`
Landfall is starting. Ctrl-C stops the server and Metro.

  On a phone     Install Expo Go for SDK 57, join this computer's network and scan Metro's QR code.
                 On an iPhone, sign in to Expo Go and "npx expo login" with the same account.
  In a browser   Press w.
  Sign-in codes  Appear in this terminal and at http://localhost:${port}/dev
  Demo account   demo@example.com
  Test card      4242 4242 4242 4242, any future date, any security code
`);
}

async function main(): Promise<void> {
  const problem = await findMissingPrerequisite();
  if (problem) {
    console.error(problem);
    process.exit(1);
  }
  printInstructions();

  const expoCli = createRequire(__filename).resolve('expo/bin/cli');
  const children = [
    spawn('poetry', [...SERVER_PYTHON, '-m', 'dev'], {
      env: { ...process.env, DEV_HOST: '0.0.0.0', DEV_PORT: port },
      stdio: ['ignore', 'inherit', 'inherit'],
    }),
    // Started from the root, Metro would drop NativeWind's styles from native bundles.
    spawn(process.execPath, [expoCli, 'start', ...process.argv.slice(2)], {
      cwd: 'dev',
      env: { ...process.env, EXPO_PUBLIC_DEV_PORT: port },
      stdio: 'inherit',
    }),
  ];
  const stopChildren = (): void => children.forEach((child) => child.kill());
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);
  const [exitCode] = await Promise.race(children.map((child) => once(child, 'exit')));
  process.exitCode = exitCode ?? 0;
  stopChildren();
}

void main();
