import { randomBytes } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Client } from 'pg';
import { describe, expect, it } from 'vitest';
import { TEST_ENV } from '../../../test/support/env';
import { connectionConfig } from '../../database/connection';
import { smtpOptions } from '../../mail/smtp-mailer';
import { loadSettings, settingsSchema } from '../settings';

const load = (env = {}) =>
  loadSettings({ ...TEST_ENV, DATABASE_URL: 'postgres://localhost/forelook', ...env });

describe('settings', () => {
  it('are named when they are missing or blank', () => {
    for (const name of [...Object.keys(TEST_ENV), 'DATABASE_URL']) {
      expect(() => loadSettings({ AUTH_SECRET: '  ' })).toThrow(`${name} is missing.`);
    }
  });

  it('are named, and never quoted, when they are wrong', () => {
    expect(() => load({ DATABASE_URL: 'mysql://root:hunter2@db/x' })).toThrow(
      /^DATABASE_URL must be an address like (?!.*hunter2)/,
    );
    expect(() => load({ PORT: 'eighty' })).toThrow('PORT must be a whole number');
    expect(() => load({ TRUST_PROXY: 'true' })).toThrow('TRUST_PROXY must list addresses');
    expect(() => load({ CORS_ORIGINS: 'example' })).toThrow('CORS_ORIGINS must list origins');
    expect(() => load({ LANGUAGE_MODEL_URL: 'https://models.example/v1' })).toThrow(
      'LANGUAGE_MODEL_NAME is missing',
    );
  });

  it('are read as people write them', () => {
    expect(
      load({
        PORT: ' 8080\n',
        CORS_ORIGINS: 'https://a.example/, http://localhost:8081',
        SMTP_TLS: '',
      }),
    ).toMatchObject({
      PORT: 8080,
      CORS_ORIGINS: ['https://a.example', 'http://localhost:8081'],
      SMTP_TLS: 'on',
    });
  });

  it('are all in the manual', () => {
    const read = (page) => readFileSync(new URL(`../../../../../docs/${page}.md`, import.meta.url));
    const manual = `${read('deployment')}${read('releasing')}`;
    const names = Object.keys(settingsSchema.shape);

    expect(names).toContain('PORT');
    expect(names.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
  });
});

describe('the secret', () => {
  it.each([
    'secret',
    'a'.repeat(64),
    '0123456789abcdef'.repeat(4),
    'please-change-me-to-a-long-random-value',
  ])('cannot be %s', (AUTH_SECRET) => {
    expect(() => load({ AUTH_SECRET })).toThrow('AUTH_SECRET is too weak');
  });

  it('can be 32 random bytes', () => {
    const AUTH_SECRET = randomBytes(32).toString('base64');
    expect(load({ AUTH_SECRET })).toMatchObject({ AUTH_SECRET });
  });
});

describe('TLS', () => {
  it.each([
    [{ DATABASE_URL: 'postgres://db.example/x' }, true],
    [{ DATABASE_URL: 'postgres://localhost.example/x' }, true],
    [{ DATABASE_URL: 'postgres://localhost/x?host=db.example' }, true],
    [{ DATABASE_URL: 'postgres://db.example/x', DATABASE_TLS: 'off' }, false],
    [{ DATABASE_URL: 'postgres://db.example/x?sslmode=disable' }, false],
    [{ DATABASE_URL: 'postgres://[::1]/x' }, false],
    [{ DATABASE_URL: 'postgres:///x?host=/var/run/postgresql' }, false],
  ])('to the database with %o is %s', (env, tls) => {
    expect(Boolean(new Client(connectionConfig(load(env))).ssl)).toBe(tls);
  });

  it.each([
    [{ SMTP_URL: 'smtp://mail.example:587' }, true],
    [{ SMTP_URL: 'smtp://mail.example:25', SMTP_TLS: 'off' }, false],
    [{ SMTP_URL: 'smtp://localhost:25' }, false],
  ])('to the mail server with %o is %s', (env, tls) => {
    expect(smtpOptions(load(env))).toMatchObject({ requireTLS: tls, ignoreTLS: !tls });
  });

  it('is required of a language model on another host, unless it is turned off', () => {
    const model =
      (url, more = {}) =>
      () =>
        load({ LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: 'small', ...more });

    expect(model('http://models.example/v1')).toThrow('LANGUAGE_MODEL_URL must be https');
    expect(model('http://models.example/v1', { LANGUAGE_MODEL_TLS: 'off' })).not.toThrow();
    expect(model('http://127.0.0.1:11434/v1')).not.toThrow();
  });
});
