import { dayFinder } from '@/lib/time/calendar';
import { scoredCheck } from '@/test/memory-api';
import { goalAtRisk, progressOf } from '../progress';

// Wednesday in Auckland, where each day starts at 11:00 UTC of the day before.
const calendar = { today: '2027-03-10', dayOf: dayFinder('Pacific/Auckland') };
const [SUNDAY, MONDAY] = ['2027-03-07T10:59:59Z', '2027-03-07T11:00:00Z'];
const [YESTERDAY, TODAY] = ['2027-03-09T10:59:59Z', '2027-03-09T11:00:00Z'];

const cap = (target, active = true) => ({ type: 'max_low_opens_daily', target, active });
const floor = (target) => ({ type: 'min_avg_weekly', target, active: true });
const made = (createdAt, score, fields) => scoredCheck({ createdAt, score, ...fields });
function measure(goal, checks) {
  const { current, fraction, state } = progressOf(goal, checks, calendar);
  return [current, fraction, state];
}

test('low-score opens count on the day of the Open, whatever was decided afterwards', () => {
  const checks = [
    made(TODAY, 40, { openedAt: TODAY }),
    made(YESTERDAY, 10, { openedAt: YESTERDAY }),
    made(SUNDAY, 39, { openedAt: TODAY, decision: 'skipped' }),
  ];
  expect(measure(cap(2), checks)).toEqual([1, 0.5, 'on_track']);
  expect(measure(cap(1), checks)).toEqual([1, 1, 'on_track']);
  expect(measure(cap(0), checks)).toEqual([1, 1, 'off_track']);
  expect(measure(cap(0, false), checks)).toEqual([1, 1, 'paused']);
  expect(measure(cap(0), checks.slice(0, 2))).toEqual([0, 0, 'on_track']);
});

test("the week starts on Monday in the profile's zone, and leaves out what was skipped", () => {
  const checks = [
    made(TODAY, 80),
    made(TODAY, 5, { decision: 'skipped' }),
    made(MONDAY, 40),
    made(SUNDAY, 0),
  ];
  expect(measure(floor(60), checks)).toEqual([60, 1, 'on_track']);
  expect(measure(floor(80), checks)).toEqual([60, 0.75, 'off_track']);
});

test('a day or a week without checks has no data', () => {
  expect(measure(cap(0), [made(YESTERDAY, 10)])).toEqual([null, 0, 'no_data']);
  expect(measure(floor(60), [made(SUNDAY, 90)])).toEqual([null, 0, 'no_data']);
});

test('a goal is at risk only when this Open would take it over its cap', () => {
  const [opened, low] = [made(TODAY, 20, { openedAt: TODAY }), made(TODAY, 20)];
  const risk = (check, ...goals) => goalAtRisk(check, goals, [opened, low], calendar);

  expect(risk(low, cap(2), cap(1), floor(1))).toEqual(cap(1));
  expect(risk(low, cap(1), cap(0))).toEqual(cap(0));
  expect(risk(low, cap(2), cap(1, false))).toBeNull();
  for (const harmless of [opened, made(TODAY, 40), { ...low, url: null }]) {
    expect(risk(harmless, cap(1))).toBeNull();
  }
});
