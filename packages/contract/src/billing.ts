import { z } from 'zod';

export const storeSchema = z.enum(['apple', 'google'], 'store is apple or google.');
export type Store = z.infer<typeof storeSchema>;

const BAD_RECEIPT = "That receipt couldn't be read.";
export const receiptRequestSchema = z.object({
  store: storeSchema,
  receipt: z.string(BAD_RECEIPT).min(1, BAD_RECEIPT).max(20_000, BAD_RECEIPT),
});
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
