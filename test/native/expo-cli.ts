import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { OFFLINE_EXPO } from '../../dev/expo';

export const ROOT = path.resolve(import.meta.dirname, '../..');
export const APP = path.join(ROOT, 'apps/mobile');

/** Runs one of Expo's commands, offline, and gives what it printed. */
export async function run(command, cwd = APP, env = {}) {
  const [tool, ...args] = command.split(' ');
  const { stdout } = await promisify(execFile)(path.join(ROOT, 'node_modules/.bin', tool), args, {
    cwd,
    env: {
      ...process.env,
      ...OFFLINE_EXPO,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_URL: 'https://api.forelook.test',
      ...env,
    },
  });
  return stdout;
}

export const autolinking = async (command) =>
  JSON.parse(await run(`expo-modules-autolinking ${command} --json`));
