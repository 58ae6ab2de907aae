import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { CODE_LENGTH } from '@forelook/contract';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | undefined;
  receivedAt: Date;
}

interface InboxOptions {
  port?: number;
  onMail?(mail: Mail): void;
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

const CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** An SMTP server on loopback that keeps what it is sent, newest first, and passes nothing on. */
export async function startInbox({ port = 0, onMail }: InboxOptions = {}) {
  const mails: Mail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address: to } of envelope.rcptTo) {
          const mail = { to, subject, text, code: CODE.exec(text)?.[0], receivedAt: new Date() };
          mails.unshift(mail);
          onMail?.(mail);
        }
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection, which must not end the inbox.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address() as AddressInfo;

  return {
    port: address.port,
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    mails,
    latestCode: (email: string) => mails.find(({ to }) => to === email.toLowerCase())?.code,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
