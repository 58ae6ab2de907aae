import { z } from 'zod';
import type { LanguageModelSettings } from '../scoring/language-model/chat';
import { address, readEnv, type Env } from './read-env';
import { needsTls, tlsSchema } from './transport';

export const languageModelSchema = z
  .object({
    LANGUAGE_MODEL_URL: address(/^https?$/, 'https://host/v1').optional(),
    LANGUAGE_MODEL_NAME: z.string().optional(),
    LANGUAGE_MODEL_KEY: z.string().optional(),
    LANGUAGE_MODEL_IMAGES: z.stringbool('must be true or false').default(false),
    LANGUAGE_MODEL_TLS: tlsSchema,
  })
  .superRefine((settings, context) => {
    const refuse = (name: keyof typeof settings, message: string) =>
      context.addIssue({ code: 'custom', path: [name], message });
    const { LANGUAGE_MODEL_URL: url, LANGUAGE_MODEL_NAME: name } = settings;
    if (url && !name) refuse('LANGUAGE_MODEL_NAME', 'is missing');
    if (name && !url) refuse('LANGUAGE_MODEL_URL', 'is missing');
    const model = URL.parse(url ?? '');
    if (model?.protocol === 'http:' && needsTls(model.hostname, settings.LANGUAGE_MODEL_TLS)) {
      refuse('LANGUAGE_MODEL_URL', 'must be https on another host, unless LANGUAGE_MODEL_TLS=off');
    }
  });

export function languageModelOf(
  settings: z.infer<typeof languageModelSchema>,
): LanguageModelSettings | undefined {
  if (!settings.LANGUAGE_MODEL_URL || !settings.LANGUAGE_MODEL_NAME) return undefined;
  return {
    baseUrl: settings.LANGUAGE_MODEL_URL,
    model: settings.LANGUAGE_MODEL_NAME,
    apiKey: settings.LANGUAGE_MODEL_KEY,
    takesImages: settings.LANGUAGE_MODEL_IMAGES,
  };
}

/** For scoring without a server, which needs none of the other settings. */
export const loadLanguageModel = (env: Env) => languageModelOf(readEnv(languageModelSchema, env));
