import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { createTestDatabase } from '../../apps/server/test/support/database';
import { exportDevWebApp } from '../../test/support/expo-export';
import { startServerProcess } from '../../test/support/server-process';

/** E2E_WEB_BUILD names a folder in which the web build is kept from one run to the next. */
export default async function setUp() {
  const scratch = await mkdtemp(join(tmpdir(), 'forelook-e2e-'));
  const build = resolve(process.env.E2E_WEB_BUILD || scratch);
  const database = await createTestDatabase();
  const cleanUp = () => Promise.all([database.drop(), rm(scratch, { recursive: true })]);

  try {
    if (!existsSync(join(build, 'index.html'))) await exportDevWebApp(build);
    const server = await startServerProcess('e2e/support/server.ts', {
      DATABASE_URL: database.url,
      E2E_WEB_BUILD: build,
    });
    Object.assign(process.env, { E2E_URL: server.url, E2E_DATABASE_URL: database.url });
    return () => server.stop().then(cleanUp);
  } catch (error) {
    await cleanUp();
    throw error;
  }
}
