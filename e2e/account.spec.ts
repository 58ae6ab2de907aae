import { askForCode, button, checkLink, back, signIn, tap } from './steps';
import { expect, newEmail, samples, test } from './support/fixtures';

test('a wrong code is named, and a pasted one signs in', async ({ page, latestCode }) => {
  const email = newEmail();
  await page.goto('/');
  await button(page, 'Skip').click();
  await askForCode(page, ` ${email.toUpperCase()} `);
  await expect(page.getByRole('button', { name: /Resend code in \d+ s/ })).toBeDisabled();
  const code = await latestCode(email);

  await page.getByTestId('sign-in-code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByTestId('sign-in-code-error')).toContainText('wrong or has expired');
  await page.getByTestId('sign-in-code').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
});

for (const provider of ['Apple', 'Google']) {
  test(`${provider} signs in`, async ({ page }) => {
    await page.goto('/');
    await button(page, 'Skip').click();
    const [popup] = await Promise.all([
      page.waitForEvent('popup'),
      button(page, `Continue with ${provider}`).click(),
    ]);
    await popup.getByRole('link', { name: /newcomer@/ }).click();
    await tap(page, 'tab-settings');
    await expect(page.getByTestId('settings-account')).toContainText('newcomer@');
  });
}

test('an expired session leads to Sign-in and loses nothing', async ({
  page,
  createAccount,
  openAs,
  latestCode,
  sql,
}) => {
  const account = await createAccount();
  await openAs(account);
  await checkLink(page, samples.article.url);
  await sql('delete from sessions where user_id = $1', [account.id]);
  await tap(page, 'result-save');

  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await signIn(page, account.email, latestCode);
  await expect
    .poll(() => sql('select decision from checks where user_id = $1', [account.id]))
    .toEqual([{ decision: 'saved' }]);
});

test('sign-out asks before losing a change, then leaves nothing behind', async ({
  page,
  context,
  createAccount,
  openAs,
}) => {
  const account = await createAccount();
  const stored = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await openAs(account);
  await checkLink(page, samples.article.url);
  await context.setOffline(true);
  await tap(page, 'result-skip');
  await back(page);
  expect(await stored()).toContain('slowkitchen');

  await tap(page, 'tab-settings');
  await tap(page, 'settings-sign-out');
  await expect(page.getByTestId('confirm')).toContainText('1 change on this phone');
  await tap(page, 'confirm-yes');
  await expect(page.getByTestId('settings')).toBeHidden();
  expect(await stored()).not.toMatch(
    new RegExp([account.id, account.email, account.token, 'slowkitchen'].join('|')),
  );
});

test('deleting all history gives no checks back', async ({ page, createAccount, openAs }) => {
  const account = await createAccount();
  await account.api.post('/checks', { url: samples.article.url });
  await openAs(account);
  await tap(page, 'tab-settings');
  await tap(page, 'settings-delete-history');
  await tap(page, 'confirm-yes');
  await tap(page, 'tab-home');
  await expect(page.getByText('Nothing checked yet')).toBeVisible();
  await expect(page.getByTestId('home-usage')).toHaveText('4 of 5 left');
  expect((await account.api.get('/checks')).body.items).toEqual([]);
});
