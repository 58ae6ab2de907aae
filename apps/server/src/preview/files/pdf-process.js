// @ts-check
// Reads a PDF from standard input and prints what it holds as JSON. Node runs this file as it is,
// with no compiler in between, which is why its types are in comments.
import { buffer } from 'node:stream/consumers';
import { parentPort, Worker, workerData } from 'node:worker_threads';

const MAX_MEMORY_BYTES = 400 * 1024 * 1024;
const MAX_SAMPLED_PAGES = 20;

if (parentPort) {
  const reading = read(await import('unpdf'), workerData);
  parentPort.postMessage(await reading.catch((error) => ({ error: error.name })));
} else {
  await supervise();
}

/** Inflated streams lie outside the heap that Node can limit, so this thread watches the total. */
async function supervise() {
  const reader = new Worker(new URL(import.meta.url), { workerData: await buffer(process.stdin) });
  reader.once('message', (found) => {
    process.stdout.write(JSON.stringify(found), () => process.exit());
  });
  setInterval(() => {
    if (process.memoryUsage.rss() > MAX_MEMORY_BYTES) process.kill(process.pid, 'SIGKILL');
  }, 10).unref();
}

/**
 * @param {typeof import('unpdf')} library
 * @param {Uint8Array} bytes
 */
async function read({ getDocumentProxy, getMeta }, bytes) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes), { verbosity: 0 });
  const { info } = await getMeta(pdf);

  const sampled = Math.min(pdf.numPages, MAX_SAMPLED_PAGES);
  const pages = [];
  for (let index = 0; index < sampled; index++) {
    const page = await pdf.getPage(1 + Math.floor((index * pdf.numPages) / sampled));
    const runs = (await page.getTextContent()).items.filter((item) => 'str' in item);
    // The vertical scale is the type size, and 0 for text that is stamped sideways in a margin.
    pages.push(
      runs.map(({ str, hasEOL, transform }) => [
        hasEOL ? `${str}\n` : str,
        Math.round(Math.abs(transform[3])),
      ]),
    );
  }
  return { title: info.Title, author: info.Author, pageCount: pdf.numPages, pages };
}
