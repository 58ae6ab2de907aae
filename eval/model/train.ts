import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '../../apps/server/src/scoring/built-in/learned/weights';
import { createVocabulary } from '../../apps/server/src/scoring/built-in/text/vocabulary';
import { runCommand } from '../command';
import { buildVocabulary, loadGlove } from './training/build-vocabulary';
import { learnedTexts, readCorpus } from './training/corpus';
import { fitAdvisers, fitModel } from './training/fit';
import { packWeights } from './training/pack';

await runCommand(() => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run train -- <folder with verdicts/ and signals/>');
  const corpus = readCorpus(folder);
  const words = buildVocabulary(loadGlove(), learnedTexts(corpus));
  const vocabulary = createVocabulary(words);
  const weights = fitModel(corpus.verdicts, fitAdvisers(corpus.advice, vocabulary), vocabulary);
  const packed = packWeights(weights, words);
  writeFileSync(WEIGHTS_FILE, packed);
  console.log(`Wrote ${(packed.length / 1e6).toFixed(2)} MB of weights.`);
});
