import { Inject, Module, type DynamicModule, type OnApplicationShutdown } from '@nestjs/common';
import { Clock } from './clock';
import type { Settings } from './config/settings';
import { Database } from './database/database';
import { RateLimiter } from './http/rate-limiter';
import type { ServerServices } from './services';
import { SERVICES, SETTINGS } from './tokens';

/** What any module may inject. */
@Module({})
export class CoreModule implements OnApplicationShutdown {
  static with(settings: Settings, services: ServerServices): DynamicModule {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: SERVICES, useValue: services },
      { provide: Clock, useValue: services.clock },
      Database,
      RateLimiter,
    ];
    return { module: CoreModule, global: true, providers, exports: providers };
  }

  constructor(@Inject(SERVICES) private readonly services: ServerServices) {}

  async onApplicationShutdown(): Promise<void> {
    const { mailer, fetcher, scorer } = this.services;
    await Promise.all([mailer.close(), fetcher?.close(), scorer.close()]);
  }
}
