import { randomUUID } from 'node:crypto';
import { CHECK_FAILURES, checkRequestSchema, parseLink } from '@forelook/contract';
import { daysAgo, findings, pendingCheck } from './checks';
import { refuse, valid } from './refusal';
import { sleep } from './switches';

const JPEG_OR_PNG = /name="image"[^]*?\r\n\r\n(\xFF\xD8\xFF|\x89PNG)/;

function end(account, id, fields) {
  const check = account.checks.get(id);
  if (check?.status !== 'pending') return;
  account.save({ ...check, stage: null, ...fields });
  if (fields.status === 'scored') account.charge();
}

async function run({ account, signal }, draft, page, earlier = undefined) {
  const { id } = draft;
  const { readMs, scoreMs, failure, ...found } = page;
  if (account.checks.has(id) || account.deletedIds.has(id)) {
    return { ...account.find(id), repeat: false };
  }
  if (earlier) return { ...earlier, repeat: true };

  const { count, limit } = account.usage();
  const holds = [...account.checks.values()].filter(({ status }) => status === 'pending');
  if (count + holds.length >= limit) refuse('quota_exceeded');

  const check = account.save(pendingCheck({ ...draft, userId: account.id, stage: 'reading' }));
  signal?.addEventListener('abort', () => end(account, id, { status: 'cancelled' }));
  await sleep(readMs);
  check.stage = 'scoring';
  await sleep(scoreMs);

  const failed = { status: 'failed', errorCode: failure, errorMessage: CHECK_FAILURES[failure] };
  end(account, id, failure ? failed : findings(found));
  return { ...account.find(id), repeat: false };
}

export const checkRoutes = {
  'POST /checks'(request) {
    const { id = randomUUID(), recheck, url: text } = valid(checkRequestSchema, request.body);
    const { ok, error, url, host, sourceType, key } = parseLink(text);
    if (!ok) refuse(error);

    const since = daysAgo(1);
    const isRepeat = (old) => old.createdAt > since && old.url && parseLink(old.url).key === key;
    const earlier = recheck ? undefined : request.account.history().find(isRepeat);
    const page = request.server.pages.get(url) ?? {};
    return run(request, { id, url, host, sourceType }, page, earlier);
  },

  'POST /checks/image'(request) {
    const { account, server, query, body } = request;
    if (account.tier !== 'plus') refuse('plus_required');
    if (!JPEG_OR_PNG.test(Buffer.from(body).toString('latin1'))) {
      refuse('image_type', { message: 'Send the image as a JPEG or PNG.' });
    }
    const draft = { id: query.id ?? randomUUID(), inputKind: 'image', sourceType: 'image' };
    const page = { title: 'Private image', basis: 'image', ...server.pages.get('image') };
    return run(request, draft, page);
  },

  'POST /checks/:id/cancel'({ server, account, id }) {
    const isUsed = ({ checks, deletedIds }) => checks.has(id) || deletedIds.has(id);
    if (![...server.accounts.values()].some(isUsed)) {
      account.save(pendingCheck({ id, userId: account.id }));
    }
    end(account, id, { status: 'cancelled' });
    return account.find(id);
  },

  'GET /checks/:id': ({ account, id }) => account.find(id),
};
