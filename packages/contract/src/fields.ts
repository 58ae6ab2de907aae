import { z } from 'zod';

const BAD_ID = 'An id is 1 to 64 letters, digits, dashes or underscores.';
export const idSchema = z.string(BAD_ID).regex(/^[\w-]{1,64}$/, BAD_ID);

export const instantSchema = z.iso.datetime({
  offset: true,
  error: 'Give times in ISO 8601, such as 2027-01-07T09:30:00Z.',
});

function isTimeZone(name: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}

const BAD_ZONE = 'Give a time zone by name, such as Europe/Lisbon.';
export const timezoneSchema = z.string(BAD_ZONE).max(64, BAD_ZONE).refine(isTimeZone, BAD_ZONE);

/** Text that a program sends. The message names the field, which Zod's own would not. */
export function opaqueText(name: string, min: number, max: number) {
  const message = `${name} is text of ${min} to ${max} characters.`;
  return z.string(message).min(min, message).max(max, message);
}

export function wholeNumber(min: number, max: number, message: string) {
  return z.int(message).min(min, message).max(max, message);
}
