import { fetch } from 'undici';
import { z } from 'zod';

export interface LanguageModelSettings {
  /** An OpenAI-compatible API, up to the part before `/chat/completions`. */
  baseUrl: string;
  model: string;
  apiKey?: string;
  takesImages: boolean;
}

type Part = { type: 'text'; text: string } | { type: 'image_url'; image_url: { url: string } };

export interface Question {
  instructions: string;
  item: string | Part[];
  /** The JSON Schema that the answer is asked to follow. */
  schema: object;
}

/** The server gave no answer. The message says why, and holds nothing that was sent or received. */
export class ModelUnavailable extends Error {}

const MAX_ANSWER_TOKENS = 600;
const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })),
});

/** What the model wrote, or an empty string if the server's reply holds no text. */
export async function chat(
  { baseUrl, model, apiKey }: LanguageModelSettings,
  { instructions, item, schema }: Question,
  temperature: number,
  signal: AbortSignal,
): Promise<string> {
  const url = new URL(baseUrl);
  url.pathname = url.pathname.replace(/\/*(chat\/completions\/?)?$/, '/chat/completions');
  const lost = () => {
    throw new ModelUnavailable(signal.aborted ? 'did not answer in time' : 'could not be reached');
  };

  const response = await fetch(url, {
    method: 'POST',
    headers: {
      'content-type': 'application/json',
      ...(apiKey && { authorization: `Bearer ${apiKey}` }),
    },
    body: JSON.stringify({
      model,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: item },
      ],
      response_format: { type: 'json_schema', json_schema: { name: 'signals', schema } },
      temperature,
      max_tokens: MAX_ANSWER_TOKENS,
      reasoning_effort: 'none',
    }),
    // A private image goes to the named server and nowhere else.
    redirect: 'manual',
    signal,
  }).catch(lost);

  const body = await response.text().catch(lost);
  if (!response.ok) throw new ModelUnavailable(`answered with status ${response.status}`);
  return parseJson(completionSchema, body)?.choices[0]?.message.content ?? '';
}

export function parseJson<T>(schema: z.ZodType<T>, text: string): T | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
