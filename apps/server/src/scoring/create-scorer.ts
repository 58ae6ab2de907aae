import { assessPreview } from './built-in/assess';
import { shippedWeights } from './built-in/learned/weights';
import { assessImage } from './image/assess-image';
import { createImageReader } from './image/read-image';
import type { LanguageModelSettings } from './language-model/chat';
import { withLanguageModel, type LanguageModelOptions } from './language-model/with-language-model';
import type { Scorer } from './scorer';

export function createScorer(
  languageModel?: LanguageModelSettings,
  options: LanguageModelOptions = {},
): Scorer {
  // Loaded now, so that a missing file stops the server and not somebody's first check.
  shippedWeights();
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
