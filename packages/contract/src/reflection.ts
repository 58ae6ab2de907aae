import { z } from 'zod';
import { instantSchema, wholeNumber } from './fields';
import { MAX_NOTE_LENGTH } from './limits';
import { codePointLength } from './text';

export const feelingSchema = z.enum(['worth_it', 'neutral', 'regret'], 'Choose how it felt.');
export type Feeling = z.infer<typeof feelingSchema>;

export const reflectionFormSchema = z.object({
  feeling: feelingSchema,
  rating: wholeNumber(1, 5, 'Choose a rating from 1 to 5.'),
  note: z
    .string('A note is text.')
    .refine(
      (note) => codePointLength(note) <= MAX_NOTE_LENGTH,
      `A note can be up to ${MAX_NOTE_LENGTH} characters.`,
    )
    .refine((note) => !/[\0\p{Cs}]/u.test(note), "The note holds a character that can't be saved.")
    .default(''),
});
export type ReflectionForm = z.infer<typeof reflectionFormSchema>;

/** `reflectedAt` is when the user acted; between two phones the later one wins. */
export const reflectRequestSchema = reflectionFormSchema.extend({
  reflectedAt: instantSchema.optional(),
});
export type ReflectRequest = z.infer<typeof reflectRequestSchema>;

export const reflectionSchema = z.object({
  id: z.string(),
  checkId: z.string(),
  feeling: feelingSchema,
  rating: z.int(),
  note: z.string(),
  createdAt: instantSchema,
  reflectedAt: instantSchema,
});
export type Reflection = z.infer<typeof reflectionSchema>;
