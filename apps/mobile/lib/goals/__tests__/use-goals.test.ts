import { perform, signedInPhone, wait } from '@/test/test-phone';
import { useGoalAtRisk } from '../use-goal-at-risk';
import { useGoals } from '../use-goals';

const NO_LOW_OPENS = { type: 'max_low_opens_daily', target: 0 };

async function inGoals(prepare = () => {}) {
  const signedIn = await signedInPhone((account, server) => {
    prepare(server);
    return account.grantPlus().addCheck({ score: 20 });
  });
  const screen = signedIn.phone.mount(useGoals);
  await wait();
  return { ...signedIn, screen, create: () => perform(() => screen().create(NO_LOW_OPENS)) };
}

test('a goal is created, paused and deleted', async () => {
  const { account, screen, create } = await inGoals();
  await create();
  const [{ goal, state }] = screen().goals;
  expect([goal, state]).toEqual([account.goals[0], 'on_track']);

  await perform(() => screen().update(goal.id, { active: false }));
  expect(screen().goals[0].state).toBe('paused');
  await perform(() => screen().remove(goal.id));
  expect([screen().goals, account.goals]).toEqual([[], []]);
});

test('saving or deleting again after a lost reply does it once', async () => {
  const { server, account, screen, create } = await inGoals();
  const twice = async (action) => {
    server.loseReply({ times: 1 });
    await expect(action()).rejects.toMatchObject({ code: 'network' });
    await action();
  };
  await twice(create);
  expect(account.goals).toHaveLength(1);
  await twice(() => perform(() => screen().remove(screen().goals[0].goal.id)));
  expect(screen().goals).toEqual([]);
});

test('a list that was read before a goal was made does not hide it', async () => {
  const { phone, server, screen, create } = await inGoals();
  server.delayReply(1000, { route: 'GET /goals' });
  await phone.comeBack();
  await create();
  await wait(1000);
  expect(screen().goals).toHaveLength(1);
});

test('offline, goals come from the cache, count unsent opens, and start afresh at midnight', async () => {
  const { phone, seeded, create } = await inGoals();
  await create();
  await phone.setOnline(false);
  await phone.restart();
  const screen = phone.mount(useGoals);
  expect(phone.read(useGoalAtRisk, seeded)).toMatchObject(NO_LOW_OPENS);

  await perform(() => phone.actions().decide(seeded, 'opened'));
  expect(screen()).toMatchObject({ failed: false, goals: [{ current: 1, state: 'off_track' }] });
  jest.setSystemTime(new Date('2027-03-10T23:59:50Z'));
  await wait(30_000);
  expect(screen().goals[0].state).toBe('no_data');
});

test('without Plus, goals are listed, but neither change nor warn', async () => {
  const { phone, account, seeded, screen, create } = await inGoals();
  await create();
  account.grantPlus({ days: -1 });
  await phone.comeBack();
  await expect(create()).rejects.toMatchObject({ code: 'plus_required' });
  expect([screen().goals.length, phone.read(useGoalAtRisk, seeded)]).toEqual([1, null]);
});

test('goals that could never be fetched can be reloaded', async () => {
  const { server, screen } = await inGoals((server) => server.fail(500, { route: 'GET /goals' }));
  expect(screen()).toMatchObject({ loading: false, failed: true });
  server.heal();
  await perform(screen().reload);
  expect(screen()).toMatchObject({ loading: false, failed: false });
});
