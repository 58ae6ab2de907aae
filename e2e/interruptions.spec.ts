import { back, button, checkLink, close, share, signIn, submitLink, tap } from './steps';
import { expect, samples, test } from './support/fixtures';

const PLACES = {
  Upgrade: { taps: ['home-image'], testId: 'upgrade' },
  'a confirmation': { taps: ['tab-settings', 'settings-delete-account'], testId: 'confirm' },
  'the image check': { plus: true, taps: ['home-image'], testId: 'image' },
  'the goal form': {
    plus: true,
    taps: ['tab-patterns', 'patterns-goals', 'goals-add'],
    testId: 'goal',
  },
};

for (const [place, { plus, taps, testId }] of Object.entries(PLACES)) {
  test(`a share over ${place} is checked, and Back leads Home`, async ({
    page,
    createAccount,
    openAs,
  }) => {
    await openAs(await createAccount({ plus }));
    for (const control of taps) await tap(page, control);
    await expect(page.getByTestId(testId)).toBeVisible();
    await share(page, samples.short.url);
    await expect(page.getByTestId('result-title')).toHaveText(samples.short.title);
    await back(page);
    await expect(page.getByTestId('home-link')).toBeVisible();
    await expect(page.getByTestId(testId)).toHaveCount(0);
  });
}

const OVER_A_NOTE = {
  scored: { url: samples.short.url, leave: back },
  'a repeat': { url: samples.article.url, leave: back },
  cancelled: { url: samples.hanging.url, leave: (page) => tap(page, 'checking-cancel') },
};

for (const [outcome, { url, leave }] of Object.entries(OVER_A_NOTE)) {
  test(`a half-written note is there to come back to after a share that is ${outcome}`, async ({
    page,
    createAccount,
    openAs,
  }) => {
    await openAs(await createAccount());
    await checkLink(page, samples.article.url);
    await tap(page, 'result-skip');
    await tap(page, 'result-reflect');
    await page.getByTestId('reflection-note').fill('Half a thought');
    await share(page, url);
    await leave(page);
    await expect(page.getByTestId('reflection-save')).toBeVisible();
    await expect(page.getByTestId('reflection-note')).toHaveValue('Half a thought');
  });
}

test('a share over a failed check is checked', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount());
  await submitLink(page, samples.privatePost.url);
  await expect(page.getByTestId('checking-error')).toBeVisible();
  await share(page, samples.short.url);
  await expect(page.getByTestId('result-title')).toHaveText(samples.short.title);
});

test('Re-check at 0 left offers Plus over the Result', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount({ used: 4 }));
  await checkLink(page, samples.article.url);
  await tap(page, 'result-recheck');
  await expect(page.getByTestId('upgrade')).toBeVisible();
  await close(page);
  await expect(page.getByTestId('result-score')).toBeVisible();
});

test('Re-check at 0 left tells Plus when checks return', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount({ plus: true, used: 49 }));
  await checkLink(page, samples.article.url);
  await tap(page, 'result-recheck');
  await expect(page.getByTestId('home-link-error')).toContainText('midnight');
});

test('Undo does not outlast a sign-out', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount());
  await checkLink(page, samples.article.url);
  await button(page, 'Delete this check').click();
  await tap(page, 'tab-settings');
  await tap(page, 'settings-sign-out');
  await expect(page.getByTestId('sign-in')).toBeVisible();
  expect(await page.getByTestId('toast').count()).toBe(0);
});

test.describe('with the goal form open', () => {
  let account;

  test.beforeEach(async ({ page, createAccount, openAs }) => {
    account = await createAccount({ plus: true });
    await openAs(account);
    for (const control of PLACES['the goal form'].taps) await tap(page, control);
    await page.getByTestId('goal-target').fill('7');
    await page.getByTestId('goal-save').hover();
  });

  test('going offline keeps the form', async ({ page, context }) => {
    await context.setOffline(true);
    await tap(page, 'goal-save');
    await expect(page.getByTestId('goal').getByRole('alert')).toBeVisible();
    await context.setOffline(false);
    await tap(page, 'goal-save');
    await expect(page.getByTestId(/^goals-row-/)).toHaveText([/At most 7/]);
  });

  test('a lapse makes Goals read-only', async ({ page }) => {
    await page.evaluate(() => forelookDev.lapse());
    await tap(page, 'goal-save');
    await expect(page.getByTestId('goal').getByRole('alert')).toContainText('Plus');
    await close(page);
    await expect(page.getByTestId('goals-read-only')).toBeVisible();
  });

  test('an expired session leaves no sheet behind', async ({ page, sql, latestCode }) => {
    await sql('delete from sessions where user_id = $1', [account.id]);
    await tap(page, 'goal-save');
    await signIn(page, account.email, latestCode);
    await expect(page.getByTestId('home-link')).toBeVisible();
    await expect(page.getByTestId('goal')).toHaveCount(0);
  });
});
