import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { AppModule } from './app.module';
import type { Settings } from './config/settings';
import { CoreModule } from './core.module';
import { createAdapter } from './http/create-adapter';
import { ErrorFilter } from './http/error.filter';
import { serveOpenApi } from './http/openapi';
import { validationPipe } from './http/validation';
import { createLog, forNest } from './logging/log';
import type { ServerServices } from './services';

/** An app that is ready to listen. The database must have been migrated. */
export async function createServer(
  settings: Settings,
  services: ServerServices,
  log = createLog(settings.LOG_LEVEL),
): Promise<NestFastifyApplication> {
  const app = await NestFactory.create<NestFastifyApplication>(
    { module: AppModule, imports: [CoreModule.with(settings, services)] },
    await createAdapter(settings, log),
    { logger: forNest(log), abortOnError: false },
  );
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalPipes(validationPipe);
  if (settings.CORS_ORIGINS.length > 0) {
    app.enableCors({
      origin: settings.CORS_ORIGINS,
      methods: ['GET', 'POST', 'PATCH', 'DELETE'],
      exposedHeaders: ['content-disposition', 'date', 'retry-after'],
      maxAge: 7200,
    });
  }
  serveOpenApi(app);
  return app;
}
