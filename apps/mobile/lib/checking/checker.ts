import { type Link, parseLink, type ScoredCheck } from '@forelook/contract';
import { ignore } from '@/lib/async/lane';
import type { UserProfile } from '@/lib/auth/profile';
import type { Cache } from '@/lib/history/cache';
import type { VisibleChecks } from '@/lib/history/visible-checks';
import type { LocalThumbnails } from '@/lib/images/local-thumbnails';
import type { PickedImage } from '@/lib/images/pick-image';
import { isOffline, type UserBase } from '@/lib/runtime/base';
import type { Incoming } from '@/lib/services';
import type { DailyUsage } from '@/lib/usage/usage';
import type { LinkField } from './link-field';
import type { Job } from './run';
import { createRunner } from './runner';
import { findRepeat, isSameLink } from './same-link';
import type { WaitingLinks } from './waiting-links';

interface Parts {
  profile: UserProfile;
  usage: DailyUsage;
  cache: Cache;
  visible: VisibleChecks;
  thumbnails: LocalThumbnails;
  field: LinkField;
  waiting: WaitingLinks;
}

/** Decides what becomes of each link or image that the user hands in, before anything is sent. */
export function createChecker(base: UserBase, parts: Parts) {
  const { emit } = base;
  const { profile, usage, cache, visible, thumbnails, field, waiting } = parts;

  const runner = createRunner(base, {
    usage,
    thumbnails,
    onScored(job, check) {
      cache.add([check]);
      if (job.kind === 'url') tidyUp(job.link);
    },
    onDenied(job, code) {
      if (code === 'plus_required') emit({ type: 'upgrade', reason: 'image' });
      else {
        usage.raiseTo(Infinity);
        outOfChecks(job);
      }
      profile.refresh().catch(ignore);
    },
  });

  function tidyUp(checked: Link) {
    waiting.markChecked(checked);
    if (isSameLink(field.store.getState().text, checked)) field.setText('');
  }

  function keepWaiting(link: Link, why: 'offline' | 'quota' | 'busy') {
    waiting.add(link);
    emit({ type: 'link_waiting', why });
  }

  function outOfChecks(job: Job) {
    if (job.kind === 'url' && job.origin === 'share') keepWaiting(job.link, 'quota');
    if (profile.tier() === 'free') return emit({ type: 'upgrade', reason: 'quota' });
    field.refuse('quota_exceeded');
    emit({ type: 'home' });
  }

  function checkLink(text: string, origin: 'field' | 'share' | 'waiting' | 'recheck') {
    if (runner.running()) return;
    const link = parseLink(text);
    if (!link.ok) return field.refuse(link.error);
    const job: Job = { kind: 'url', link, origin };
    const isSpent = usage.isSpent();
    if (origin === 'recheck') return isSpent ? outOfChecks(job) : runner.start(job);
    if (!isSpent && !isOffline(base)) return runner.start(job);

    const repeat = findRepeat(link, visible.store.getState().checks);
    if (!repeat) return isOffline(base) ? keepWaiting(link, 'offline') : outOfChecks(job);
    tidyUp(link);
    emit({ type: 'result', id: repeat.id, repeat: true });
  }

  function receiveShare(text: string) {
    const link = parseLink(text);
    if (!link.ok) {
      return link.error === 'no_link' ? field.complain('no_link_shared') : field.refuse(link.error);
    }
    const running = runner.running();
    if (running?.kind === 'url' && running.link.key === link.key) return;
    if (running) return keepWaiting(link, 'busy');
    field.setText(link.url);
    checkLink(link.url, 'share');
  }

  // The message would otherwise outlast the reset that it announces.
  usage.store.subscribe(({ usage: today }) => {
    const isOutdated = field.store.getState().error?.code === 'quota_exceeded';
    if (isOutdated && today && today.count < today.limit) field.store.setState({ error: null });
  });

  return {
    runner,
    submit: () => checkLink(field.store.getState().text, 'field'),
    checkWaiting: (url: string) => checkLink(url, 'waiting'),
    recheck({ url }: ScoredCheck) {
      if (url) checkLink(url, 'recheck');
    },
    checkImage(image: PickedImage) {
      const job: Job = { kind: 'image', image };
      if (runner.running()) return;
      if (profile.tier() === 'free') emit({ type: 'upgrade', reason: 'image' });
      else if (usage.isSpent()) outOfChecks(job);
      else runner.start(job);
    },
    receive({ kind, text }: Incoming) {
      if (!runner.running()) {
        runner.dismiss();
        emit({ type: 'home' });
      }
      // Any web page can send a deep link, so it must not be able to spend a check.
      if (kind === 'link') field.setText(text);
      else receiveShare(text);
    },
    /** What to hand back to `receive` once the user has signed in again. */
    unfinished(): Incoming | null {
      const running = runner.running();
      if (running?.kind === 'url') return { kind: 'share', text: running.link.url };
      const { text } = field.store.getState();
      return text ? { kind: 'link', text } : null;
    },
  };
}
