import { daysAgo, scoredCheck } from '@/test/memory-api';
import { signedInPhone } from '@/test/test-phone';
import { useDaysLeft } from '../use-days-left';

test.each([
  { plus: null, age: 22.5, left: null },
  { plus: null, age: 23.5, left: 7 },
  { plus: null, age: 29.9, left: 1 },
  { plus: { days: 3, renews: true }, age: 100, left: null },
  { plus: { days: 30, renews: true }, age: 363.5, left: 2 },
  { plus: { days: 3, renews: false }, age: 100, left: 3 },
  { plus: { days: 3, renews: false }, age: 25, left: 5 },
  { plus: { days: 3, renews: false }, age: 1, left: null },
])('a saved check of $age days has $left left, given Plus $plus', async ({ plus, age, left }) => {
  const { phone } = await signedInPhone((account) => plus && account.grantPlus(plus));
  const check = scoredCheck({ createdAt: daysAgo(age) });
  expect(phone.read(useDaysLeft, { ...check, decision: 'saved' })).toBe(left);
  expect(phone.read(useDaysLeft, check)).toBeNull();
});
