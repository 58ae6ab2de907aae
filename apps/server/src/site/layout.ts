import escapeHtml from 'escape-html';
import type { Settings } from '../config/settings';

/** The operator's details as HTML, already escaped. */
interface Operator {
  name: string;
  mailLink: string;
}

export interface Page {
  path: string;
  title: string;
  lead: string;
  /** Each heading with its HTML. */
  sections(operator: Operator): Record<string, string>;
}

const LINKS = { privacy: 'Privacy', terms: 'Terms', 'delete-account': 'Deletion' };

const MARK = `<svg viewBox="-470 -470 940 720" width="42" height="32" aria-hidden="true">
<g fill="none" stroke-width="112" stroke-linecap="round">
<path d="M-400-14A400 400 0 0 1-278-288" stroke="#F47C86"/>
<path d="M-150-371A400 400 0 0 1 150-371" stroke="#F2D469"/>
<path d="M278-288A400 400 0 0 1 400-14" stroke="#5FD3A0"/></g>
<circle cy="14" r="218" fill="#F2A067"/><circle cx="66" cy="-30" r="92"/></svg>`;

const STYLE = `
:root { color-scheme: dark; --accent: #F2A067; --edge: #ffffff1a; --card: #ffffff12 }
* { box-sizing: border-box }
html {
  background: #000 no-repeat;
  background-image: radial-gradient(560px at 90% 0, #F2A06738, transparent),
    radial-gradient(520px at 0 720px, #9678DC24, transparent);
}
body {
  max-width: 720px; margin: 0 auto; padding: 24px 20px 48px; color: #D4D4D4;
  font: 1rem/1.55 system-ui, sans-serif; overflow-wrap: anywhere;
}
header, nav, .brand { display: flex; flex-wrap: wrap; align-items: center; gap: 8px }
header { justify-content: space-between; gap: 20px }
.brand { gap: 10px; color: #fff; font-size: 1.25rem; font-weight: 700 }
nav a {
  padding: 11px 16px; border: 1px solid var(--edge); border-radius: 99px; background: var(--card);
  color: #fff; font-size: .875rem; font-weight: 600; text-decoration: none;
}
nav a[aria-current] { background: var(--accent); color: #000 }
h1 { margin: 40px 0 8px; font-size: 2.25rem; line-height: 1.15 }
h2 { margin: 0; font-size: 1.125rem }
h1, h2, strong { color: #fff }
p, ul, ol { margin: 10px 0 0 }
ul, ol { padding-left: 22px }
li + li { margin-top: 8px }
a, li::marker { color: var(--accent) }
.lead { margin-bottom: 28px; font-size: 1.125rem }
section {
  margin-top: 12px; padding: 20px; border: 1px solid var(--edge); border-radius: 16px;
  background: var(--card);
}
footer { margin-top: 32px; font-size: .875rem }`;

export function renderPage(page: Page, settings: Settings): string {
  const email = escapeHtml(settings.OPERATOR_EMAIL);
  const operator = {
    name: escapeHtml(settings.OPERATOR_NAME),
    mailLink: `<a href="mailto:${email}">${email}</a>`,
  };
  const links = Object.entries(LINKS).map(
    ([path, label]) =>
      `<a href="${path}"${path === page.path ? ' aria-current="page"' : ''}>${label}</a>`,
  );
  const sections = Object.entries(page.sections(operator)).map(
    ([heading, body]) => `<section><h2>${heading}</h2>${body}</section>`,
  );
  const contact = [
    `Forelook is run by <strong>${operator.name}</strong>`,
    escapeHtml(settings.OPERATOR_ADDRESS ?? ''),
    operator.mailLink,
  ];
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${page.title} · Forelook</title>
<style>${STYLE}</style>
<header><div class="brand">${MARK}Forelook</div><nav>${links.join('')}</nav></header>
<main><h1>${page.title}</h1><p class="lead">${page.lead}</p>${sections.join('\n')}</main>
<footer>${contact.filter(Boolean).join('<br>')}</footer>
</html>`;
}
