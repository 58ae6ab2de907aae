import type { Provider } from '@forelook/contract';
import escapeHtml from 'escape-html';

const NAMES: Record<Provider, string> = { apple: 'Apple', google: 'Google' };

const STYLE = `
  body { margin: 0; background: #000; color: #f5f5f5; font: 16px/1.45 system-ui, sans-serif; }
  main { max-width: 380px; margin: 0 auto; padding: 56px 20px 24px; }
  h1 { margin: 0; font-size: 26px; }
  p { margin: 8px 0 24px; color: #a3a3a3; }
  ul { margin: 0 0 12px; padding: 0; list-style: none; border-radius: 16px; background: #171717; overflow: hidden; }
  li + li { border-top: 1px solid #2b2b2b; }
  a { display: flex; align-items: center; gap: 12px; padding: 14px 16px; color: inherit; text-decoration: none; overflow-wrap: anywhere; outline-offset: -3px; }
  a:hover, a:active { background: #262626; }
  span { flex: none; width: 36px; border-radius: 50%; background: #333; font-weight: 600; line-height: 36px; text-align: center; text-transform: uppercase; }
  main > a { justify-content: center; border-radius: 16px; color: #a3a3a3; }
`;

interface Choice {
  email: string;
  url: string;
}

const row = ({ email, url }: Choice) =>
  `<li><a href="${escapeHtml(url)}"><span aria-hidden="true">${escapeHtml(email.charAt(0))}</span>${escapeHtml(email)}</a></li>`;

export function accountPage(provider: Provider, choices: Choice[], cancelUrl: string): string {
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <link rel="icon" href="data:,">
  <title>Choose a test account</title>
  <style>${STYLE}</style>
  <main>
    <h1>Choose a test account</h1>
    <p>In development, this page stands in for signing in with ${NAMES[provider]}.</p>
    <ul>${choices.map(row).join('')}</ul>
    <a href="${escapeHtml(cancelUrl)}">Cancel</a>
  </main>
</html>`;
}
