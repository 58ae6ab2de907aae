import { addAbortListener } from 'node:events';
import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { CheckFailure } from '@forelook/contract';
import pLimit from 'p-limit';
import tesseract, { type Worker } from 'tesseract.js';

const POOL_LIMITS = {
  /** Each is a thread that holds about 100 MB. */
  workers: 2,
  /** As many as the workers get through within a check's deadline on a busy machine. */
  waiting: 12,
  idleMs: 60_000,
};

const BUSY = 'Too many images are being checked right now. Try again in a moment.';

interface OcrPool {
  /** Lends a worker to `job`. If the signal aborts, the worker is stopped wherever it is. */
  run<T>(signal: AbortSignal, job: (worker: Worker, end: AbortSignal) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

/** Workers start with the first image that needs them, and stop after a while without one. */
export function createOcrPool({ workers, waiting, idleMs } = POOL_LIMITS): OcrPool {
  const inTurn = pLimit(workers);
  const idle = new Map<Worker, NodeJS.Timeout>();
  const closing = new AbortController();
  let admitted = 0;

  function wake(worker: Worker): Worker {
    clearTimeout(idle.get(worker));
    idle.delete(worker);
    return worker;
  }

  const lend: OcrPool['run'] = async (end, job) => {
    end.throwIfAborted();
    const rested = [...idle.keys()].at(-1);
    const worker = rested ? wake(rested) : await startWorker();
    try {
      const result = await untilAborted(end, () => job(worker, end));
      idle.set(
        worker,
        setTimeout(() => void wake(worker).terminate(), idleMs),
      );
      return result;
    } catch (error) {
      await worker.terminate();
      throw error;
    }
  };

  return {
    async run(signal, job) {
      if (admitted >= workers + waiting) throw new CheckFailure('score_error', BUSY);
      const end = AbortSignal.any([signal, closing.signal]);
      admitted++;
      try {
        return await untilAborted(end, () => inTurn(() => lend(end, job)));
      } catch (error) {
        signal.throwIfAborted();
        // The engine's own errors could quote what it was reading.
        throw error instanceof CheckFailure ? error : new CheckFailure('score_error');
      } finally {
        admitted--;
      }
    },

    async close() {
      closing.abort();
      await Promise.all([...idle.keys()].map((worker) => wake(worker).terminate()));
    },
  };
}

function startWorker(): Promise<Worker> {
  const english = '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz';
  const langPath = dirname(createRequire(import.meta.url).resolve(english));
  return new Promise((resolve, reject) => {
    // Left to itself it would download the language, save it to disk, print notes on each image,
    // and throw its errors where nothing can catch them.
    const options = { langPath, cacheMethod: 'none', errorHandler: reject };
    tesseract
      .createWorker('eng', tesseract.OEM.LSTM_ONLY, options, 'debug_file /dev/null')
      .then(resolve, reject);
  });
}

function untilAborted<T>(signal: AbortSignal, work: () => Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const listening = addAbortListener(signal, () => reject(signal.reason));
    void work().then(resolve, reject).finally(listening[Symbol.dispose]);
  });
}
