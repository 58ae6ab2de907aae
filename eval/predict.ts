import { assessPreview } from '../apps/server/src/scoring/built-in/assess';
import { runCommand } from './command';
import { readJsonl } from './jsonl';
import { itemSchema } from './model/data';
import { predictLinks, predictPages } from './pages/predict';

type Lines = Iterable<object> | AsyncIterable<object>;

function predictItems(file: string): Lines {
  return readJsonl(file, itemSchema)
    .map(assessPreview)
    .map(({ value, bait, cost, reasons }) => ({ value, bait, cost, reasons }));
}

const MODES = new Map<string, (path: string) => Lines | Promise<Lines>>([
  ['items', predictItems],
  ['links', predictLinks],
  ['pages', predictPages],
]);

await runCommand(async () => {
  const [mode = '', path] = process.argv.slice(2);
  const predict = MODES.get(mode);
  if (!predict || !path) {
    throw new Error('Usage: npm run -s predict -- items <file> | links <file> | pages <folder>');
  }
  for await (const line of await predict(path)) console.log(JSON.stringify(line));
});
