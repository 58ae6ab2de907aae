import { setTimeout as sleep } from 'node:timers/promises';
import { CheckFailure, type Check, type CheckReply } from '@forelook/contract';
import { Injectable, Logger } from '@nestjs/common';
import type { User } from '../auth/access';
import { Clock } from '../clock';
import { Database } from '../database/database';
import { ApiError } from '../http/api-error';
import { describeError } from '../logging/describe-error';
import { withTimeLimit } from '../preview/net/time-limit';
import { AdmissionService, type Admission, type Draft } from './admission.service';
import { readCheck } from './check-queries';
import { CANCELLED, DEADLINE_MS, failedBy, TIMED_OUT, type Ending } from './ending';
import type { Findings } from './findings';
import { OutcomesService } from './outcomes.service';
import { ThumbnailsService } from './thumbnails.service';

interface Judgement {
  findings: Findings;
  imageUrl?: string;
}

interface Job {
  user: User;
  draft: Draft;
  recheck?: boolean;
  callerGone: AbortSignal;
  judge(signal: AbortSignal, onScoring: () => void): Promise<Judgement>;
}

const BUSY_POLL_MS = 100;
const REPORT_EVERY_MS = 250;

/** Takes a check from its request to its one outcome. */
@Injectable()
export class RunnerService {
  private readonly logger = new Logger('Checks');

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly admissions: AdmissionService,
    private readonly outcomes: OutcomesService,
    private readonly thumbnails: ThumbnailsService,
  ) {}

  run(job: Job): Promise<CheckReply> {
    return withTimeLimit(DEADLINE_MS, job.callerGone, async (signal) => {
      const admission = await this.awaitAdmission(job, signal);
      const id = admission.kind === 'answered' ? admission.id : job.draft.id;
      const scored = admission.kind === 'held' ? await this.perform(job, signal) : undefined;
      const check = scored ?? (await readCheck(this.database.orm, job.user, id, this.clock.now()));
      return { ...check, repeat: id !== job.draft.id };
    });
  }

  private async awaitAdmission(job: Job, signal: AbortSignal): Promise<Admission> {
    for (let pause = BUSY_POLL_MS; ; pause = Math.min(pause * 1.5, 1000)) {
      const admission = await this.admissions.admit(job.draft, job.recheck ?? false);
      if (admission.kind !== 'busy') return admission;
      await sleep(pause);
      // This request holds nothing, so its going must not end the check that it waited for.
      if (job.callerGone.aborted) throw new ApiError('invalid_request');
      if (signal.aborted) {
        await this.outcomes.forestall(job.draft, TIMED_OUT);
        return { kind: 'answered', id: job.draft.id };
      }
    }
  }

  /** Undefined unless the check is scored here. */
  private async perform(job: Job, signal: AbortSignal): Promise<Check | undefined> {
    const { draft } = job;
    const judgement = await this.judgeWhilePending(job, signal);
    if (!judgement) return undefined;
    const check = await this.outcomes.score(draft, judgement.findings);
    if (check && judgement.imageUrl) this.thumbnails.copyLater(draft, judgement.imageUrl);
    return check;
  }

  /** Stops early when a cancel or a deletion ends the check, which any server may have taken. */
  private async judgeWhilePending(job: Job, outer: AbortSignal): Promise<Judgement | undefined> {
    const ended = new AbortController();
    const signal = AbortSignal.any([outer, ended.signal]);
    let { stage } = job.draft;
    const reports = setInterval(async () => {
      const pending = await this.outcomes.report(job.draft, stage).catch(() => true);
      if (!pending) ended.abort();
    }, REPORT_EVERY_MS);

    try {
      signal.throwIfAborted();
      const judgement = await job.judge(signal, () => (stage = 'scoring'));
      signal.throwIfAborted();
      return judgement;
    } catch (error) {
      await this.outcomes.end(job.draft, this.endingOf(error, signal));
      return undefined;
    } finally {
      clearInterval(reports);
    }
  }

  private endingOf(error: unknown, signal: AbortSignal): Ending {
    if (signal.aborted) return signal.reason instanceof CheckFailure ? TIMED_OUT : CANCELLED;
    if (error instanceof CheckFailure) return failedBy(error);
    this.logger.error({ msg: 'check failed unexpectedly', error: describeError(error) });
    return failedBy(new CheckFailure('score_error'));
  }
}
