import { writeFileSync } from 'node:fs';
import { WEIGHTS_FILE } from '../../apps/server/src/scoring/built-in/learned/weights';
import { createVocabulary } from '../../apps/server/src/scoring/built-in/text/vocabulary';
import { runCommand } from '../command';
import { printAgreement } from './grading/report';
import { buildVocabulary } from './training/build-vocabulary';
import { readCorpus } from './training/corpus';
import { fitModel } from './training/fit';
import { packWeights } from './training/pack';

await runCommand(() => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run train -- <folder with verdicts/ and signals/>');
  const corpus = readCorpus(folder);
  const words = buildVocabulary(corpus);
  const [weights, unseen] = fitModel(corpus, createVocabulary(words));
  printAgreement('Cross-validated on model-labelled train rows', unseen);
  const packed = packWeights(weights, words);
  writeFileSync(WEIGHTS_FILE, packed);
  console.log(`Wrote ${(packed.length / 1e6).toFixed(2)} MB of weights.`);
});
