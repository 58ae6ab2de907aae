import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { Settings } from './config/settings';
import { createServer } from './create-server';
import { migrateDatabase } from './database/migrate';
import { createLog } from './logging/log';
import type { ServerServices } from './services';

/** Migrates and listens. SIGTERM or SIGINT ends the process once running requests are answered. */
export async function serve(
  settings: Settings,
  services: ServerServices,
): Promise<NestFastifyApplication> {
  await migrateDatabase(settings).catch((cause: unknown) => {
    throw new Error('The database at DATABASE_URL could not be prepared.', { cause });
  });
  const log = createLog(settings.LOG_LEVEL);
  const app = await createServer(settings, services, log);
  app.enableShutdownHooks(['SIGTERM', 'SIGINT'], { useProcessExit: true });
  await app.listen(settings.PORT, settings.HOST);
  log.info({ url: await app.getUrl() }, 'listening');
  return app;
}
