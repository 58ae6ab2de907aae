import { back, button, drawScreenshot, pickImage, tap } from './steps';
import { expect, test } from './support/fixtures';

test('buy Plus, check an image, set a goal, lapse and restore', async ({
  page,
  createAccount,
  openAs,
}) => {
  await openAs(await createAccount({ history: 40, days: 60 }));
  await tap(page, 'tab-patterns');
  await expect(page.getByText('Sample, not your data')).toBeVisible();
  await button(page, 'See Plus').click();
  await tap(page, 'upgrade-buy');
  await expect(page.getByTestId('patterns-locked')).toBeHidden();

  await tap(page, 'tab-home');
  await expect(page.getByTestId('home-usage')).toContainText('of 50 left');
  await tap(page, 'home-image');
  await pickImage(page, await drawScreenshot());
  await tap(page, 'image-submit');
  await expect(page.getByTestId('result-source')).toHaveText('Image', { timeout: 30_000 });
  await expect(page.getByTestId('result-open')).toBeHidden();
  await back(page);

  await tap(page, 'tab-patterns');
  await tap(page, 'patterns-goals');
  await tap(page, 'goals-add');
  await page.getByTestId('goal-target').fill('3');
  await tap(page, 'goal-save');
  const goal = page.getByTestId('goals-row-max_low_opens_daily');
  await expect(goal).toContainText('At most 3 low-score opens a day');

  await page.evaluate(() => forelookDev.lapse());
  await page.reload();
  await tap(page, 'tab-settings');
  await expect(page.getByTestId('settings-plan')).toContainText('Free plan');
  await expect(page.getByTestId('settings-lapsed')).toContainText('will be removed on');
  await tap(page, 'tab-patterns');
  await tap(page, 'patterns-goals');
  await expect(page.getByTestId('goals-read-only')).toBeVisible();
  await expect(goal).toBeDisabled();

  await page.evaluate(() => forelookDev.renew());
  await button(page.getByTestId('goals'), 'See Plus').click();
  await tap(page, 'upgrade-restore');
  await expect(goal).toBeEnabled();
  await back(page);
  await tap(page, 'tab-home');
  await expect(page.getByTestId('home-goal')).toContainText('At most 3');
});

test('a cancelled, failed or pending purchase says so and grants nothing', async ({
  page,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  await openAs(account);
  await tap(page, 'home-image');
  await tap(page, 'upgrade-restore');
  await expect(page.getByTestId('upgrade')).toContainText('no active Plus subscription');
  for (const [outcome, words] of [
    ['cancelled', "You weren't charged"],
    ['failed', "can't be bought right now"],
    ['pending', 'waiting for approval'],
  ]) {
    await page.evaluate((next) => forelookDev.nextPurchase(next), outcome);
    await tap(page, 'upgrade-buy');
    await expect(page.getByTestId('upgrade')).toContainText(words);
  }
  expect((await account.api.get('/me')).body.tier).toBe('free');
});

test('a goal is validated, edited, paused and deleted', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount({ plus: true }));
  await tap(page, 'tab-patterns');
  await expect(page.getByText('No patterns yet')).toBeVisible();
  await tap(page, 'patterns-goals');
  await tap(page, 'goals-add');
  await tap(page, 'goal-type-min_avg_weekly');
  await page.getByTestId('goal-target').fill('140');
  await tap(page, 'goal-save');
  await expect(page.getByTestId('goal-target-error')).toHaveText('Enter a number from 1 to 100.');
  await page.getByTestId('goal-target').fill('70');
  await tap(page, 'goal-save');

  const goal = page.getByTestId('goals-row-min_avg_weekly');
  await expect(goal).toContainText('No data yet');
  await goal.click();
  await button(page, 'Increase').click();
  await tap(page, 'goal-save');
  await expect(goal).toContainText('Average 75 or more a week');
  await goal.click();
  await button(page, 'Pause').click();
  await expect(goal).toContainText('Paused');
  await goal.click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No goals yet')).toBeVisible();
});

test('an image of another type is refused by name', async ({ page, createAccount, openAs }) => {
  await openAs(await createAccount({ plus: true }));
  await tap(page, 'home-image');
  await pickImage(page, Buffer.from('GIF89a'), 'image/gif');
  await expect(page.getByTestId('image-problem')).toContainText('Pick a JPEG, PNG or HEIC image.');
});
