import { randomUUID } from 'node:crypto';
import { DAILY_CHECKS, DAY_MS, HISTORY_DAYS, LAPSE_GRACE_DAYS, tierAt } from '@forelook/contract';
import { daysAgo, now, scoredCheck } from './checks';
import { refuse } from './refusal';

const QUARTER_MS = 15 * 60_000;

/** One user's rows. Tests seed and inspect them directly. */
export class Account {
  id = randomUUID();
  createdAt = now();
  plusExpiresAt = null;
  subscription = null;
  lapseCleared = false;
  timezone = null;
  nextTimezone = null;
  checks = new Map();
  goals = [];
  /** The number of scored checks, by local day. */
  charged = new Map();
  /** The id of the check behind each change, in order. Its length is the version. */
  changes = [];
  /** Cursors from before this version start again. */
  floor = 0;
  deletedIds = new Set();

  constructor(email) {
    this.email = email;
  }

  get tier() {
    return tierAt(this.plusExpiresAt, new Date());
  }

  profile() {
    const { id, email, tier, plusExpiresAt, subscription, nextTimezone, createdAt } = this;
    const isInGrace = plusExpiresAt && tier === 'free' && !this.lapseCleared;
    const hiddenHistoryRemovedAt = isInGrace
      ? new Date(Date.parse(plusExpiresAt) + LAPSE_GRACE_DAYS * DAY_MS).toISOString()
      : null;
    const plan = { tier, plusExpiresAt, subscription, hiddenHistoryRemovedAt };
    return { id, email, ...plan, timezone: this.timezone ?? 'UTC', nextTimezone, createdAt };
  }

  moveTo(timezone) {
    this.timezone ??= timezone;
    this.nextTimezone = timezone === this.timezone ? null : timezone;
  }

  dayAt(time = Date.now()) {
    return new Date(time).toLocaleDateString('en-CA', { timeZone: this.timezone ?? 'UTC' });
  }

  usage() {
    const today = this.dayAt();
    let lastQuarter = Date.now() - (Date.now() % QUARTER_MS);
    for (let step = 64 * QUARTER_MS; step >= QUARTER_MS; step /= 2) {
      if (this.dayAt(lastQuarter + step) === today) lastQuarter += step;
    }
    const resetsAt = new Date(lastQuarter + QUARTER_MS).toISOString();
    return { count: this.charged.get(today) ?? 0, limit: DAILY_CHECKS[this.tier], resetsAt };
  }

  charge(count = 1) {
    this.charged.set(this.dayAt(), this.usage().count + count);
  }

  grantPlus({ days = 30, renews = true, store = 'apple' } = {}) {
    this.plusExpiresAt = daysAgo(-days);
    this.subscription = { store, renews };
    return this;
  }

  isVisible(check) {
    return Date.parse(check.createdAt) > Date.now() - HISTORY_DAYS[this.tier] * DAY_MS;
  }

  find(id) {
    const check = this.checks.get(id);
    return check && this.isVisible(check) ? check : refuse('not_found');
  }

  /** Scored and visible, newest first. */
  history() {
    return [...this.checks.values()]
      .filter((check) => check.status === 'scored' && this.isVisible(check))
      .sort((a, b) => (positionOf(a) < positionOf(b) ? 1 : -1));
  }

  save(check) {
    this.checks.set(check.id, check);
    this.changes.push(check.id);
    return check;
  }

  /** Adds a scored check without charging for it. */
  addCheck(fields = {}) {
    return this.save(scoredCheck({ userId: this.id, ...fields }));
  }

  deleteCheck(id) {
    this.checks.delete(id);
    this.deletedIds.add(id);
    this.changes.push(id);
  }

  deleteHistory() {
    [...this.checks.keys()].forEach((id) => this.deleteCheck(id));
    this.floor = this.changes.push(null);
  }
}

export function positionOf({ createdAt, id }) {
  return `${createdAt} ${id}`;
}
