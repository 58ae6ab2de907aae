/** The required settings, but for the database. */
export const TEST_ENV = {
  AUTH_SECRET: 'kq3Zt8vN1xWb7Hc5Ry0uLm9sDf2gAe6J',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Forelook <hello@example.com>',
  OPERATOR_NAME: 'Example Ltd',
  OPERATOR_EMAIL: 'privacy@example.com',
};
