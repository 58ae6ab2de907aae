import { z } from 'zod';

/** Each way that the API refuses a request: its HTTP status and a message fit to show. */
export const API_ERRORS = {
  invalid_request: [400, "That request couldn't be read."],
  no_link: [400, "That doesn't look like a link."],
  invalid_url: [400, "That address isn't valid. Only http and https links can be checked."],
  too_long: [400, 'That link is too long. The limit is 2,048 characters.'],
  not_public: [400, 'Only public links can be checked'],
  invalid_code: [400, 'That code is wrong or has expired. Try again, or ask for a new one.'],
  invalid_receipt: [400, "That purchase couldn't be confirmed."],
  unauthorized: [401, 'Sign in to continue.'],
  invalid_identity: [401, "That sign-in couldn't be confirmed. Try again."],
  plus_required: [403, 'This is part of Forelook Plus.'],
  not_found: [404, "That isn't here any more."],
  purchase_taken: [409, 'That purchase belongs to another Forelook account.'],
  too_many_goals: [409, 'You can have up to 10 goals. Delete one to add another.'],
  body_too_large: [413, 'That request is too large.'],
  image_too_large: [413, 'That image is over 10 MB. Pick a smaller one.'],
  image_type: [415, 'Only JPEG, PNG and HEIC images can be checked.'],
  quota_exceeded: [429, "You've used all of today's checks."],
  rate_limited: [429, 'Too many tries. Wait a little, then try again.'],
  internal: [500, 'Something went wrong on our side. Try again.'],
  mail_failed: [503, "We couldn't send the code. Try again in a moment."],
  store_unavailable: [
    503,
    "The store isn't answering. Your purchase is safe, and we'll try again.",
  ],
  billing_unavailable: [503, "Plus can't be bought right now."],
  unavailable: [503, "Forelook isn't available right now. Try again in a moment."],
} as const satisfies Record<string, readonly [number, string]>;
export type ApiErrorCode = keyof typeof API_ERRORS;

/** `code` is an open string so that an installed app can show a newer server's refusals. */
export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  retryAfterSeconds: z.int().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;

/** Each way that an accepted check can end as `failed`. None of them is charged. */
export const CHECK_FAILURES = {
  no_preview: "This post isn't public or has no preview.",
  not_public: API_ERRORS.not_public[1],
  unreachable: "We couldn't reach that site. Check the address, or try again later.",
  page_missing: "That page doesn't exist, or has been removed.",
  site_error: 'That site is having trouble right now. Try again later.',
  too_many_redirects: 'That link keeps redirecting and never reaches a page.',
  unsupported_file: "That link leads to a kind of file that Forelook can't read.",
  plus_required: 'That link is a picture. Image checks are part of Forelook Plus.',
  image_unreadable: "There's too little text in this image to judge it by.",
  score_error: "We couldn't score this one. Try again.",
  timeout: 'That took too long to check.',
} as const;
type CheckFailureCode = keyof typeof CHECK_FAILURES;

/** Thrown by reading and scoring to end a check as `failed`. The message is shown to the user. */
export class CheckFailure extends Error {
  readonly code: CheckFailureCode;

  constructor(code: CheckFailureCode, message: string = CHECK_FAILURES[code]) {
    super(message);
    this.name = 'CheckFailure';
    this.code = code;
  }
}
