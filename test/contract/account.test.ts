import { randomUUID } from 'node:crypto';
import { DAY_MS, MAX_GOALS } from '@forelook/contract';
import { expect, test } from 'vitest';
import { onBothServers, refused } from './servers';

onBothServers((server) => {
  test('a code works once, whatever the case of the address', async () => {
    const email = 'grace@example.com';
    await server.api.requestCode({ email: ' Grace@Example.com ' });
    const code = server.codeFor(email);
    const wrong = code === '111111' ? '222222' : '111111';

    await refused(server.api.verifyCode({ email, code: wrong }), 400, 'invalid_code');
    await refused(server.api.verifyCode({ email, code, timezone: 'Mars' }), 400, 'invalid_request');
    expect((await server.api.verifyCode({ email, code })).profile).toMatchObject({
      email,
      tier: 'free',
      plusExpiresAt: null,
      subscription: null,
      timezone: 'UTC',
    });
    await refused(server.api.verifyCode({ email, code }), 400, 'invalid_code');
    await refused(server.api.requestCode({ email: 'grace' }), 400, 'invalid_request');
  });

  test('signing out ends that session alone', async () => {
    const first = await server.signIn();
    const second = await server.signIn({ email: first.profile.email });
    await first.api.signOut();
    await refused(first.api.profile(), 401, 'unauthorized');
    expect(await second.api.profile()).toEqual(first.profile);
  });

  test('the first time zone sets the reset, and a later one waits for it', async () => {
    const { api } = await server.signIn({ timezone: 'Asia/Tokyo' });
    const usage = await api.usage();
    expect(usage).toEqual({ count: 0, limit: 5, resetsAt: expect.stringContaining('T15:00:00') });

    expect(await api.updateProfile({ timezone: 'Europe/Lisbon' })).toMatchObject({
      timezone: 'Asia/Tokyo',
      nextTimezone: 'Europe/Lisbon',
    });
    expect(await api.usage()).toEqual(usage);
  });

  test('an export holds the checks, as JSON and as CSV', async () => {
    const { api, check } = await server.signIn();
    const { id } = await check('Crème brûlée');
    expect(JSON.parse(await api.exportData('json')).checks).toMatchObject([{ id }]);
    expect(await api.exportData('csv')).toContain('Crème brûlée');
  });

  test('after the account is deleted, the same address starts afresh', async () => {
    const { api, profile, check } = await server.signIn();
    await check();
    await api.deleteAccount();
    await refused(api.usage(), 401, 'unauthorized');

    const again = await server.signIn({ email: profile.email });
    expect(again.profile.id).not.toBe(profile.id);
    expect((await again.api.sync()).items).toEqual([]);
  });

  test('a purchase gives Plus to its buyer alone, while it lasts', async () => {
    const [buyer, other] = [await server.signIn(), await server.signIn()];
    const [live, lapsed] = [randomUUID(), randomUUID()];
    server.sell(live, buyer.profile, 30);
    server.sell(lapsed, other.profile, -1);
    const verify = ({ api }, receipt) => api.verifyReceipt({ store: 'google', receipt });

    expect(await server.api.capabilities()).toEqual({ providers: [], stores: ['google'] });
    expect(await verify(buyer, live)).toMatchObject({
      tier: 'plus',
      subscription: { store: 'google', renews: true },
    });
    expect((await buyer.api.usage()).limit).toBe(50);
    await refused(verify(other, live), 409, 'purchase_taken');
    await refused(verify(other, randomUUID()), 400, 'invalid_receipt');
    expect((await verify(other, lapsed)).tier).toBe('free');
  });

  test('a lapse names the day on which the hidden history goes', async () => {
    const { api, profile } = await server.signIn();
    await server.setPlusDays(profile, -10);
    const { tier, plusExpiresAt, hiddenHistoryRemovedAt } = await api.profile();
    expect(tier).toBe('free');
    expect(Date.parse(hiddenHistoryRemovedAt) - Date.parse(plusExpiresAt)).toBe(30 * DAY_MS);
  });

  test('a goal is made once, edited within its range, and deleted', async () => {
    const { api } = await server.signIn({ plus: true });
    const request = { id: randomUUID(), type: 'max_low_opens_daily', target: 0 };
    const goal = await api.createGoal(request);
    expect(goal).toMatchObject({ ...request, active: true });
    expect(await api.createGoal(request)).toEqual(goal);

    await refused(api.updateGoal(goal.id, { type: 'min_avg_weekly' }), 400, 'invalid_request');
    await api.updateGoal(goal.id, { target: 2, active: false });
    expect(await api.goals()).toEqual([{ ...goal, target: 2, active: false }]);

    await api.deleteGoal(goal.id);
    await refused(api.deleteGoal(goal.id), 404, 'not_found');
  });

  test('goals are limited in number, and read-only without Plus', async () => {
    const { api, profile } = await server.signIn({ plus: true });
    const form = { type: 'min_avg_weekly', target: 60 };
    for (let made = 0; made < MAX_GOALS; made++) await api.createGoal(form);
    await refused(api.createGoal(form), 409, 'too_many_goals');

    await server.setPlusDays(profile, -1);
    const [{ id }] = await api.goals();
    await refused(api.createGoal(form), 403, 'plus_required');
    await refused(api.updateGoal(id, { active: false }), 403, 'plus_required');
    await refused(api.deleteGoal(id), 403, 'plus_required');
  });
});
