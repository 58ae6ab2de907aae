import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { EXPO_CLI, OFFLINE_EXPO } from '../../dev/expo';

/** Bundles an Expo root into `folder`, as for a release. */
export async function exportApp(root: string, folder: string, flags: string[]): Promise<void> {
  const args = [EXPO_CLI, 'export', '--output-dir', folder, ...flags];
  await promisify(execFile)(process.execPath, args, {
    cwd: root,
    env: {
      ...process.env,
      ...OFFLINE_EXPO,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_NO_DOTENV: '1',
      EXPO_PUBLIC_API_PORT: '',
      EXPO_PUBLIC_API_URL: 'https://api.forelook.test',
    },
  });
}
