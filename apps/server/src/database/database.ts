import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { Pool, type PoolClient } from 'pg';
import type { Settings } from '../config/settings';
import { describeError } from '../logging/describe-error';
import { SETTINGS } from '../tokens';
import { connectionConfig } from './connection';
import { NoConnectionError } from './outage';

/** Runs queries, on the pool or inside a transaction. */
export type Orm = NodePgDatabase;

const STATEMENT_TIMEOUT_MS = 15_000;

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly orm: Orm;
  private readonly pool: Pool;
  private readonly orms = new WeakMap<PoolClient, Orm>();
  private readonly logger = new Logger('Database');

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.pool = new Pool({
      ...connectionConfig(settings),
      max: settings.DATABASE_POOL_SIZE,
      statement_timeout: STATEMENT_TIMEOUT_MS,
      query_timeout: STATEMENT_TIMEOUT_MS + 1000,
      // A server that vanishes in a transaction must not keep its user locked.
      idle_in_transaction_session_timeout: 60_000,
    });
    // A cut connection emits an error on itself and, if idle, on the pool. Unheard, either is fatal.
    this.pool.on('error', () => undefined);
    this.pool.on('connect', (client) =>
      client.on('error', (error) =>
        this.logger.warn({ msg: 'connection lost', error: describeError(error) }),
      ),
    );
    this.orm = drizzle(this.pool);
  }

  /**
   * Unlike Drizzle's own, this returns a connection that dies at `begin` to the pool, and gives
   * the same `Orm` for the same connection, so that prepared statements are built once.
   */
  async transaction<T>(work: (tx: Orm) => Promise<T>): Promise<T> {
    const client = await this.pool.connect().catch((cause: unknown) => {
      throw new NoConnectionError('PostgreSQL gave no connection.', { cause });
    });
    const tx = this.orms.get(client) ?? drizzle(client);
    this.orms.set(client, tx);
    let broken = false;
    try {
      await tx.execute(sql`begin`);
      const result = await work(tx);
      await tx.execute(sql`commit`);
      return result;
    } catch (error) {
      await client.query('rollback').catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
