import { DAILY_CHECKS, HISTORY_DAYS } from '@forelook/contract';
import type { Page } from './layout';

export const terms: Page = {
  path: 'terms',
  title: 'Terms of use',
  lead: 'What you can expect from Forelook, and what we ask of you.',
  sections: ({ name, mailLink }) => ({
    'The service': `<p>${name} provides Forelook, and by using it you agree to these terms. Forelook estimates whether a link or image deserves your attention.</p>
<p><strong>A score is not a fact check.</strong> It is made automatically, can be wrong, and does not say that a page is true or safe.</p>`,
    'Your account': `<p>An account is for one person. You must be old enough to agree to these terms where you live. Keep your email secure, since whoever can read it can sign in.</p>`,
    'Free and Plus': `<p>Free use gives ${DAILY_CHECKS.free} checks a day and ${HISTORY_DAYS.free} days of history. Plus gives ${DAILY_CHECKS.plus} checks a day, ${HISTORY_DAYS.plus} days of history, image checks, goals and patterns.</p>
<p>Plus is a subscription, charged by the App Store or Google Play at the price and for the period shown before you buy. It renews automatically unless you cancel it in your store account at least 24 hours before the period ends. The store handles refunds. Deleting the app or your account does not cancel it.</p>`,
    'Fair use': `<p>Check only what you are entitled to send us. Do not use Forelook to break the law, to burden other sites or to get around its limits. We may suspend an account that does. The pages that you check belong to their owners, and your notes belong to you.</p>`,
    Liability: `<p>We work to keep Forelook available and useful, but provide it as it is. As far as the law allows, we are not liable for what you open or skip because of a score. Nothing here limits your rights as a consumer.</p>`,
    'Changes and ending': `<p>We will tell you before a change to these terms that matters takes effect. You can stop at any time by <a href="delete-account">deleting your account</a>. Send questions to ${mailLink}.</p>`,
  }),
};
