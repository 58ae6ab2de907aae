import {
  decideRequestSchema,
  foldForSearch,
  historyQuerySchema,
  reflectRequestSchema,
  searchWords,
  SYNCED_DAYS,
} from '@forelook/contract';
import { positionOf } from './account';
import { daysAgo, reflection } from './checks';
import { refuse, valid } from './refusal';

/** Sorts after every position, so a page from here starts with the newest check. */
const TOP = 'top';

function pageOf(checks, after, size) {
  const rest = checks.filter((check) => positionOf(check) < after);
  const items = rest.slice(0, size);
  return { items, next: rest.length > size ? positionOf(items.at(-1)) : null };
}

function actionTime(claimed) {
  return new Date(Math.min(Date.now(), claimed ? Date.parse(claimed) : Infinity)).toISOString();
}

function findScored(account, id) {
  const check = account.find(id);
  return check.status === 'scored' ? check : refuse('invalid_request');
}

function snapshot(account, after, size) {
  const since = daysAgo(SYNCED_DAYS);
  const isKept = ({ createdAt, openedAt, decision, reflection }) =>
    createdAt >= since || openedAt >= since || decision === 'saved' || reflection;
  return { ...pageOf(account.history().filter(isKept), after, size), deletedIds: [] };
}

function changesBetween(account, from, to) {
  const ids = new Set(account.changes.slice(from, to));
  return {
    items: account.history().filter(({ id }) => ids.has(id)),
    deletedIds: [...ids].filter((id) => account.deletedIds.has(id)),
    next: null,
  };
}

export const historyRoutes = {
  'GET /checks'({ account, query }) {
    const { decision, q, before, cursor, limit } = valid(historyQuerySchema, query);
    if (cursor && !/^\d{4}-\S+ \S+$/.test(cursor)) refuse('invalid_request');
    const words = searchWords(q);
    const matches = account
      .history()
      .filter((check) => !decision || check.decision === decision)
      .filter((check) => !before || Date.parse(check.createdAt) < Date.parse(before))
      .filter((check) => words.every((word) => foldForSearch(check.title).includes(word)));
    const { items, next } = pageOf(matches, cursor ?? TOP, limit);
    return { items, nextCursor: next };
  },

  'GET /sync'({ server: { syncPageSize }, account, query }) {
    const [userId, tier, knownText, position] = (query.cursor ?? '').split('|');
    const latest = account.changes.length;
    const reset = userId !== account.id || tier !== account.tier || knownText < account.floor;
    const [known, after] = reset ? [latest, TOP] : [Number(knownText), position];

    const version = after ? known : Math.min(latest, known + syncPageSize);
    const { next, ...page } = after
      ? snapshot(account, after, syncPageSize)
      : changesBetween(account, known, version);
    const cursor = [account.id, account.tier, version, next].join('|');
    return { reset, ...page, cursor, hasMore: next !== null || version < latest };
  },

  'PATCH /checks/:id'({ account, id, body }) {
    const { decision, decidedAt } = valid(decideRequestSchema, body);
    const check = findScored(account, id);
    const at = actionTime(decidedAt);
    if (decision === 'opened' && check.inputKind === 'image') refuse('invalid_request');
    return account.save({
      ...check,
      ...(at >= (check.decidedAt ?? '') && { decision, decidedAt: at }),
      ...(decision === 'opened' && at >= (check.openedAt ?? '') && { openedAt: at }),
    });
  },

  'POST /checks/:id/reflection'({ account, id, body }) {
    const { reflectedAt, ...form } = valid(reflectRequestSchema, body);
    const check = findScored(account, id);
    const at = actionTime(reflectedAt);
    if (at < check.reflection?.reflectedAt) return check;
    const earlier = check.reflection ?? reflection(form.feeling, { checkId: id, createdAt: at });
    return account.save({ ...check, reflection: { ...earlier, ...form, reflectedAt: at } });
  },

  'DELETE /checks/:id'({ account, id }) {
    if (!account.checks.has(id) && !account.deletedIds.has(id)) refuse('not_found');
    account.deleteCheck(id);
  },
};
