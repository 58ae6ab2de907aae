import { HISTORY_DAYS, LAPSE_GRACE_DAYS } from '@forelook/contract';
import { SESSION_IDLE_DAYS } from '../auth/session.service';
import { BOOKKEEPING_DAYS } from '../retention/retention.service';
import type { Page } from './layout';

export const privacy: Page = {
  path: 'privacy',
  title: 'Privacy policy',
  lead: 'Forelook keeps what it needs to score your links and show your history. It has no advertising and no trackers, and your data is never sold.',
  sections: ({ name, mailLink }) => ({
    'What we keep': `<ul>
<li><strong>Your account:</strong> your email address, time zone and sign-ins. If you sign in with Apple or Google, also the id that they give us.</li>
<li><strong>Your checks:</strong> each link, what its page says about itself, a small copy of the page's picture, and the scores.</li>
<li><strong>What you add:</strong> decisions, reflections and goals.</li>
<li><strong>Your subscription:</strong> the store, its id for the purchase, and when Plus ends. We never see payment details.</li>
</ul><p>${name} is responsible for this data, and uses it only to provide Forelook to you.</p>`,
    'Images stay private': `<p>An image that you check is scored in memory and then discarded. Neither the image nor any text in it is stored or logged. Its thumbnail stays on your phone.</p>`,
    'Who else sees what': `<ul>
<li><strong>The site behind a link</strong> gets a visit from our server, which says nothing about you. Your phone contacts the site only when you tap Open.</li>
<li><strong>Our hosting and email providers</strong> handle data on our behalf, to run the service and deliver sign-in codes.</li>
<li><strong>The scoring model</strong> sees the page or image, and nothing of your account. It runs on our servers or with a provider acting for us.</li>
<li><strong>Apple or Google</strong> confirms purchases and sign-ins that you make through them.</li>
</ul><p>Data is encrypted in transit. The service's logs hold no links, titles, notes or addresses.</p>`,
    'How long we keep it': `<ul>
<li>History shows ${HISTORY_DAYS.free} days, or ${HISTORY_DAYS.plus} with Plus. Every check is removed after ${HISTORY_DAYS.plus} days.</li>
<li>When Plus ends, the checks that this hides are kept for ${LAPSE_GRACE_DAYS} days in case you renew.</li>
<li>Failed and cancelled checks, daily counts, and the bare id of a check that you delete are removed after ${BOOKKEEPING_DAYS} days.</li>
<li>A sign-in ends after ${SESSION_IDLE_DAYS} days without use.</li>
</ul>`,
    'Your choices': `<p>In Settings you can export everything that we hold on you, delete your history, or <a href="delete-account">delete your account</a>. To correct your data, object to its use or ask a question, write to ${mailLink}. You may also complain to your data protection authority.</p>`,
  }),
};
