import {
  type Check,
  CHECK_FAILURES,
  CHECK_TIMEOUT_MS,
  isScored,
  type ScoredCheck,
} from '@forelook/contract';
import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand';
import { ApiError, nullIfMissing } from '@/lib/api/api-error';
import { ignore } from '@/lib/async/lane';
import { createLifetime, type Lifetime } from '@/lib/async/lifetime';
import type { LocalThumbnails } from '@/lib/images/local-thumbnails';
import type { UserBase } from '@/lib/runtime/base';
import type { DailyUsage } from '@/lib/usage/usage';
import { type CheckRun, type Job, type Problem, subjectOf } from './run';

const POLL_MS = 400;
const TIMED_OUT: Problem = { code: 'timeout', message: CHECK_FAILURES.timeout };

/** A request that the server may have scored and charged, though no reply has said so. */
interface Sent {
  id: string;
  countBefore: number;
}

/** One job, across its retries. */
interface Ticket {
  job: Job;
  attempt: Lifetime;
  unsettled: Sent | null;
}

interface Parts {
  usage: DailyUsage;
  thumbnails: LocalThumbnails;
  onScored(job: Job, check: ScoredCheck): void;
  /** The plan does not allow the check. */
  onDenied(job: Job, code: 'quota_exceeded' | 'plus_required'): void;
}

/** Takes one check at a time from its request to its end, and never lets it be charged twice. */
export function createRunner({ api, emit, lifetime }: UserBase, parts: Parts) {
  const { usage, thumbnails } = parts;
  const store = createStore<{ run: CheckRun | null }>(() => ({ run: null }));
  let shown: Ticket | null = null;
  lifetime.hold(() => shown?.attempt.end());

  function show(ticket: Ticket, run: Omit<CheckRun, 'subject'>) {
    if (ticket === shown) store.setState({ run: { subject: subjectOf(ticket.job), ...run } });
  }

  function hide() {
    shown?.attempt.end();
    shown = null;
    store.setState({ run: null });
  }

  function conclude(ticket: Ticket, sent: Sent, check: Check | null, repeat = false) {
    if (ticket.unsettled !== sent) return;
    ticket.unsettled = null;
    if (!check || !isScored(check)) return thumbnails.remove([sent.id]);

    ticket.attempt.end();
    if (!repeat) usage.raiseTo(sent.countBefore + 1);
    parts.onScored(ticket.job, check);
    if (ticket !== shown) return emit({ type: 'finished_anyway', id: check.id });
    if (!repeat) return show(ticket, { state: 'scored', check });
    hide();
    emit({ type: 'result', id: check.id, repeat });
  }

  /** Cancels the last request, or learns that it had already ended. */
  async function settle(ticket: Ticket) {
    const sent = ticket.unsettled;
    if (sent) conclude(ticket, sent, await api.cancelCheck(sent.id).catch(nullIfMissing));
  }

  function followStage(ticket: Ticket, attempt: Lifetime, id: string) {
    attempt.after(POLL_MS, async () => {
      const check = await api.check(id).catch(ignore);
      if (check?.stage !== 'scoring') followStage(ticket, attempt, id);
      else if (!attempt.signal.aborted) show(ticket, { state: 'scoring' });
    });
  }

  async function post(job: Job, id: string, signal: AbortSignal) {
    if (job.kind === 'url') {
      return api.checkLink({ id, url: job.link.url, recheck: job.origin === 'recheck' }, signal);
    }
    await thumbnails.keep(id, job.image.uri);
    return api.checkImage(id, job.image, signal);
  }

  async function send(ticket: Ticket, attempt: Lifetime) {
    const sent = { id: randomUUID(), countBefore: usage.count() };
    ticket.unsettled = sent;
    followStage(ticket, attempt, sent.id);

    const { repeat, ...check } = await post(ticket.job, sent.id, attempt.signal).catch(
      (error: unknown) => {
        const { status = 500 } = ApiError.from(error);
        if (status >= 400 && status < 500) conclude(ticket, sent, null);
        throw error;
      },
    );
    conclude(ticket, sent, check, repeat);
    if (isScored(check)) return;
    const { errorCode: code, errorMessage: message } = check;
    show(ticket, { state: 'failed', error: code && message ? { code, message } : TIMED_OUT });
  }

  async function tryOnce(ticket: Ticket) {
    const { attempt } = ticket;
    show(ticket, { state: 'reading' });
    attempt.after(CHECK_TIMEOUT_MS, () => {
      attempt.end();
      show(ticket, { state: 'failed', error: TIMED_OUT });
      settle(ticket).catch(ignore);
    });

    try {
      await settle(ticket);
      if (!attempt.signal.aborted) await send(ticket, attempt);
    } catch (error) {
      if (attempt.signal.aborted) return;
      const { code, message } = ApiError.from(error);
      if (code === 'quota_exceeded' || code === 'plus_required') {
        hide();
        parts.onDenied(ticket.job, code);
      } else {
        show(ticket, { state: 'failed', error: { code, message } });
      }
    } finally {
      attempt.end();
    }
  }

  /** The job that is being read or scored. */
  const running = () => (shown && !shown.attempt.signal.aborted ? shown.job : null);

  function abandon() {
    const ticket = shown;
    hide();
    if (ticket) settle(ticket).catch(ignore);
  }

  return {
    store,
    running,
    cancel() {
      const unseen = store.getState().run?.check;
      abandon();
      if (unseen) emit({ type: 'finished_anyway', id: unseen.id });
    },
    start(job: Job) {
      abandon();
      shown = { job, attempt: createLifetime(), unsettled: null };
      void tryOnce(shown);
      emit({ type: 'checking' });
    },
    retry() {
      if (!shown || store.getState().run?.state !== 'failed') return;
      shown.attempt = createLifetime();
      void tryOnce(shown);
    },
    /** Puts away a run that has ended. One that has started since is left alone. */
    dismiss() {
      if (!running()) abandon();
    },
  };
}
