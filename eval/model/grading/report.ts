import { scoreOf } from '@forelook/contract';
import { compareVerdicts, correlate, VERDICTS, type Outcome } from './metrics';

const percent = (share: number) => `${(100 * share).toFixed(1)}%`;

export function printTable(heading: string, rows: (string | number)[][]): void {
  const lines = rows.map(([name, ...cells]) =>
    [String(name).padEnd(44), ...cells.map((cell) => String(cell).padStart(12))].join(''),
  );
  console.log(`${heading}\n  ${lines.join('\n  ')}\n`);
}

export function printAgreement(heading: string, outcomes: Outcome[]): void {
  const { same, swapped, recalls, confusion } = compareVerdicts(outcomes);
  printTable(`${heading} (${outcomes.length})`, [
    ['Score, Spearman', correlate(outcomes, scoreOf).toFixed(3)],
    ['Same verdict', percent(same)],
    ['Worst recall among the three verdicts', percent(Math.min(...recalls))],
    ['"Worth it" and "skip it" swapped', percent(swapped)],
    ['Value, Spearman', correlate(outcomes, ({ value }) => value).toFixed(3)],
    ['Bait, Spearman', correlate(outcomes, ({ bait }) => bait).toFixed(3)],
    ['Cost, Spearman', correlate(outcomes, ({ cost }) => cost).toFixed(3)],
  ]);
  printTable('Confusion matrix', [
    ['labelled (rows) by predicted (columns)', ...VERDICTS, 'recall'],
    ...VERDICTS.map((verdict, at) => [verdict, ...confusion[at]!, percent(recalls[at]!)]),
  ]);
}
