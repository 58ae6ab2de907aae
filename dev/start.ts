import { fork, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import getPort, { portNumbers } from 'get-port';
import { DEV_APP, EXPO_CLI, OFFLINE_EXPO } from './expo';

const children: ChildProcess[] = [];
const stopAll = () => children.forEach((child) => child.kill());

/** When one half ends, so does the other. */
function supervise(child: ChildProcess): ChildProcess {
  children.push(child);
  return child.once('exit', (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
}

async function startApp(apiPort: string): Promise<void> {
  const port = await getPort({ port: portNumbers(8081, 8099) });
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal);
  console.log(`App:    http://localhost:${port}`);
  if (lan) console.log(`Phone:  exp://${lan.address}:${port} (Expo Go, on the same network)`);
  console.log('Ctrl-C stops everything.\n');
  supervise(
    spawn(process.execPath, [EXPO_CLI, 'start', '--web', '--port', String(port)], {
      cwd: DEV_APP,
      env: { ...process.env, ...OFFLINE_EXPO, EXPO_PUBLIC_API_PORT: apiPort },
      stdio: 'inherit',
    }),
  );
}

process.on('SIGINT', stopAll).on('SIGTERM', stopAll);
const server = supervise(fork(new URL('main.ts', import.meta.url)));
once(server, 'message').then(([{ apiPort }]) => startApp(apiPort));
