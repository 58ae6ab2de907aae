import { z } from 'zod';
import { privateKeySchema } from './credentials';

export const billingFields = {
  APP_STORE_ISSUER_ID: z.string().trim().optional(),
  APP_STORE_KEY_ID: z.string().trim().optional(),
  APP_STORE_PRIVATE_KEY: privateKeySchema('ec').optional(),
  GOOGLE_PLAY_CLIENT_EMAIL: z.string().trim().optional(),
  GOOGLE_PLAY_PRIVATE_KEY: privateKeySchema('rsa').optional(),
};
export type BillingSettings = z.infer<z.ZodObject<typeof billingFields>>;
