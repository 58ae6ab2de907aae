import {
  capabilitiesSchema,
  providerSchema,
  storeSchema,
  type Capabilities,
} from '@forelook/contract';
import { Controller, Get, Inject } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { Public } from '../auth/access';
import { Database } from '../database/database';
import { Answers } from '../http/answers';
import type { ServerServices } from '../services';
import { SERVICES } from '../tokens';

const healthSchema = z.object({ status: z.literal('ok') });

@Public()
@Controller()
export class StatusController {
  constructor(
    private readonly database: Database,
    @Inject(SERVICES) private readonly services: ServerServices,
  ) {}

  @Get('health')
  @Answers(healthSchema)
  async health(): Promise<z.infer<typeof healthSchema>> {
    await this.database.orm.execute(sql`select 1`);
    return { status: 'ok' };
  }

  @Get('capabilities')
  @Answers(capabilitiesSchema)
  capabilities(): Capabilities {
    const { identityProviders, stores } = this.services;
    return {
      providers: providerSchema.options.filter((provider) => identityProviders[provider]),
      stores: storeSchema.options.filter((store) => stores[store]),
    };
  }
}
