import { ApiError } from '@/lib/api/api-error';
import { formatLength } from '../check';
import { formatError } from '../error';
import { formatAge, formatClock } from '../time';

it.each([
  [7, 'article', '7 min read'],
  [42, 'video', '42 min video'],
  [75, 'video', '1 h 15 min video'],
  [120, 'other', '2 h read'],
  [1, 'short', '1 min video'],
  [2, 'social', '2 min'],
  [null, 'article', null],
])('words %s minutes of a %s', (minutes, sourceType, words) => {
  expect(formatLength({ minutes, sourceType })).toBe(words);
});

it.each([
  [-3, 'just now'],
  [5, '5 min ago'],
  [150, '2 h ago'],
  [1500, '1 day ago'],
  [60 * 24 * 10, 'Mar 10'],
  [60 * 24 * 100, 'Dec 10, 2026'],
])('words an age of %s minutes', (minutes, words) => {
  const now = new Date(2027, 2, 20, 12);
  expect(formatAge(new Date(+now - minutes * 60_000).toISOString(), now)).toBe(words);
});

it('calls the start of a day midnight', () => {
  expect(formatClock(new Date(2027, 0, 8).toISOString())).toBe('midnight');
  expect(formatClock(new Date(2027, 0, 8, 17, 30).toISOString())).toBe('5:30 PM');
});

it("shows the server's refusals and hides every other error's text", () => {
  expect(formatError(new ApiError({ code: 'rate_limited', message: 'Wait.' }))).toBe('Wait.');
  expect(formatError(new ApiError({ code: 'network', message: '' }))).toMatch(/connection/);
  expect(formatError(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});
