import {
  clampSignal,
  MAX_REASON_LENGTH,
  truncate,
  type Reasons,
  type Signal,
  type Signals,
} from '@forelook/contract';
import { z } from 'zod';
import { parseJson } from './chat';

export interface Answer extends Signals {
  reasons: Reasons;
}

function answerShape(level: z.ZodType<number>, reason: (signal: Signal) => z.ZodType<string>) {
  return z.object({
    value: level,
    bait: level,
    cost: level,
    reasons: z.object({ value: reason('value'), bait: reason('bait'), cost: reason('cost') }),
  });
}

/** The JSON Schema to ask for. With `choices`, each reason must be one of those given. */
export function answerJsonSchema(choices?: Record<Signal, string[]>): object {
  const reason = (signal: Signal) =>
    choices ? z.enum(choices[signal]) : z.string().min(1).max(MAX_REASON_LENGTH);
  return z.toJSONSchema(answerShape(z.int().min(0).max(100), reason));
}

/** Not every server enforces the schema, so what comes back is read more leniently. */
const receivedAnswer = answerShape(z.number().overwrite(clampSignal), () =>
  z
    .string()
    .overwrite((reason) => reason.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .min(1)
    .overwrite((reason) => truncate(reason, MAX_REASON_LENGTH)),
);

/** An answer comes last, and is far shorter than this. */
const MAX_SEARCHED_CHARACTERS = 8000;
const MAX_BRACES = 8;

/** Finds the answer among thinking, code fences and chatter. Null if there is no whole one. */
export function parseAnswer(output: string): Answer | null {
  // Some chat templates open the thinking themselves, so only its end is in the output.
  const afterThinking = output.split('</think>').at(-1) ?? '';
  if (afterThinking.trimStart().startsWith('<think>')) return null;

  const text = afterThinking.slice(-MAX_SEARCHED_CHARACTERS);
  const lastPlaces = (brace: RegExp) =>
    Array.from(text.matchAll(brace), ({ index }) => index).slice(-MAX_BRACES);
  const ends = lastPlaces(/\}/g);
  for (const start of lastPlaces(/\{\s*"/g).reverse()) {
    for (const end of ends) {
      const answer = end > start && parseJson(receivedAnswer, text.slice(start, end + 1));
      if (answer) return answer;
    }
  }
  return null;
}
