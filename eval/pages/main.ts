import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { readJsonl } from '../jsonl';
import { grade, isHeldBack, labelledRowSchema, MEASURES, type Mark } from './grade';
import { readSavedPage, savedBytes } from './saved-pages';

function share(marks: Mark[], measure: Mark['measure']): string {
  const judged = marks.filter((mark) => mark.measure === measure);
  if (judged.length === 0) return 'none';
  const right = judged.filter((mark) => mark.right).length;
  return `${right} of ${judged.length} (${((100 * right) / judged.length).toFixed(1)}%)`;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { misses: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [folder] = positionals;
  if (!folder) throw new Error('Usage: npm run eval:pages -- <folder> [--misses]');

  const all: Mark[] = [];
  const heldBack: Mark[] = [];
  for (const row of readJsonl(join(folder, 'index.jsonl'), labelledRowSchema)) {
    const marks = grade(row, await readSavedPage(row, savedBytes(folder, row)));
    all.push(...marks);
    // Misses on held-back pages are never listed, so that nobody fits a rule to them.
    if (isHeldBack(row.file)) heldBack.push(...marks);
    else if (values.misses) {
      for (const { measure, expected, found } of marks.filter(({ right }) => !right)) {
        console.log(`${row.file}: ${measure}\n  expected ${expected}\n  found    ${found}\n`);
      }
    }
  }

  console.log('| Measure | All pages | Held-back third |\n| --- | --- | --- |');
  for (const measure of MEASURES) {
    console.log(`| ${measure} | ${share(all, measure)} | ${share(heldBack, measure)} |`);
  }
});
