import { randomUUID } from 'node:crypto';
import { DAY_MS, scoreOf, verdictOf } from '@forelook/contract';

export const now = () => new Date().toISOString();
export const daysAgo = (days) => new Date(Date.now() - days * DAY_MS).toISOString();

export function pendingCheck(fields = {}) {
  return {
    id: randomUUID(),
    userId: 'user',
    inputKind: 'url',
    url: null,
    host: null,
    sourceType: 'other',
    title: null,
    author: null,
    thumbnailUrl: null,
    status: 'pending',
    stage: null,
    value: null,
    bait: null,
    cost: null,
    score: null,
    verdict: null,
    reasons: null,
    scorer: null,
    minutes: null,
    basis: null,
    paywalled: false,
    baitPhrases: [],
    gist: null,
    decision: 'none',
    decidedAt: null,
    openedAt: null,
    reflection: null,
    errorCode: null,
    errorMessage: null,
    createdAt: now(),
    ...fields,
  };
}

/** The fields that scoring fills in. Give the three signals, or just the `score` to come out. */
export function findings({ score = 75, value = score, bait = 100 - score, cost = bait, ...rest }) {
  const total = scoreOf({ value, bait, cost });
  return {
    status: 'scored',
    stage: null,
    title: 'How tides work',
    value,
    bait,
    cost,
    score: total,
    verdict: verdictOf(total),
    reasons: {
      value: 'Explains one subject in depth.',
      bait: 'The title says what the page holds.',
      cost: 'A calm read with a clear end.',
    },
    scorer: 'built_in',
    basis: 'full_text',
    ...rest,
  };
}

export function scoredCheck({ id = randomUUID(), ...fields } = {}) {
  const link = { url: `https://example.com/${id}`, host: 'example.com', sourceType: 'article' };
  return pendingCheck({ id, ...link, ...findings(fields) });
}

export function reflection(feeling, fields = {}) {
  const times = { createdAt: now(), reflectedAt: now() };
  return { id: randomUUID(), checkId: '', feeling, rating: 3, note: '', ...times, ...fields };
}
