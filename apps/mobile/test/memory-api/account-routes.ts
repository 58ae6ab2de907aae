import { randomInt, randomUUID } from 'node:crypto';
import {
  codeRequestSchema,
  exportQuerySchema,
  goalFormSchema,
  goalPatchSchema,
  goalRequestSchema,
  MAX_GOALS,
  platformRequestSchema,
  profilePatchSchema,
  receiptRequestSchema,
  verifyRequestSchema,
} from '@forelook/contract';
import { now } from './checks';
import { refuse, valid } from './refusal';

export const publicRoutes = {
  'GET /capabilities': ({ server }) => server.capabilities,

  'POST /auth/email'({ server, body }) {
    server.codes.set(valid(codeRequestSchema, body).email, String(randomInt(100_000, 1_000_000)));
  },

  'POST /auth/verify'({ server, body }) {
    const { email, code, timezone } = valid(verifyRequestSchema, body);
    if (server.codes.get(email) !== code) refuse('invalid_code');
    server.codes.delete(email);
    return server.openSession(email, timezone);
  },

  'POST /auth/platform'({ server, body }) {
    const { identityToken, timezone } = valid(platformRequestSchema, body);
    const email = server.identities.get(identityToken) ?? refuse('invalid_identity');
    return server.openSession(email, timezone);
  },
};

function goalsToEdit(account) {
  return account.tier === 'plus' ? account.goals : refuse('plus_required');
}

function goalToEdit(account, id) {
  return goalsToEdit(account).find((goal) => goal.id === id) ?? refuse('not_found');
}

export const accountRoutes = {
  'POST /auth/sign-out': ({ server, token }) => void server.sessions.delete(token),
  'GET /usage': ({ account }) => account.usage(),
  'GET /me': ({ account }) => account.profile(),

  'PATCH /me'({ account, body }) {
    account.moveTo(valid(profilePatchSchema, body).timezone);
    return account.profile();
  },

  'GET /me/export'({ account, query }) {
    const checks = [...account.checks.values()];
    return valid(exportQuerySchema, query).format === 'csv'
      ? ['id,title', ...checks.map(({ id, title }) => `${id},"${title}"`)].join('\r\n')
      : { profile: account.profile(), checks, goals: account.goals };
  },

  'DELETE /me/history': ({ account }) => account.deleteHistory(),
  'DELETE /me': ({ server, account }) => server.deleteAccount(account),

  'POST /billing/verify'({ server, account, body }) {
    const { store, receipt } = valid(receiptRequestSchema, body);
    const purchase = server.purchases.get(receipt) ?? refuse('invalid_receipt');
    if (!server.capabilities.stores.includes(store)) refuse('billing_unavailable');
    if (purchase.accountId !== account.id) refuse('purchase_taken');
    return account.grantPlus({ store, days: purchase.days }).profile();
  },

  'GET /goals': ({ account }) => ({ items: account.goals }),

  'POST /goals'({ account, body }) {
    const goals = goalsToEdit(account);
    const request = valid(goalRequestSchema, body);
    const resent = goals.find(({ id }) => id === request.id);
    if (resent) return resent;
    if (goals.length >= MAX_GOALS) refuse('too_many_goals');
    goals.push({
      id: randomUUID(),
      active: true,
      ...request,
      userId: account.id,
      createdAt: now(),
    });
    return goals.at(-1);
  },

  'PATCH /goals/:id'({ account, id, body }) {
    const goal = goalToEdit(account, id);
    const patch = valid(goalPatchSchema, body);
    valid(goalFormSchema, { ...goal, ...patch });
    return Object.assign(goal, patch);
  },

  'DELETE /goals/:id'({ account, id }) {
    account.goals.splice(account.goals.indexOf(goalToEdit(account, id)), 1);
  },
};
