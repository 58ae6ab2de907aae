import { CheckFailure } from '@forelook/contract';
import type { Mail } from '../../src/mail/mailer';
import type { Preview, PreviewReader } from '../../src/preview/preview';
import type { Assessment, Scorer } from '../../src/scoring/scorer';

export const ASSESSMENT: Assessment = {
  value: 80,
  bait: 20,
  cost: 30,
  reasons: { value: 'Explains a method.', bait: 'A plain headline.', cost: 'A short read.' },
  baitPhrases: [],
  scorer: 'built_in',
};

export function createMailbox() {
  const mails: Mail[] = [];
  return {
    mails,
    send: async (mail: Mail) => void mails.push(mail),
    close() {},
    codeFor: (email: string) => mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0],
  };
}

export const page = (preview: Partial<Preview> = {}) => ({
  kind: 'page' as const,
  preview: { sourceType: 'article' as const, title: 'How tides work', ...preview },
});

/** Reads a link's `title` parameter as its title, or fails with the code in `fail`. */
export const readFromLink: PreviewReader = async (url) => {
  const { searchParams } = new URL(url);
  if (searchParams.has('fail')) throw new CheckFailure(searchParams.get('fail'));
  return page(searchParams.has('title') ? { title: searchParams.get('title') } : {});
};

export const createFixedScorer = (): Scorer => ({
  scorePreview: async () => ASSESSMENT,
  scoreImage: async () => ASSESSMENT,
  close: async () => undefined,
});

/** Holds work until it is opened, or until the work's signal aborts. */
export function createGate() {
  let open: () => void;
  const opened = new Promise<void>((resolve) => (open = resolve));
  const gate = {
    open: () => open(),
    arrivals: 0,
    pass(signal?: AbortSignal) {
      gate.arrivals++;
      return new Promise<void>((resolve, reject) => {
        signal?.addEventListener('abort', () => reject(signal.reason));
        opened.then(resolve);
      });
    },
  };
  return gate;
}
