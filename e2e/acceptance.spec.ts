import {
  back,
  button,
  checkLink,
  close,
  pickImage,
  rows,
  share,
  signIn,
  submitLink,
  tap,
  visit,
} from './steps';
import { expect, newEmail, samples, test } from './support/fixtures';

const EMPTY_HISTORY = 'No checks yet — paste a link on Home.';

test('acceptance 1: a new account has an empty history', async ({ page, latestCode }) => {
  await page.goto('/');
  await tap(page, 'onboarding-next');
  await tap(page, 'onboarding-next');
  await expect(page.getByText('Forelook does not check facts.')).toBeVisible();
  await tap(page, 'onboarding-next');
  await signIn(page, newEmail(), latestCode);
  await tap(page, 'tab-history');
  await expect(page.getByText(EMPTY_HISTORY)).toBeVisible();
});

test('acceptance 2: an article is scored by the formula and uses one check', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount());
  await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
  await checkLink(page, samples.article.url);

  const [score, value, bait, cost] = await Promise.all(
    ['score', 'value', 'bait', 'cost'].map(async (name) =>
      Number(await page.getByTestId(`result-${name}`).innerText()),
    ),
  );
  expect(score).toBe(Math.round(0.5 * value + 0.25 * (100 - bait) + 0.25 * (100 - cost)));
  await expect(page.getByTestId('result-verdict')).toHaveText('Worth it');
  await expect(page.getByTestId('result-title')).toHaveText(samples.article.title);
  await expect(page.getByTestId('result-host')).toContainText('slowkitchen.example');
  await expect(page.getByText('It is not a fact check.')).toBeVisible();
  await back(page);
  await expect(page.getByTestId('home-usage')).toHaveText('4 of 5 left');
});

test('acceptance 3: at 0 left, Check opens Upgrade and sends nothing', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount({ used: 5 }));
  await expect(page.getByTestId('home-usage')).toHaveText('0 of 5 left');
  await page.waitForLoadState('networkidle');
  const sent = [];
  page.on('request', (request) => sent.push(new URL(request.url()).pathname));

  await submitLink(page, samples.article.url);
  await expect(page.getByTestId('upgrade')).toContainText('No checks left today');
  await expect(page.getByTestId('upgrade-buy')).toContainText('$3.99 / month');
  expect(sent.filter((path) => path.startsWith('/checks'))).toEqual([]);
});

test('acceptance 4: a shared short video is checked at once', async ({
  page,
  createAccount,
  openAs,
}) => {
  const text = `Look at this ${samples.short.url}?si=x1`;
  await openAs(await createAccount(), `/?share=${encodeURIComponent(text)}`);
  await expect(page.getByTestId('result-source')).toHaveText('Short');
  await expect(page.getByTestId('result-title')).toHaveText(samples.short.title);

  await share(page, samples.emoji.url);
  await expect(page.getByTestId('result-title')).toHaveText(samples.emoji.title);
});

test('acceptance 5: a private address is refused free of charge', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account);
  await submitLink(page, 'http://192.168.1.10/admin');
  await expect(page.getByTestId('home-link-error')).toHaveText('Only public links can be checked');
  await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
  expect((await account.api.get('/usage')).body.count).toBe(0);
});

test('acceptance 6: a saved item opens from Saved', async ({ page, createAccount, openAs }) => {
  const account = await createAccount();
  await openAs(account);
  await checkLink(page, samples.explainer.url);
  await button(page, 'Save for later').click();
  await back(page);
  await tap(page, 'tab-history');
  await tap(page, 'history-filter-saved');
  await expect(rows(page)).toContainText([samples.explainer.title]);

  expect(await visit(page, page.getByTestId(/^history-open-/))).toBe(samples.explainer.url);
  await expect(rows(page)).toHaveCount(0);
  await tap(page, 'history-filter-opened');
  await expect(rows(page)).toContainText([samples.explainer.title]);
  await expect
    .poll(async () => (await account.api.get('/checks')).body.items[0].decision)
    .toBe('opened');
});

test('acceptance 7: a note stops at 280, and a regret reaches Patterns', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ plus: true });
  const { body: earlier } = await account.api.post('/checks', { url: samples.article.url });
  await account.api.post(`/checks/${earlier.id}/reflection`, { feeling: 'worth_it', rating: 5 });
  await openAs(account);
  await tap(page, 'tab-patterns');
  await expect(page.getByTestId('patterns-regret-figure')).toHaveText('0%');

  await tap(page, 'tab-home');
  await checkLink(page, samples.bait.url);
  await tap(page, 'result-skip');
  await button(page, 'How did it feel?').click();
  await tap(page, 'reflection-feeling-regret');
  await tap(page, 'reflection-rating-2');
  const note = page.getByTestId('reflection-note');
  await note.fill('x'.repeat(281));
  await expect(note).toHaveValue('x'.repeat(280));
  await expect(page.getByTestId('reflection-counter')).toHaveText('280 / 280');
  await note.fill('Nothing in it.');
  await tap(page, 'reflection-save');
  await expect(page.getByTestId('result-reflection')).toContainText('Regret · 2 out of 5');

  await back(page);
  await tap(page, 'tab-patterns');
  await expect(page.getByTestId('patterns-regret-figure')).toHaveText('50%');
});

test('acceptance 8: image checks are locked when free, and refuse 12 MB on Plus', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount());
  await expect(page.getByTestId('home-image')).toHaveAccessibleName(/locked/);
  await tap(page, 'home-image');
  await expect(page.getByTestId('upgrade')).toContainText('Check images with Plus');
  await tap(page, 'upgrade-buy');
  await expect(page.getByTestId('upgrade')).toBeHidden();

  await tap(page, 'home-image');
  await pickImage(page, Buffer.alloc(12 * 1024 * 1024), 'image/jpeg');
  await expect(page.getByTestId('image-problem')).toContainText('Images can be up to 10 MB');
  await expect(page.getByTestId('image-submit')).toBeHidden();
});

test('acceptance 9: a skip made offline reaches the server', async ({
  page,
  context,
  createAccount,
  openAs,
  sql,
}) => {
  const account = await createAccount();
  const stored = () => sql('select decision from checks where user_id = $1', [account.id]);
  await openAs(account);
  await checkLink(page, samples.listicle.url);

  await context.setOffline(true);
  await tap(page, 'result-skip');
  await expect(page.getByTestId('result-decision')).toHaveText('Skipped just now');
  await back(page);
  await expect(page.getByTestId('home-offline')).toContainText("You're offline");
  await expect(page.getByTestId('home-check')).toBeDisabled();
  await tap(page, 'tab-history');
  await tap(page, 'history-filter-skipped');
  await expect(rows(page)).toContainText([samples.listicle.title]);
  await expect(page.getByTestId('offline-strip')).toBeVisible();
  expect(await stored()).toEqual([{ decision: 'none' }]);

  await context.setOffline(false);
  await expect.poll(stored).toEqual([{ decision: 'skipped' }]);
});

test('acceptance 10: a repeat is free, and Re-check is not', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account);
  await checkLink(page, samples.video.url);
  const score = await page.getByTestId('result-score').innerText();
  await back(page);

  await checkLink(page, samples.video.url);
  await expect(page.getByTestId('result-repeat')).toContainText('You checked this just now');
  await expect(page.getByTestId('result-score')).toHaveText(score);
  await expect(page.getByTestId('home-usage')).toHaveText('4 of 5 left');
  expect((await account.api.get('/usage')).body.count).toBe(1);

  await button(page, 'Re-check').click();
  await expect(page.getByTestId('result-repeat')).toBeHidden();
  await back(page);
  await expect(page.getByTestId('home-usage')).toHaveText('3 of 5 left');
});

test('acceptance 11: a deleted account starts again empty', async ({
  page,
  createAccount,
  openAs,
  latestCode,
  sql,
}) => {
  const account = await createAccount({ history: 12 });
  await openAs(account);
  await expect(page.getByTestId(/^home-row-/)).toHaveCount(5);
  await tap(page, 'tab-settings');
  await tap(page, 'settings-delete-account');
  await expect(page.getByTestId('confirm')).toContainText('does not cancel a Plus subscription');
  await page.getByTestId('confirm-word').fill('DELET');
  await expect(page.getByTestId('confirm-yes')).toBeDisabled();
  await close(page);
  await tap(page, 'settings-delete-account');
  await page.getByTestId('confirm-word').fill('DELETE');
  await tap(page, 'confirm-yes');

  await signIn(page, account.email, latestCode);
  await tap(page, 'tab-history');
  await expect(page.getByText(EMPTY_HISTORY)).toBeVisible();
  expect(await sql('select id from profiles where id = $1', [account.id])).toEqual([]);
  const tables = await sql(
    "select table_name from information_schema.columns where column_name = 'user_id' and table_schema = 'public'",
  );
  expect(tables.length).toBeGreaterThan(4);
  for (const { table_name: table } of tables) {
    expect(await sql(`select 1 from ${table} where user_id = $1`, [account.id]), table).toEqual([]);
  }
});
