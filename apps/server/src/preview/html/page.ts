import { readLinkedData, type LinkedData } from './linked-data';
import { findMainText, type MainText } from './main-text';
import { ScannedPage } from './scan-page';

export interface Page {
  url: URL;
  html: string;
  tags: ScannedPage;
  linked: LinkedData;
  main: MainText;
}

/** With less text than this in its markup, a page is probably drawn by scripts. */
const SHELL_WORDS = 80;

export function parsePage(html: string, url: URL): Page {
  const tags = new ScannedPage(html);
  const linked = readLinkedData(tags);
  let main = findMainText(tags.outline);
  if (main.words < SHELL_WORDS && linked.body) {
    const declared = findMainText(new ScannedPage(linked.body.replaceAll('\n', '<br>')).outline);
    if (declared.words > main.words) main = { ...declared, declared: true };
  }
  return { url, html, tags, linked, main };
}
