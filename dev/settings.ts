import { hash } from 'node:crypto';

const UNLIMITED = String(Number.MAX_SAFE_INTEGER);

/** What a server on a developer's machine runs with, unless the environment says otherwise. */
export const DEV_ENV = {
  DATABASE_URL: 'postgres://postgres:postgres@localhost:5432/forelook_dev',
  AUTH_SECRET: hash('sha256', 'Forelook in development'),
  MAIL_FROM: 'Forelook <sign-in@forelook.example>',
  OPERATOR_NAME: 'Forelook Development',
  OPERATOR_EMAIL: 'support@forelook.example',
  CORS_ORIGINS: '*',
  // Every caller has the same address here.
  REQUESTS_PER_MINUTE: UNLIMITED,
  CODES_PER_CALLER_HOURLY: UNLIMITED,
};
