import { useSession } from '@/lib/auth/use-session';
import { useLinkField } from '@/lib/checking/use-link-field';
import { useWaitingLinks } from '@/lib/checking/use-waiting-links';
import { useGoals } from '@/lib/goals/use-goals';
import { useRecentChecks } from '@/lib/history/use-recent-checks';
import { useThumbnail } from '@/lib/history/use-thumbnail';
import { useUsage } from '@/lib/usage/use-usage';
import { createPhone } from '@/test/test-phone';
import version1 from './version-1.json';

// The file is what phones have on their disks, so it never changes. A new format adds a file.
test('all that version 1 stored opens whole', async () => {
  const phone = createPhone();
  for (const [key, entry] of Object.entries(version1)) {
    phone.storage.items.set(key, JSON.stringify(entry));
  }
  phone.keychain.token = 'token';
  phone.online = false;
  await phone.start();

  expect(phone.read(useSession)).toMatchObject({
    status: 'signed_in',
    onboarded: true,
    profile: { email: 'ada@example.com', tier: 'plus' },
  });
  expect(phone.read(useUsage).left).toBe(47);
  expect(phone.read(useRecentChecks)).toMatchObject({
    failed: false,
    items: [
      { id: 'image', decision: 'skipped', reflection: { feeling: 'regret', note: 'Noise' } },
      { id: 'article', decision: 'saved', minutes: 7, reflection: { note: 'Clear 🌊' } },
    ],
  });
  expect(phone.read(useThumbnail, { id: 'image' }).uri).toMatch(/image\.jpg$/);
  expect(phone.read(useGoals).goals).toMatchObject([{ goal: { target: 60 } }]);
  expect(phone.read(useWaitingLinks).links).toMatchObject([{ url: 'https://example.com/waiting' }]);
  expect(phone.read(useLinkField).text).toBe('https://example.com/arrived');
});
