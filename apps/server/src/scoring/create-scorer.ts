import { assessPreview } from './built-in/assess';
import { assessImage } from './image/assess-image';
import { createImageReader } from './image/read-image';
import type { LanguageModelSettings } from './language-model/chat';
import { withLanguageModel, type LanguageModelOptions } from './language-model/with-language-model';
import type { Scorer } from './scorer';

export function createScorer(
  languageModel?: LanguageModelSettings,
  options: LanguageModelOptions = {},
): Scorer {
  const images = createImageReader();
  const builtIn: Scorer = {
    async scorePreview(preview, signal) {
      signal.throwIfAborted();
      return assessPreview(preview);
    },
    scoreImage: async (image, signal) => assessImage(await images.read(image, signal)),
    close: () => images.close(),
  };
  return languageModel ? withLanguageModel(builtIn, languageModel, options) : builtIn;
}
