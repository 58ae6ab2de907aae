import type { ClientConfig } from 'pg';
import { needsTls } from '../config/transport';

export interface DatabaseAddress {
  DATABASE_URL: string;
  DATABASE_TLS?: 'on' | 'off';
}

const CONNECT_TIMEOUT_MS = 10_000;

/** TLS parameters in the address itself, such as `sslrootcert`, take the place of `ssl`. */
export function connectionConfig({ DATABASE_URL, DATABASE_TLS }: DatabaseAddress): ClientConfig {
  const { hostname, searchParams } = new URL(DATABASE_URL);
  return {
    connectionString: DATABASE_URL,
    ssl: needsTls(searchParams.get('host') ?? hostname, DATABASE_TLS),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
    application_name: 'forelook',
  };
}
