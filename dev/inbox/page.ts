import escape from 'escape-html';
import type { FastifyInstance } from 'fastify';
import type { Inbox, Mail } from './inbox';

export const INBOX_PATH = '/dev/inbox';

const MAILS_SHOWN = 20;
const EMPTY = '<p>No mail yet. Ask for a sign-in code in the app, and it appears here.</p>';

const card = ({ to, subject, text, code = '', receivedAt }: Mail) => `<article>
  <small>${escape(to)} · ${receivedAt.toLocaleTimeString()}</small>
  <h2>${escape(subject)}</h2>
  <output>${escape(code)}</output>
  <p>${escape(text.trim())}</p>
</article>`;

const page = (mails: Mail[]) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="refresh" content="5">
<title>Forelook dev inbox</title>
<style>
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { max-width: 36rem; margin: 2rem auto; padding: 0 1rem; }
  article { padding: 1rem 0; border-top: 1px solid #8885; }
  article p { white-space: pre-line; }
  h2 { margin: 0; font-size: 1rem; }
  output { font: 700 2rem ui-monospace, monospace; letter-spacing: 0.15em; user-select: all; }
</style>
<h1>Dev inbox</h1>
${mails.slice(0, MAILS_SHOWN).map(card).join('') || EMPTY}
</html>`;

export function mountInboxPage(fastify: FastifyInstance, inbox: Inbox): void {
  fastify.get(INBOX_PATH, (_request, reply) => reply.type('text/html').send(page(inbox.mails)));
}
