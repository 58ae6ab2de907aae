import sharp from 'sharp';
import { expect } from './support/fixtures';

export const tap = (page, testId) => page.getByTestId(testId).click();
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const back = (page) => button(page, 'Back').click();
export const close = (page) => button(page, 'Close').click();
export const rows = (page) => page.getByTestId(/^history-row-/).filter({ visible: true });
export const share = (page, text) => page.evaluate((shared) => forelookDev.share(shared), text);

export async function submitLink(page, url) {
  await page.getByTestId('home-link').fill(url);
  await tap(page, 'home-check');
}

export async function checkLink(page, url) {
  await submitLink(page, url);
  await expect(page.getByTestId('result-score')).toBeVisible();
}

export async function askForCode(page, email) {
  await page.getByTestId('sign-in-email').fill(email);
  await button(page, 'Send code').click();
  await expect(page.getByTestId('sign-in-code')).toBeVisible();
}

export async function signIn(page, email, latestCode) {
  await askForCode(page, email);
  await page.getByTestId('sign-in-code').fill(await latestCode(email));
  await expect(page.getByTestId('sign-in')).toBeHidden();
}

/** Taps something that launches the browser, and comes back. Gives the address that was opened. */
export async function visit(page, control) {
  const [browser] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
  await browser.waitForURL(/^http/);
  const address = browser.url();
  await setVisibility(page, 'hidden');
  await browser.close();
  await setVisibility(page, 'visible');
  return address;
}

/** A headless page is always visible, so leaving and returning have to be acted out. */
function setVisibility(page, state) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

export async function swipeLeft(page, row) {
  const { x, y, width, height } = await row.boundingBox();
  await page.mouse.move(x + width - 30, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width - 170, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

export async function pickImage(page, buffer, mimeType = 'image/png') {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'image-pick')]);
  await chooser.setFiles({ name: mimeType.replace('/', '.'), mimeType, buffer });
}

export function drawScreenshot() {
  const lines = [
    'How to keep herbs fresh',
    'Trim the stems and stand',
    'them in a glass of water.',
    'Cover loosely and chill.',
    'Change the water daily.',
  ];
  const text = lines.map(
    (line, row) =>
      `<text x="70" y="${260 + row * 120}" font-family="sans-serif" font-size="54" font-weight="${row ? 400 : 700}">${line}</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1000"><rect width="900" height="1000" fill="#eef4e6"/>${text.join('')}</svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

/** Renames the oldest undecided check, which lies beyond the phone's cache, to "Needle". */
export function plantNeedle(sql, account) {
  return sql(
    `update checks set title = 'Needle', search_title = 'needle' where user_id = $1
     and created_at = (select min(created_at) from checks where user_id = $1 and decision = 'none')`,
    [account.id],
  );
}
