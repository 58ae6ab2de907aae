import { createHash } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createScorer } from '../../src/scoring/create-scorer';
import { createImageReader } from '../../src/scoring/image/read-image';
import { startModelServer } from '../../src/scoring/language-model/__tests__/model-server';
import { imageForm } from '../support/client';
import { reply } from '../support/loopback-web';
import { startTestServer } from '../support/server';
import { draw, ground, lines } from './drawings';

const WORD = 'ZANTHOPER';
const IMAGE = await draw(
  1200,
  700,
  ground('white'),
  lines([`The shocking truth about ${WORD}`], { size: 48 }),
  lines([`Nobody is talking about ${WORD}, and you need to see why.`], { top: 120 }),
).toBuffer();

/** The word, and the image's first bytes and hashes in each form that they might be written in. */
const TRACES = [
  Buffer.from(WORD),
  IMAGE.subarray(0, 12),
  ...['md5', 'sha1', 'sha256'].map((name) => createHash(name).update(IMAGE).digest()),
].flatMap((bytes) => [bytes.toString('hex'), bytes.toString('base64'), bytes.join()]);

const QUOTING = JSON.stringify({
  ...{ value: 10, bait: 80, cost: 40 },
  reasons: { value: `About ${WORD}`, bait: `Shouts ${WORD}`, cost: `${WORD} worries` },
});

it('plants a word that OCR really reads', async () => {
  const reader = createImageReader();
  onTestFinished(() => reader.close());
  expect(JSON.stringify(await reader.read(IMAGE, new AbortController().signal))).toContain(WORD);
});

it.each([
  ['the built-in model', undefined, { scorer: 'built_in' }],
  ['a language model that quotes it', QUOTING, { scorer: 'language_model' }],
  ['one that only describes it', `It says ${WORD}.`, { errorCode: 'score_error' }],
  ['one whose error quotes it', reply(500, {}, `Choked on ${WORD}`), { scorer: 'built_in' }],
])('keeps nothing of an image checked by %s', async (_scorer, output, outcome) => {
  const temp = await mkdtemp(join(tmpdir(), 'forelook-'));
  vi.stubEnv('TMPDIR', temp);
  const printed = [process.stdout, process.stderr].map((stream) => vi.spyOn(stream, 'write'));
  const warn = vi.fn();
  const model = output && (await startModelServer(output));
  const server = await startTestServer({
    services: { scorer: createScorer(model?.settings, { warn }) },
  });
  onTestFinished(async () => {
    vi.unstubAllEnvs().restoreAllMocks();
    await Promise.all([server.close(), rm(temp, { recursive: true })]);
  });

  const user = await server.signIn({ plus: true });
  const { body, text } = await user.post('/checks/image', imageForm(IMAGE, `${WORD}.jpg`));
  expect(body).toMatchObject(outcome);

  const rows = await server.database.dump();
  expect(rows).toContain(body.id);
  expect(server.logs.join()).toContain('/checks/image');
  const said = [...printed, warn].flatMap((spy) => spy.mock.calls);
  const everything = [text, rows, ...server.logs, ...said].join('\n').toLowerCase();
  for (const trace of [WORD, ...TRACES]) expect(everything).not.toContain(trace.toLowerCase());
  expect(await readdir(temp)).toEqual([]);
});
