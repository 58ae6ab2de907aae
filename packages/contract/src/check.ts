import { z } from 'zod';
import { idSchema, instantSchema } from './fields';
import { reflectionSchema } from './reflection';
import { verdictSchema } from './score';

export const sourceTypeSchema = z.enum(['video', 'short', 'article', 'social', 'image', 'other']);
export type SourceType = z.infer<typeof sourceTypeSchema>;

export const decisionSchema = z.enum(
  ['none', 'opened', 'skipped', 'saved'],
  'A decision is none, opened, skipped or saved.',
);
export type Decision = z.infer<typeof decisionSchema>;

export const inputKindSchema = z.enum(['url', 'image']);
export const statusSchema = z.enum(['pending', 'scored', 'failed', 'cancelled']);

export const stageSchema = z.enum(['reading', 'scoring']);
export type Stage = z.infer<typeof stageSchema>;

export const scorerNameSchema = z.enum(['built_in', 'language_model']);
export type ScorerName = z.infer<typeof scorerNameSchema>;

/** What was read: the full text, the title and description only, or a picture. */
export const basisSchema = z.enum(['full_text', 'preview', 'image']);
export type Basis = z.infer<typeof basisSchema>;

const level = z.int().min(0).max(100);
const reasons = z.object({ value: z.string(), bait: z.string(), cost: z.string() });

export const checkSchema = z.object({
  id: z.string(),
  userId: z.string(),
  inputKind: inputKindSchema,
  /** The user's own link, which Open uses. `host` and `sourceType` are the final page's. */
  url: z.string().nullable(),
  host: z.string().nullable(),
  sourceType: sourceTypeSchema,
  title: z.string().nullable(),
  /** The channel of a video, or the author of a post or article. */
  author: z.string().nullable(),
  /** A path on the API, which needs the owner's token. It answers 404 if no copy could be made. */
  thumbnailUrl: z.string().nullable(),
  status: statusSchema,
  /** Set while pending. */
  stage: stageSchema.nullable(),
  value: level.nullable(),
  bait: level.nullable(),
  cost: level.nullable(),
  score: level.nullable(),
  verdict: verdictSchema.nullable(),
  reasons: reasons.nullable(),
  scorer: scorerNameSchema.nullable(),
  /** Time to read or watch. Null when unknown or cut by a paywall. */
  minutes: z.int().nullable(),
  basis: basisSchema.nullable(),
  paywalled: z.boolean(),
  /** The parts of the title, letter for letter, that raised Bait. */
  baitPhrases: z.array(z.string()),
  /** Up to two sentences quoted from the page that answer its headline. */
  gist: z.string().nullable(),
  decision: decisionSchema,
  decidedAt: instantSchema.nullable(),
  /** The latest Open, whatever was decided afterwards. */
  openedAt: instantSchema.nullable(),
  reflection: reflectionSchema.nullable(),
  errorCode: z.string().nullable(),
  errorMessage: z.string().nullable(),
  createdAt: instantSchema,
});
export type Check = z.infer<typeof checkSchema>;

export const scoredCheckSchema = checkSchema.extend({
  status: z.literal('scored'),
  title: z.string(),
  value: level,
  bait: level,
  cost: level,
  score: level,
  verdict: verdictSchema,
  reasons,
});
export type ScoredCheck = z.infer<typeof scoredCheckSchema>;

export function isScored<T extends Check>(check: T): check is T & ScoredCheck {
  return check.status === 'scored';
}

export const checkRequestSchema = z.object({
  /** A link, or text with a link in it. */
  url: z.string('Paste a link to check.'),
  /** Made by the app, so that sending the request again never charges twice. */
  id: idSchema.optional(),
  recheck: z.boolean('recheck is true or false.').optional(),
});
export type CheckRequest = z.infer<typeof checkRequestSchema>;

/** `repeat` marks an earlier check, with its own id, that was shown again free of charge. */
export const checkReplySchema = checkSchema.extend({ repeat: z.boolean() });
export type CheckReply = z.infer<typeof checkReplySchema>;

/** `decidedAt` is when the user acted; between two phones the later one wins. */
export const decideRequestSchema = z.object({
  decision: decisionSchema,
  decidedAt: instantSchema.optional(),
});
export type DecideRequest = z.infer<typeof decideRequestSchema>;
