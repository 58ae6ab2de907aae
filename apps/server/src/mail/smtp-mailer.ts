import { createTransport } from 'nodemailer';
import type { Settings } from '../config/settings';
import { needsTls } from '../config/transport';
import type { Mailer } from './mailer';

type SmtpSettings = Pick<Settings, 'SMTP_URL' | 'SMTP_TLS' | 'MAIL_FROM'>;

/** Someone is waiting on the sign-in screen, so a silent server is given up on early. */
const TIMEOUT_MS = 8000;

export function smtpOptions({ SMTP_URL, SMTP_TLS }: SmtpSettings) {
  const requireTLS = needsTls(new URL(SMTP_URL).hostname, SMTP_TLS);
  return {
    url: SMTP_URL,
    requireTLS,
    ignoreTLS: !requireTLS,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
}

export function createSmtpMailer(settings: SmtpSettings): Mailer {
  const transport = createTransport(smtpOptions(settings), { from: settings.MAIL_FROM });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
    close: () => transport.close(),
  };
}
