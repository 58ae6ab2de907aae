import { readFile } from 'node:fs/promises';
import { back, button, checkLink, close, rows, share, tap, visit } from './steps';
import { expect, samples, test } from './support/fixtures';

async function decided(account, url, decision) {
  const { body } = await account.api.post('/checks', { url });
  return (await account.api.patch(`/checks/${body.id}`, { decision })).body;
}

test('minutes show in rows, choose what fits, and add up when skipped', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ plus: true });
  const article = await decided(account, samples.article.url, 'saved');
  const video = await decided(account, samples.hypedVideo.url, 'saved');
  await decided(account, samples.lecture.url, 'saved');
  await decided(account, samples.outrageVideo.url, 'skipped');
  await openAs(account);
  await tap(page, 'tab-history');
  await tap(page, 'history-filter-saved');
  await expect(rows(page).filter({ hasText: '42 min video' })).toHaveCount(1);

  await page.getByLabel('I have 15 min').click();
  await expect(rows(page)).toHaveCount(2);
  const top = async ({ id }) => (await page.getByTestId(`history-row-${id}`).boundingBox()).y;
  expect(article.score).toBeGreaterThan(video.score);
  expect(await top(article)).toBeLessThan(await top(video));
  await page.getByLabel('I have 5 min').click();
  await expect(rows(page)).toHaveText([/\d min read/]);

  await tap(page, 'tab-patterns');
  await expect(page.getByTestId('patterns-skipped-figure')).toHaveText('48 min');
});

test('a Result shows its basis, bait, gist, arithmetic and paywall', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount());
  await checkLink(page, samples.bait.url);
  await expect(page.getByTestId('result-basis')).toContainText('the full text');
  await expect(page.getByTestId('result-bait-mark').first()).toContainText("won't believe");
  const value = Number(await page.getByTestId('result-value').innerText());
  const score = await page.getByTestId('result-score').innerText();
  await tap(page, 'result-sum');
  await expect(page.getByTestId('arithmetic-value')).toHaveText(`+${value / 2}`);
  await expect(page.getByTestId('arithmetic-score')).toHaveText(score);
  await close(page);
  await back(page);

  await checkLink(page, samples.article.url);
  await expect(page.getByTestId('result-gist')).toContainText('starch');
  await back(page);

  await checkLink(page, samples.paywalled.url);
  await expect(page.getByText('Behind a paywall')).toBeVisible();
  await expect(page.getByTestId('result-basis')).toContainText('title and description only');
  await expect(page.getByTestId('result-length')).toBeHidden();
});

test('a link shared offline waits, unspent, until it is tapped', async ({
  page,
  context,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account);
  await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
  await context.setOffline(true);
  await expect(page.getByTestId('home-offline')).toBeVisible();
  await share(page, samples.article.url);
  await expect(page.getByTestId('home-waiting')).toContainText('slowkitchen.example');

  await context.setOffline(false);
  await page.reload({ waitUntil: 'networkidle' });
  expect((await account.api.get('/usage')).body.count).toBe(0);
  await button(page, 'Check slowkitchen.example').click();
  await expect(page.getByTestId('result-title')).toHaveText(samples.article.title);
  await back(page);
  await expect(page.getByTestId('home-waiting')).toBeHidden();
});

test('a link shared at 0 left waits too', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount({ used: 5 }));
  await expect(page.getByTestId('home-usage')).toHaveText('0 of 5 left');
  await share(page, samples.article.url);
  await close(page);
  await button(page, 'Remove slowkitchen.example').click();
  await expect(page.getByTestId('home-waiting')).toBeHidden();
});

test('a Result recalls regrets, warns of a goal, and asks how it felt', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ plus: true });
  for (const [n, feeling] of ['regret', 'regret', 'neutral'].entries()) {
    const { id } = await decided(account, `${samples.listicle.url}?n=${n}`, 'skipped');
    await account.api.post(`/checks/${id}/reflection`, { feeling, rating: 2 });
  }
  await account.api.post('/goals', { type: 'max_low_opens_daily', target: 0 });
  await openAs(account);
  await checkLink(page, samples.listicle.url);
  await expect(page.getByTestId('result-track-record')).toHaveText(
    'You regretted 2 of 3 from here',
  );
  await expect(page.getByTestId('result-goal-warning')).toContainText('would break your goal');

  await visit(page, page.getByTestId('result-open'));
  const prompt = page.getByTestId('result').getByTestId('feeling-prompt');
  await expect(prompt).toContainText('How did it feel?');
  await button(prompt, 'Dismiss').click();
  await expect(prompt).toBeHidden();
  await back(page);
  await expect(page.getByTestId('home-goal')).toContainText('Off track · 1 today');
});

test('a saved item says when it is about to leave', async ({
  page,
  createAccount,
  openAs,
  sql,
}) => {
  const account = await createAccount();
  await decided(account, samples.article.url, 'saved');
  await sql("update checks set created_at = now() - interval '27 days' where user_id = $1", [
    account.id,
  ]);
  await openAs(account);
  await tap(page, 'tab-history');
  await expect(page.getByText(/Leaves your history in [23] days/)).toBeVisible();
});

test('a free user exports everything, and a note stays text in the spreadsheet', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  const { id } = await decided(account, samples.article.url, 'opened');
  await account.api.post(`/checks/${id}/reflection`, {
    feeling: 'neutral',
    rating: 3,
    note: '=1+1',
  });
  await openAs(account);
  await tap(page, 'tab-settings');

  async function download(format) {
    const [file] = await Promise.all([
      page.waitForEvent('download'),
      tap(page, `settings-export-${format}`),
    ]);
    return readFile(await file.path(), 'utf8');
  }
  expect(JSON.parse(await download('json'))).toMatchObject({
    profile: { email: account.email },
    checks: [{ title: samples.article.title, reflection: { note: '=1+1' } }],
  });
  expect(await download('csv')).toContain("'=1+1");
});
