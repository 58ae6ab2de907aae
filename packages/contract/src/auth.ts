import { z } from 'zod';
import { storeSchema } from './billing';
import { opaqueText, timezoneSchema } from './fields';
import { CODE_LENGTH } from './limits';
import { profileSchema } from './profile';

const BAD_EMAIL = 'Enter an email address, such as name@example.com.';
/** Wider than Zod's own pattern, which refuses `r&d@` and endings such as `.xn--p1ai`. */
const EMAIL =
  /^[\w#$&'*+/=?^~-]+(?:\.[\w#$&'*+/=?^~-]+)*@(?:[a-z\d][a-z\d-]*\.)+(?:[a-z]{2,}|xn--[a-z\d-]+)$/;
export const emailSchema = z
  .string(BAD_EMAIL)
  .overwrite((email) => email.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254, BAD_EMAIL)
  .pipe(z.email({ pattern: EMAIL, error: BAD_EMAIL }));

/** What number pads type for 0 to 9 in Latin, Arabic, Persian, Devanagari and Bengali script. */
const DIGITS = '0123456789٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९০১২৩৪৫৬৭৮৯';

/** A code as it is typed or pasted, with spaces, a dash or another script's digits, in plain digits. */
export function cleanCode(text: string): string {
  return Array.from(text.normalize('NFKC'), (character) => DIGITS.indexOf(character))
    .filter((index) => index >= 0)
    .map((index) => index % 10)
    .join('');
}

const BAD_CODE = `Enter the ${CODE_LENGTH}-digit code from the email.`;

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z.string(BAD_CODE).overwrite(cleanCode).length(CODE_LENGTH, BAD_CODE),
  timezone: timezoneSchema.optional(),
});
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const providerSchema = z.enum(['apple', 'google'], 'provider is apple or google.');
export type Provider = z.infer<typeof providerSchema>;

export const platformRequestSchema = z.object({
  provider: providerSchema,
  identityToken: opaqueText('identityToken', 1, 8192),
  /** The raw nonce. The token holds its SHA-256 in hex, so an intercepted token is useless. */
  nonce: opaqueText('nonce', 16, 256),
  /** Apple's, exchanged for the token that deleting the account revokes. */
  authorizationCode: opaqueText('authorizationCode', 0, 1024).optional(),
  timezone: timezoneSchema.optional(),
});
export type PlatformRequest = z.infer<typeof platformRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), profile: profileSchema });
export type Session = z.infer<typeof sessionSchema>;

/** What this server is set up for. The app offers only what is listed. */
export const capabilitiesSchema = z.object({
  providers: z.array(providerSchema),
  stores: z.array(storeSchema),
});
export type Capabilities = z.infer<typeof capabilitiesSchema>;
