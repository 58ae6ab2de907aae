import { loadLanguageModel } from '../../apps/server/src/config/language-model';
import { createScorer } from '../../apps/server/src/scoring/create-scorer';
import { runCommand } from '../command';
import { gradeScorer } from './grading/grade';
import { printAgreement, printTable } from './grading/report';

await runCommand(async () => {
  const [folder] = process.argv.slice(2);
  if (!folder) throw new Error('Usage: npm run eval -- <folder with verdicts/ and signals/>');
  const scorer = createScorer(loadLanguageModel(process.env));
  const grade = await gradeScorer(scorer, folder).finally(() => scorer.close());

  printTable('Answers by scorer', [...grade.answers]);
  printAgreement('Against model-labelled test rows', grade.outcomes);
  printTable(
    'Against people, AUC',
    grade.people.map(({ name, rows, auc }) => [`${name} (${rows})`, auc.toFixed(3)]),
  );
});
