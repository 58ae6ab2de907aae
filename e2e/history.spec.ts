import { back, plantNeedle, button, checkLink, close, rows, swipeLeft, tap } from './steps';
import { expect, samples, test } from './support/fixtures';

async function withChecks(account, ...names) {
  const ids = {};
  for (const name of names) {
    ids[name] = (await account.api.post('/checks', { url: samples[name].url })).body.id;
  }
  return ids;
}

test('search ignores case and accents, and takes % as text', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await withChecks(account, 'article', 'video');
  await openAs(account);
  await tap(page, 'tab-history');
  await page.getByTestId('history-search').fill('  BRÉAD ');
  await expect(rows(page)).toHaveText([new RegExp(samples.article.title)]);
  await page.getByTestId('history-search').fill('%');
  await expect(page.getByText('No titles match “%”.')).toBeVisible();
});

test('a swipe deletes a row, and Undo brings it back', async ({ page, createAccount, openAs }) => {
  const account = await createAccount();
  const ids = await withChecks(account, 'article', 'video');
  await openAs(account);
  await tap(page, 'tab-history');

  await swipeLeft(page, page.getByTestId(`history-row-${ids.video}`));
  await tap(page, `history-delete-${ids.video}`);
  await expect(rows(page)).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(2);

  await tap(page, `history-row-${ids.article}`);
  await button(page, 'Delete this check').click();
  await expect(rows(page)).toHaveText([new RegExp(samples.video.title)]);
  await expect
    .poll(async () => (await account.api.get('/checks')).body.items.map(({ id }) => id))
    .toEqual([ids.video]);
});

test('the app starts from its cache, and what was done meanwhile survives a restart', async ({
  page,
  watch,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  const { article } = await withChecks(account, 'article');
  await openAs(account);
  await expect(page.getByTestId(`home-row-${article}`)).toBeVisible();

  watch.allow(/ERR_FAILED/);
  const api = /\/(checks|sync|me|usage|goals|capabilities)/;
  await page.route(api, (route) => route.abort());
  await page.reload();
  await tap(page, `home-row-${article}`);
  await tap(page, 'result-save');
  await tap(page, 'result-reflect');
  await tap(page, 'reflection-feeling-neutral');
  await tap(page, 'reflection-rating-3');
  await tap(page, 'reflection-save');
  await expect(page.getByTestId('reflection')).toBeHidden();
  await page.reload();
  await tap(page, `home-row-${article}`);
  await expect(page.getByTestId('result-reflection')).toContainText('Neutral · 3 out of 5');

  await page.unroute(api);
  await expect
    .poll(async () => (await account.api.get(`/checks/${article}`)).body, { timeout: 40_000 })
    .toMatchObject({ decision: 'saved', reflection: { feeling: 'neutral', rating: 3 } });
});

test('a reflection names what is missing, asks before dropping a note, and can be edited', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount());
  await checkLink(page, samples.article.url);
  await tap(page, 'result-skip');
  await tap(page, 'result-reflect');
  await page.getByTestId('reflection-note').fill('<b>Kept</b> as {{text}}');
  await tap(page, 'reflection-save');
  await expect(page.getByText('Choose how it felt.')).toBeVisible();
  await close(page);
  await button(page, 'Keep writing').click();
  await tap(page, 'reflection-feeling-neutral');
  await tap(page, 'reflection-rating-3');
  await tap(page, 'reflection-save');

  await tap(page, 'result-reflection');
  await tap(page, 'reflection-rating-5');
  await tap(page, 'reflection-save');
  await tap(page, 'result-reflection');
  await page.getByTestId('reflection-note').fill('Second thoughts');
  await close(page);
  await button(page, 'Discard').click();
  await expect(page.getByTestId('reflection')).toBeHidden();
  await expect(page.getByTestId('result-reflection')).toHaveText(
    'Neutral · 5 out of 5<b>Kept</b> as {{text}}',
  );
});

test('a full year of Plus opens, scrolls and finds its oldest check', async ({
  page,
  createAccount,
  openAs,
  sql,
}) => {
  test.slow();
  const account = await createAccount({ plus: true, history: 18_250, days: 364 });
  await plantNeedle(sql, account);
  await openAs(account);
  await tap(page, 'tab-history');
  const first = await rows(page).first().getAttribute('data-testid');
  await rows(page).first().hover();
  await page.mouse.wheel(0, 8000);
  await expect(page.getByTestId(first)).toBeHidden();
  expect(await rows(page).count()).toBeLessThan(40);

  await page.getByTestId('history-search').fill('needle');
  await expect(rows(page)).toHaveText([/Needle/], { timeout: 60_000 });
  await rows(page).click();
  await expect(page.getByTestId('result-title')).toHaveText('Needle');
  await back(page);
  await expect(rows(page)).toHaveCount(1);
});
