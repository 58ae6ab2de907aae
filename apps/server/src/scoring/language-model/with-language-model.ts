import { CheckFailure } from '@forelook/contract';
import { withTimeLimit } from '../../preview/net/time-limit';
import { toJpeg } from '../image/decode';
import { ownReasonsOnly } from '../image/reasons';
import type { Scorer } from '../scorer';
import { parseAnswer, type Answer } from './answer';
import { chat, ModelUnavailable, type LanguageModelSettings, type Question } from './chat';
import { imageQuestion, previewQuestion } from './questions';

export interface LanguageModelOptions {
  /** Told whenever the built-in model has to answer instead. Messages hold nothing of the item. */
  warn?: (message: string) => void;
  /** Covers both tries. */
  deadlineMs?: number;
}

/** Leaves room within a check's own deadline to read the page and to fall back. */
const DEADLINE_MS = 14_000;
/** One for each try. At zero the second would only repeat the first one's output. */
const TEMPERATURES = [0, 0.4];
/** Where the rubric's "teases or oversells" begins. */
const MARK_PHRASES_FROM_BAIT = 36;

/** Scores by the language model, and by `builtIn` whenever its server gives no answer. */
export function withLanguageModel(
  builtIn: Scorer,
  settings: LanguageModelSettings,
  { warn, deadlineMs = DEADLINE_MS }: LanguageModelOptions,
): Scorer {
  async function askTwice(question: Question, signal: AbortSignal): Promise<Answer> {
    for (const temperature of TEMPERATURES) {
      const answer = parseAnswer(await chat(settings, question, temperature, signal));
      if (answer) return answer;
    }
    throw new CheckFailure('score_error');
  }

  async function ask(question: Question, signal: AbortSignal): Promise<Answer | null> {
    try {
      return await withTimeLimit(deadlineMs, signal, (end) => askTwice(question, end));
    } catch (error) {
      signal.throwIfAborted();
      if (!(error instanceof ModelUnavailable)) throw error;
      warn?.(`The language model's server ${error.message}, so the built-in model answered`);
      return null;
    }
  }

  return {
    async scorePreview(preview, signal) {
      const own = await builtIn.scorePreview(preview, signal);
      const answer = await ask(previewQuestion(preview), signal);
      if (!answer) return own;
      const baitPhrases = answer.bait >= MARK_PHRASES_FROM_BAIT ? own.baitPhrases : [];
      return { ...answer, baitPhrases, scorer: 'language_model' };
    },

    async scoreImage(image, signal) {
      const answer =
        settings.takesImages && (await ask(imageQuestion(await toJpeg(image, signal)), signal));
      if (!answer) return builtIn.scoreImage(image, signal);
      const reasons = ownReasonsOnly(answer, answer.reasons);
      return { ...answer, reasons, baitPhrases: [], scorer: 'language_model' };
    },

    close: () => builtIn.close(),
  };
}
