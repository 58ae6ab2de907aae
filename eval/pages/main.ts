import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { readJsonl } from '../jsonl';
import { grade, isHeldBack, labelledRowSchema, MEASURES, type Mark } from './grade';
import { readSavedPage, savedBytes } from './saved-pages';

const { values, positionals } = parseArgs({
  options: { misses: { type: 'boolean' } },
  allowPositionals: true,
});
const [folder] = positionals;
if (!folder) {
  console.error('Usage: npm run eval:pages -- <folder> [--misses]');
  process.exit(2);
}

const marks: (Mark & { file: string })[] = [];
for (const row of readJsonl(join(folder, 'index.jsonl'), labelledRowSchema)) {
  const outcome = await readSavedPage(row, savedBytes(folder, row));
  marks.push(...grade(row, outcome).map((mark) => ({ ...mark, file: row.file })));
}

function share(some: Mark[]): string {
  const right = some.filter((mark) => mark.right).length;
  return some.length
    ? `${right} of ${some.length} (${((100 * right) / some.length).toFixed(1)}%)`
    : 'none';
}

console.log('| Measure | All pages | Held-back third |\n| --- | --- | --- |');
for (const measure of MEASURES) {
  const all = marks.filter((mark) => mark.measure === measure);
  console.log(
    `| ${measure} | ${share(all)} | ${share(all.filter(({ file }) => isHeldBack(file)))} |`,
  );
}

// Held-back pages are never listed, so that nobody fits a rule to them.
for (const { file, measure, right, expected, found } of values.misses ? marks : []) {
  if (!right && !isHeldBack(file))
    console.log(`\n${file}: ${measure}\n  expected ${expected}\n  found    ${found}`);
}
