import { button, checkLink, rows, swipeLeft, tap } from './steps';
import { expect, samples, test } from './support/fixtures';

/** The second tap lands on whatever is under the thumb by then. */
const doubleTap = (page, testId) => page.getByTestId(testId).dblclick();

test('a double tap on Check or Re-check spends one check', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  const used = async () => (await account.api.get('/usage')).body.count;
  await openAs(account);
  await page.getByTestId('home-link').fill(samples.article.url);
  await doubleTap(page, 'home-check');
  await expect(page.getByTestId('result-score')).toBeVisible();
  expect(await used()).toBe(1);
  await doubleTap(page, 'result-recheck');
  await expect(page.getByTestId('result-score')).toBeVisible();
  expect(await used()).toBe(2);
});

test('a double tap leaves a sheet open, and a later tap just above it closes it', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ plus: true });
  await account.api.post('/goals', { type: 'min_avg_weekly', target: 60 });
  await openAs(account);
  await tap(page, 'home-goal');
  await doubleTap(page, 'goals-row-min_avg_weekly');
  await button(page, 'Increase').click();
  const { x, y } = await page.getByTestId('goal').boundingBox();
  await page.mouse.click(x + 100, y - 6);
  await expect(page.getByTestId('goal')).toBeHidden();
});

test('a double tap on "Add a goal" saves nothing, and one on Save saves once', async ({
  page,
  createAccount,
  openAs,
}) => {
  // Without motion, Save is at once where the first tap fell.
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openAs(await createAccount({ plus: true }));
  await tap(page, 'tab-patterns');
  await tap(page, 'patterns-goals');
  await doubleTap(page, 'goals-add');
  await button(page, 'Increase').click();
  await doubleTap(page, 'goal-save');
  await expect(page.getByTestId(/^goals-row-/)).toHaveText([/At most 3/]);
});

test("a double tap on a reflection's Save keeps the decision", async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount());
  await checkLink(page, samples.article.url);
  await tap(page, 'result-skip');
  await tap(page, 'result-reflect');
  await tap(page, 'reflection-feeling-neutral');
  await tap(page, 'reflection-rating-3');
  await doubleTap(page, 'reflection-save');
  await expect(page.getByTestId('result-reflection')).toBeVisible();
  await expect(page.getByTestId('result-decision')).toContainText('Skipped');
});

test('a double tap on Delete leaves Undo on offer', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount());
  await checkLink(page, samples.article.url);
  await button(page, 'Delete this check').dblclick();
  await button(page, 'Undo').click();
  await expect(page.getByTestId(/^home-row-/)).toHaveCount(1);
});

test('of two rows deleted in a row, Undo brings back the second', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount({ history: 3 });
  const onServer = async () => (await account.api.get('/checks')).body.items.map(({ id }) => id);
  const ids = await onServer();
  await openAs(account);
  await tap(page, 'tab-history');
  for (const id of ids.slice(0, 2)) {
    await swipeLeft(page, page.getByTestId(`history-row-${id}`));
    await tap(page, `history-delete-${id}`);
    await expect(page.getByTestId(`history-row-${id}`)).toBeHidden();
  }
  await button(page, 'Undo').click();
  await expect(rows(page)).toHaveCount(2);
  await expect.poll(onServer).toEqual(ids.slice(1));
});
