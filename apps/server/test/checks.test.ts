import { checkReplySchema, CHECK_FAILURES } from '@forelook/contract';
import { describe, expect, it, vi } from 'vitest';
import { DAY } from './support/clock';
import { newLink } from './support/server';
import { ASSESSMENT, createGate, page } from './support/stand-ins';
import { holdReads, until, useServer } from './support/use-server';

const server = useServer();
const reads = (preview) => vi.spyOn(server.services, 'reader').mockResolvedValue(page(preview));
const scores = (assessment) =>
  vi
    .spyOn(server.services.scorer, 'scorePreview')
    .mockResolvedValue({ ...ASSESSMENT, ...assessment });

describe('checking a link', () => {
  it('answers with the scored check, and charges one', async () => {
    const user = await server.signIn();
    const reply = checkReplySchema.strict().parse(await user.check('news.example.com/tides'));

    expect(reply).toMatchObject({
      ...ASSESSMENT,
      userId: user.id,
      url: 'https://news.example.com/tides',
      host: 'news.example.com',
      title: 'How tides work',
      status: 'scored',
      stage: null,
      score: 78,
      verdict: 'worth_it',
      decision: 'none',
      thumbnailUrl: null,
    });
    expect(reply).toEqual({ ...(await user.get(`/checks/${reply.id}`)).body, repeat: false });
    expect((await user.get('/usage')).body).toMatchObject({ count: 1, limit: 5 });
  });

  it('clamps, applies the formula, rounds, and only then picks the verdict', async () => {
    const user = await server.signIn();
    scores({
      value: 140,
      bait: 22,
      cost: 900,
      reasons: { ...ASSESSMENT.reasons, cost: 'x'.repeat(400) },
    });

    const check = await user.check();
    expect(check).toMatchObject({ value: 100, cost: 100, score: 70, verdict: 'worth_it' });
    expect(check.reasons.cost).toHaveLength(120);
  });

  it('keeps the evidence, and lets the final page decide host and type', async () => {
    const user = await server.signIn();
    const answer = 'Tides happen because the gravity of the Moon pulls the oceans into two bulges.';
    const rest = 'Sailors have kept tables of high and low water in every harbour for centuries.';
    reads({
      title: 'The shocking reason why tides happen',
      host: 'science.example.org',
      author: 'Harbour Notes',
      text: [answer, ...Array(100).fill(rest)].join('\n'),
      words: 1600,
    });
    scores({ baitPhrases: ['shocking', 'not in the title'] });

    const check = await user.check('https://youtu.be/abcdefghijk');
    expect(check).toMatchObject({
      url: 'https://youtu.be/abcdefghijk',
      host: 'science.example.org',
      sourceType: 'article',
      author: 'Harbour Notes',
      minutes: 7,
      basis: 'full_text',
      paywalled: false,
      baitPhrases: ['shocking'],
      gist: expect.stringContaining(answer),
    });

    reads({ paywalled: true, words: 90 });
    expect(await user.check()).toMatchObject({ paywalled: true, minutes: null, basis: 'preview' });
  });

  it('stores whatever a page holds', async () => {
    const user = await server.signIn();
    reads({
      title: 'Nul\0 and "half" \ud83d{a}\\',
      author: '\0\udc00',
      sourceType: 'video',
      durationSeconds: 1e15,
    });
    scores({
      baitPhrases: ['Nul\0', '"half"', '{a}\\'],
      reasons: { value: 'a\0', bait: '\ud83d', cost: 'c' },
    });
    expect(await user.check()).toMatchObject({
      title: 'Nul and "half" {a}\\',
      author: null,
      minutes: null,
      baitPhrases: ['Nul', '"half"', '{a}\\'],
    });

    const syllables = Array.from({ length: 5000 }, (_, n) => 0xac01 + ((n * 7919) % 11_000));
    reads({ title: `ﷺﷺ${String.fromCharCode(...syllables)}` });
    expect((await user.check()).title).toHaveLength(300);
  });

  it.each([
    ['just some words', 'no_link'],
    ['ftp://example.com/file', 'invalid_url'],
    [`https://example.com/${'a'.repeat(2029)}`, 'too_long'],
    ['http://192.168.1.10/admin', 'not_public'],
  ])('refuses bad link %# before reading anything', async (url, code) => {
    const user = await server.signIn();
    const reader = reads({});

    expect(await user.post('/checks', { url })).toMatchObject({ status: 400, body: { code } });
    expect(reader).not.toHaveBeenCalled();
    expect(await user.used()).toBe(0);
  });

  it('charges nothing for a failure, and keeps it out of History', async () => {
    const user = await server.signIn();
    expect(await user.check(newLink('?fail=no_preview'))).toMatchObject({
      status: 'failed',
      score: null,
      errorCode: 'no_preview',
      errorMessage: CHECK_FAILURES.no_preview,
    });
    scores({}).mockRejectedValue(new TypeError('a bug'));
    expect(await user.check()).toMatchObject({ status: 'failed', errorCode: 'score_error' });

    expect(await user.used()).toBe(0);
    expect((await user.get('/checks')).body.items).toEqual([]);
    expect((await user.get('/sync')).body.items).toEqual([]);
  });

  it('shows the real stage while it is pending', async () => {
    const user = await server.signIn();
    const [reading, scoring] = [holdReads(server), createGate()];
    scores({}).mockImplementation(() => scoring.pass().then(() => ASSESSMENT));
    const poll = async () => (await user.get('/checks/staged')).body;

    const checking = user.check(newLink(), { id: 'staged' });
    await until(() => reading.arrivals);
    expect(await poll()).toMatchObject({ status: 'pending', stage: 'reading' });
    reading.open();
    await until(async () => (await poll()).stage === 'scoring');
    scoring.open();
    expect(await checking).toMatchObject({ status: 'scored', stage: null });
  });

  it('gives up before the phone does, also for a request that waits on the same link', async () => {
    const user = await server.signIn();
    holdReads(server);
    const link = newLink();

    for (const check of await Promise.all([user.check(link), user.check(link)])) {
      expect(check).toMatchObject({ status: 'failed', errorCode: 'timeout' });
    }
    expect(await user.used()).toBe(0);
  });
});

describe('a repeat', () => {
  it('shows the earlier check for 24 hours, whatever tracking the link carries', async () => {
    const user = await server.signIn();
    const link = newLink();
    const first = await user.check(link);
    await user.patch(`/checks/${first.id}`, { decision: 'saved' });

    const again = await user.check(`${link}?utm_source=feed#comments`);
    expect(again).toMatchObject({ id: first.id, repeat: true, decision: 'saved' });
    expect(await user.used()).toBe(1);

    server.clock.advance(DAY - 1);
    expect((await user.check(link)).repeat).toBe(true);
    server.clock.advance(1);
    expect((await user.check(link)).repeat).toBe(false);
  });

  it('is found before the quota is asked', async () => {
    const user = await server.signIn();
    const [first] = await Promise.all([1, 2, 3, 4, 5].map(() => user.check()));

    expect(await user.check(first.url)).toMatchObject({ id: first.id, repeat: true });
    expect((await user.check(first.url, { recheck: true })).code).toBe('quota_exceeded');
  });

  it('gives way to Re-check, which is a new and charged check', async () => {
    const user = await server.signIn();
    const first = await user.check();
    server.clock.advance(1);
    const second = await user.check(first.url, { recheck: true });

    expect(second.id).not.toBe(first.id);
    expect(await user.used()).toBe(2);
    expect((await user.check(first.url)).id).toBe(second.id);
  });

  it("is never a deleted check, a failed one or another user's", async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const { id, url } = await user.check();
    expect((await other.check(url)).repeat).toBe(false);
    await user.delete(`/checks/${id}`);
    expect((await user.check(url)).repeat).toBe(false);

    const failed = await user.check(newLink('?fail=unreachable'));
    expect((await user.check(failed.url)).id).not.toBe(failed.id);
  });
});

describe('the id that the app makes', () => {
  it('is charged once however often it is sent, also after a deletion', async () => {
    const user = await server.signIn();
    const send = () => user.check('https://example.com/once', { id: 'once', recheck: true });

    expect(await send()).toEqual(await send());
    await user.delete('/checks/once');
    expect((await send()).code).toBe('not_found');
    expect(await user.used()).toBe(1);
  });

  it('may be the same for two users', async () => {
    const [user, other] = [await server.signIn(), await server.signIn()];
    const own = await user.check(newLink('?title=Mine'), { id: 'shared' });
    const theirs = await other.check(newLink('?title=Theirs'), { id: 'shared' });
    await other.post('/checks/shared/reflection', { feeling: 'regret', rating: 1 });

    expect(theirs).toMatchObject({ userId: other.id, title: 'Theirs' });
    expect(own).toMatchObject((await user.get('/checks/shared')).body);
  });
});
