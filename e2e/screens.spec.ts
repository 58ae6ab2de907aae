import { audit } from './audit';
import { enlargeText } from './large-text';
import {
  askForCode,
  back,
  button,
  checkLink,
  close,
  drawScreenshot,
  pickImage,
  rows,
  share,
  submitLink,
  swipeLeft,
  tap,
  visit,
} from './steps';
import { expect, newEmail, samples, test } from './support/fixtures';

const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  'large text': { width: 390, height: 844 },
  tablet: { width: 820, height: 1180 },
};

for (const [size, viewport] of Object.entries(SIZES)) {
  test.describe(size, () => {
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });
    test.slow();
    if (size === 'large text') test.beforeEach(({ page }) => page.addInitScript(enlargeText, 2));

    test('a visitor', async ({ page }) => {
      await page.goto('/');
      for (const card of [1, 2, 3]) {
        await expect(page.getByLabel(`Step ${card} of 3`)).toBeVisible();
        await audit(page, `onboarding-${card}`);
        await tap(page, 'onboarding-next');
      }
      await expect(button(page, 'Continue with Apple')).toBeVisible();
      await audit(page, 'sign-in');
      await button(page, 'Send code').click();
      await audit(page, 'sign-in-error');
      await askForCode(page, newEmail());
      await audit(page, 'sign-in-code');
    });

    test('a newcomer', async ({ page, context, createAccount, openAs }) => {
      await openAs(await createAccount());
      await expect(page.getByTestId('home-usage')).toHaveText('5 of 5 left');
      await audit(page, 'home');
      for (const tab of ['history', 'patterns', 'settings']) {
        await tap(page, `tab-${tab}`);
        await audit(page, tab);
      }
      for (const sheet of ['upgrade', 'delete-history', 'delete-account']) {
        await tap(page, `settings-${sheet}`);
        await audit(page, sheet);
        await close(page);
      }

      await tap(page, 'tab-home');
      await submitLink(page, '192.168.1.1');
      await audit(page, 'home-error');
      await submitLink(page, samples.hanging.url);
      await audit(page, 'checking');
      await tap(page, 'checking-cancel');
      await submitLink(page, samples.privatePost.url);
      await expect(page.getByTestId('checking-error')).toBeVisible();
      await audit(page, 'checking-failed');
      await button(page, 'Back to Home').click();

      await context.setOffline(true);
      await expect(page.getByTestId('home-offline')).toBeVisible();
      await share(page, samples.longTitle.url);
      await audit(page, 'home-offline');
    });

    test('a free user', async ({ page, createAccount, openAs }) => {
      await openAs(await createAccount());
      await checkLink(page, samples.article.url);
      await audit(page, 'result');
      await visit(page, page.getByTestId('result-open'));
      await audit(page, 'result-prompt');
      await button(page.getByTestId('result'), 'Worth it').click();
      await tap(page, 'reflection-rating-4');
      await page.getByTestId('reflection-note').fill('The loaf lives on the counter now.');
      await audit(page, 'reflection');
      await tap(page, 'reflection-save');
      await page.getByTestId('result-sum').scrollIntoViewIfNeeded();
      await audit(page, 'result-evidence');
      await expect(page.getByTestId('toast')).toBeHidden();
      await tap(page, 'result-sum');
      await audit(page, 'arithmetic');
      await close(page);
      await back(page);

      for (const name of ['bait', 'longTitle', 'emoji', 'rightToLeft']) {
        await checkLink(page, samples[name].url);
        await audit(page, `result-${name}`);
        await tap(page, name === 'longTitle' ? 'result-save' : 'result-skip');
        await back(page);
      }
      await audit(page, 'home');
      await submitLink(page, samples.video.url);
      await audit(page, 'upgrade');
      await close(page);
      await tap(page, 'tab-history');
      await swipeLeft(page, rows(page).nth(1));
      await audit(page, 'history');
      await tap(page, 'history-filter-saved');
      await audit(page, 'saved');
    });

    test('a Plus user', async ({ page, createAccount, openAs }) => {
      const account = await createAccount({ plus: true, history: 240 });
      await account.api.post('/goals', { type: 'max_low_opens_daily', target: 2 });
      await account.api.post('/goals', { type: 'min_avg_weekly', target: 60 });
      await openAs(account);
      await checkLink(page, samples.paywalled.url);
      await audit(page, 'result-paywalled');
      await back(page);
      await audit(page, 'home');

      await tap(page, 'home-image');
      await audit(page, 'image');
      await pickImage(page, Buffer.alloc(12_000_000));
      await audit(page, 'image-error');
      await pickImage(page, await drawScreenshot());
      await expect(page.getByTestId('image-submit')).toBeEnabled();
      await audit(page, 'image-picked');
      await tap(page, 'image-submit');
      await expect(page.getByTestId('result-score')).toBeVisible({ timeout: 30_000 });
      await audit(page, 'result-image');
      await back(page);

      await tap(page, 'tab-history');
      await audit(page, 'history');
      await tap(page, 'tab-patterns');
      await audit(page, 'patterns');
      await tap(page, 'patterns-range-30');
      await page.getByTestId('patterns-regret').scrollIntoViewIfNeeded();
      await audit(page, 'patterns-month');
      await tap(page, 'patterns-goals');
      await audit(page, 'goals');
      await tap(page, 'goals-row-min_avg_weekly');
      await audit(page, 'goal');
    });
  });
}
