import tesseract from 'tesseract.js';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { createOcrPool } from '../ocr-pool';

let pool;
let workers;
const running = () => workers.filter(({ terminate }) => terminate.mock.calls.length === 0).length;
const settle = () => vi.advanceTimersByTimeAsync(0);

beforeEach(() => {
  vi.useFakeTimers();
  workers = [];
  vi.spyOn(tesseract, 'createWorker').mockImplementation(async () => {
    workers.push({ terminate: vi.fn() });
    return workers.at(-1);
  });
  pool = createOcrPool({ workers: 2, waiting: 1, idleMs: 1000 });
});
afterEach(() => void vi.useRealTimers().restoreAllMocks());

/** A job that holds its worker until it is finished or cancelled. */
function startJob() {
  const check = new AbortController();
  const job = { finish: undefined, cancel: () => check.abort('cancelled'), outcome: undefined };
  const work = () => new Promise((resolve) => (job.finish = resolve));
  job.outcome = pool.run(check.signal, work).catch((error) => error);
  return job;
}

it('starts a worker when needed, uses it again, and stops it once idle', async () => {
  expect(workers).toEqual([]);
  for (let image = 0; image < 2; image++) {
    await pool.run(new AbortController().signal, async () => null);
    await vi.advanceTimersByTimeAsync(999);
  }
  expect([workers.length, running()]).toEqual([1, 1]);
  await vi.advanceTimersByTimeAsync(1);
  expect(running()).toBe(0);
});

it('queues what its workers cannot take, and refuses what the queue cannot', async () => {
  const [first, , queued, refused] = Array.from({ length: 4 }, startJob);
  await settle();
  expect(queued.finish).toBeUndefined();
  expect((await refused.outcome).message).toMatch(/Too many images/);

  first.finish();
  await settle();
  queued.finish('read');
  expect(await queued.outcome).toBe('read');
  expect(workers).toHaveLength(2);
});

it('stops the worker of a cancelled job, and never starts one cancelled in the queue', async () => {
  const [first, , queued] = Array.from({ length: 3 }, startJob);
  await settle();
  for (const job of [queued, first]) {
    job.cancel();
    expect(await job.outcome).toBe('cancelled');
  }
  await settle();
  expect([workers.length, running(), queued.finish]).toEqual([2, 1, undefined]);
});

it("hides the engine's errors, and retires the worker that had one", async () => {
  const failing = pool.run(new AbortController().signal, () => Promise.reject('private words'));
  await expect(failing).rejects.toMatchObject({ code: 'score_error' });
  await expect(failing).rejects.not.toThrow(/private/);
  expect(running()).toBe(0);
});

it('stops busy and idle workers when it closes', async () => {
  const [finished] = Array.from({ length: 2 }, startJob);
  await settle();
  finished.finish();
  await finished.outcome;
  await pool.close();
  await settle();
  expect([workers.length, running()]).toEqual([2, 0]);
});
