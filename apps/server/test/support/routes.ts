import type { TestServer } from './server';

/** A body that each route which reads one accepts. */
export const GOOD_BODIES = {
  'POST /auth/email': { email: 'someone@example.com' },
  'POST /auth/verify': { email: 'someone@example.com', code: '123456', timezone: 'Asia/Tokyo' },
  'POST /auth/platform': { provider: 'apple', identityToken: 'a.b.c', nonce: 'n'.repeat(16) },
  'POST /billing/verify': { store: 'google', receipt: 'r'.repeat(40) },
  'PATCH /me': { timezone: 'Asia/Tokyo' },
  'POST /checks': { url: 'https://example.com/a', id: undefined, recheck: true },
  'PATCH /checks/:id': { decision: 'opened', decidedAt: '2027-01-01T00:00:00Z' },
  'POST /checks/:id/reflection': {
    feeling: 'regret',
    rating: 2,
    note: 'No.',
    reflectedAt: '2027-01-01T00:00:00Z',
  },
  'POST /goals': { type: 'min_avg_weekly', target: 70, id: undefined, active: true },
  'PATCH /goals/:id': { type: 'min_avg_weekly', target: 60, active: false },
};

/** Every route that the server registered. HEAD runs the same code as GET. */
export const routesOf = ({ routes }: TestServer) =>
  routes
    .filter(({ method }) => method !== 'HEAD')
    .map((route) => ({ ...route, name: `${route.method} ${route.path}` }));

/** Gives a Plus user one of each thing that has an id, and fills their ids into a route's path. */
export async function pathsOwnedBy(user) {
  const ids = {
    checks: (await user.check()).id,
    goals: (await user.post('/goals', GOOD_BODIES['POST /goals'])).body.id,
  };
  return (path: string) =>
    path.replace(/(\w+)\/:\w+/g, (_, kind) => {
      if (!ids[kind]) throw new Error(`Make one of "${kind}" here, so that ${path} is tested.`);
      return `${kind}/${ids[kind]}`;
    });
}
