import { back, button, close, share, signIn, submitLink, tap } from './steps';
import { expect, newEmail, samples, test } from './support/fixtures';

test('Cancel returns to Home, keeps the link and costs nothing', async ({
  page,
  createAccount,
  openAs,
  sql,
}) => {
  const account = await createAccount();
  await openAs(account);
  await submitLink(page, samples.hanging.url);
  await expect(page.getByText('Reading preview…')).toBeVisible();
  await tap(page, 'checking-cancel');

  await expect(page.getByTestId('home-link')).toHaveValue(samples.hanging.url);
  await expect
    .poll(() => sql('select status from checks where user_id = $1', [account.id]))
    .toEqual([{ status: 'cancelled' }]);
  await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
});

test('a check with no answer times out after 25 seconds, and Retry scores it', async ({
  page,
  createAccount,
  openAs,
}) => {
  await page.clock.install();
  await openAs(await createAccount());
  await page.route('**/checks', () => {}, { times: 1 });
  await submitLink(page, samples.article.url);
  await expect(page.getByText('Reading preview…')).toBeVisible();
  await page.clock.fastForward(25_000);
  await expect(page.getByTestId('checking-error')).toContainText('That took too long');

  await button(page, 'Retry').click();
  await expect(page.getByTestId('result-score')).toBeVisible();
  await back(page);
  await expect(page.getByTestId('home-usage')).toHaveText('4 of 5 left');
});

test('private posts, walls and missing pages name their cause and are free', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account);
  for (const [sample, cause] of [
    [samples.privatePost, "This post isn't public or has no preview."],
    [samples.wall, /bot|automat|human/],
    [samples.missing, "That page doesn't exist"],
  ]) {
    await submitLink(page, sample.url);
    await expect(page.getByTestId('checking-error')).toContainText(cause);
    await button(page, 'Back to Home').click();
  }
  expect((await account.api.get('/usage')).body.count).toBe(0);
});

test('the clipboard chip fills the field', async ({ page, context, createAccount, openAs }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(await createAccount());
  await page.evaluate((text) => navigator.clipboard.writeText(text), samples.post.url);
  await button(page, 'Paste from clipboard').click();
  await expect(page.getByTestId('home-link')).toHaveValue(samples.post.url);
  await tap(page, 'home-check');
  await expect(page.getByTestId('result-source')).toHaveText('Social post');
});

test('a share made while signed out runs once after sign-in', async ({ page, latestCode }) => {
  await page.goto(`/?share=${encodeURIComponent(samples.video.url)}`);
  await button(page, 'Skip').click();
  await signIn(page, newEmail(), latestCode);
  await expect(page.getByTestId('result-title')).toHaveText(samples.video.title);
  await page.reload();
  await expect(page.getByTestId('home-usage')).toHaveText('4 of 5 left');
  await expect(page.getByTestId('home')).toBeVisible();
});

test('a deep link only fills the field, and a share needs a link', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account, `/?link=${encodeURIComponent(samples.video.url)}`);
  await expect(page.getByTestId('home-link')).toHaveValue(samples.video.url);
  await share(page, 'you have to see this');
  await expect(page.getByTestId('home-link-error')).toHaveText('No link found in shared text.');
  expect((await account.api.get('/usage')).body.count).toBe(0);
});

test('Plus at its limit sees the reset time and no offer', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount({ plus: true, used: 50 }));
  await submitLink(page, samples.article.url);
  await expect(page.getByTestId('home-link-error')).toContainText('They come back at midnight');
  await expect(page.getByTestId('upgrade')).toBeHidden();
});

test('quota spent on another phone opens Upgrade over Home', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ used: 4 });
  await openAs(account);
  await expect(page.getByTestId('home-usage')).toHaveText('1 of 5 left');
  await account.api.post('/checks', { url: samples.news.url });
  await submitLink(page, samples.article.url);
  await expect(page.getByTestId('upgrade')).toBeVisible();
  await close(page);
  await expect(page.getByText('0 of 5 left')).toBeVisible();
});
