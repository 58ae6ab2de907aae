import type { Page } from './layout';

export const deleteAccount: Page = {
  path: 'delete-account',
  title: 'Delete your account',
  lead: 'You can delete your Forelook account and all its data, with or without the app.',
  sections: ({ mailLink }) => ({
    'If you have Plus, cancel it first': `<p>Deleting your account does not stop the store from charging you. Cancel in the <a href="https://apps.apple.com/account/subscriptions">App Store</a> or in <a href="https://play.google.com/store/account/subscriptions">Google Play</a>.</p>`,
    'In the app': `<ol>
<li>Open <strong>Settings</strong>.</li>
<li>Tap <strong>Delete account</strong>.</li>
<li>Type the confirmation. Your account is deleted at once.</li>
</ol>`,
    'Without the app': `<p>Write to ${mailLink} from the address that you sign in with, and ask us to delete your account. We will confirm that the address is yours, and delete the account within 30 days.</p>`,
    'What is deleted': `<p>Your email address, sign-ins, checks, reflections, goals and subscription record. This cannot be undone, so export anything that you want to keep from Settings first.</p>`,
  }),
};
