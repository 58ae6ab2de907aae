import { z } from 'zod';
import { privateKeySchema } from '../../billing/credentials';

export const platformFields = {
  /** Where browsers reach this server. Apple and Google return only to an https address. */
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'must be an https address' }).optional(),
  APPLE_SIGN_IN_SERVICES_ID: z.string().trim().optional(),
  APPLE_SIGN_IN_TEAM_ID: z.string().trim().optional(),
  APPLE_SIGN_IN_KEY_ID: z.string().trim().optional(),
  APPLE_SIGN_IN_PRIVATE_KEY: privateKeySchema('ec').optional(),
  GOOGLE_SIGN_IN_CLIENT_ID: z.string().trim().optional(),
};
export type PlatformSettings = z.infer<z.ZodObject<typeof platformFields>>;
