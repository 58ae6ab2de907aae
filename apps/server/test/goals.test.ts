import { goalSchema } from '@forelook/contract';
import { describe, expect, it } from 'vitest';
import { useServer } from './support/use-server';

const server = useServer();
const WEEKLY = { type: 'min_avg_weekly', target: 70 };

async function aGoal(request = WEEKLY) {
  const user = await server.signIn({ plus: true });
  const goal = goalSchema.parse((await user.post('/goals', request)).body);
  const list = async () => (await user.get('/goals')).body.items;
  return { user, goal, list, path: `/goals/${goal.id}` };
}

describe('goals', () => {
  it('are created, edited, paused and deleted', async () => {
    const { user, goal, list, path } = await aGoal();
    expect(goal).toMatchObject({ ...WEEKLY, active: true, userId: user.id });

    await user.patch(path, { target: 60 });
    await user.patch(path, { active: false });
    expect([(await user.patch(path, {})).body]).toEqual(await list());
    expect(await list()).toEqual([{ ...goal, target: 60, active: false }]);

    expect((await user.delete(path)).status).toBe(204);
    expect(await list()).toEqual([]);
  });

  it('may allow no low-score opens, but an edit must leave a target that fits its type', async () => {
    const { user, path } = await aGoal({ type: 'max_low_opens_daily', target: 0 });
    const { body } = await user.patch(path, { type: 'min_avg_weekly' });
    expect(body).toEqual({ code: 'invalid_request', message: 'Enter a number from 1 to 100.' });
  });

  it('stop at ten, even in parallel, and one sent again is not made twice', async () => {
    const { user, goal, list } = await aGoal();
    const answers = await Promise.all(
      Array.from({ length: 12 }, () => user.post('/goals', WEEKLY)),
    );

    expect(answers.filter(({ body }) => body.code === 'too_many_goals')).toHaveLength(3);
    expect((await user.post('/goals', { ...WEEKLY, id: goal.id })).body).toEqual(goal);
    expect(await list()).toHaveLength(10);
  });

  it('are read-only without Plus', async () => {
    const { user, goal, list, path } = await aGoal();
    await server.setPlusExpiry(user.id, server.clock.now());

    for (const change of [
      user.post('/goals', WEEKLY),
      user.patch(path, { target: 1 }),
      user.delete(path),
    ]) {
      expect(await change).toMatchObject({ status: 403, body: { code: 'plus_required' } });
    }
    expect(await list()).toEqual([goal]);
  });
});
