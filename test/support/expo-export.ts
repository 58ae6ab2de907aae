import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { DEV_APP, EXPO_CLI, OFFLINE_EXPO } from '../../dev/expo';

async function exportApp(root: string, folder: string, flags: string): Promise<void> {
  const args = [EXPO_CLI, 'export', '--output-dir', folder, ...flags.split(' ')];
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

/** The app with its stand-ins, for a browser. It takes the page's own origin for the API. */
export const exportDevWebApp = (folder: string) => exportApp(DEV_APP, folder, '-p web');

/** The released app's JavaScript. Resolves to each bundle's path; its source map lies beside it. */
export async function exportPhoneBundles(folder: string) {
  // The Hermes compiler has no build for Linux on Arm.
  await exportApp(dirname(DEV_APP), folder, '-p ios -p android --no-bytecode --source-maps');
  const { fileMetadata } = JSON.parse(await readFile(join(folder, 'metadata.json'), 'utf8'));
  return {
    ios: join(folder, fileMetadata.ios.bundle),
    android: join(folder, fileMetadata.android.bundle),
  };
}
