import { deflateSync } from 'node:zlib';
import { describe, expect, it } from 'vitest';
import { file, page, paragraphs, reply, STORY, withReader } from './support';

const { serve, read, previewOf } = withReader();

/** A PDF whose pages all draw the same content stream. Readers rebuild the missing index. */
function pdf(content, { title = '', pages = 1, filter = '', trailer = '' } = {}) {
  const kids = Array.from({ length: pages }, (_, index) => index + 5);
  const font = '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>';
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    `<< /Type /Pages /Count ${pages} /Kids [${kids.map((id) => `${id} 0 R`).join(' ')}] >>`,
    `<< /Title (${title}) /Author (Ann Reed) >>`,
    `<< /Length ${content.length} /Filter [${filter}] >>\nstream\n${content}\nendstream`,
    ...kids.map(
      () =>
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 600 800] /Contents 4 0 R /Resources << /Font << /F ${font} >> >> >>`,
    ),
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return Buffer.from(
    `%PDF-1.4\n${body}trailer\n<< /Root 1 0 R /Info 3 0 R ${trailer} >>\n%%EOF`,
    'latin1',
  );
}

describe('a PDF', () => {
  const TEN_WORDS = `BT 50 700 Td /F 9 Tf (Working paper) Tj 0 -40 Td /F 24 Tf (How tides work) Tj
    0 -40 Td /F 11 Tf (The moon pulls the sea.) Tj ET`;

  const LOCK = `/ID [(a) (a)] /Encrypt << /Filter /Standard /V 1 /R 2 /P -1
    /O (${'o'.repeat(32)}) /U (${'u'.repeat(32)}) >>`;

  it('gives its title, author and length', async () => {
    expect(
      await previewOf(file('application/pdf', pdf(TEN_WORDS, { title: 'Tide primer', pages: 60 }))),
    ).toMatchObject({
      sourceType: 'other',
      title: 'Tide primer',
      author: 'Ann Reed',
      words: 600,
    });
  });

  it('is titled by its largest text when its own title is a file name', async () => {
    const answer = file('application/octet-stream', pdf(TEN_WORDS, { title: 'draft3.docx' }));
    expect((await previewOf(answer)).title).toBe('How tides work');
  });

  it.each([
    ['only pictures', () => pdf('0 0 9 9 re f')],
    ['password', () => pdf(TEN_WORDS, { trailer: LOCK })],
    ['damaged', () => '%PDF-1.4 and no more'],
    ['over 20 MB', () => Buffer.alloc(21 * 1024 * 1024)],
  ])('is refused with "%s"', async (cause, body) => {
    await expect(previewOf(file('application/pdf', body()))).rejects.toThrow(cause);
  });

  it('is refused when it inflates to a gigabyte', async () => {
    const runsOfSpaces = Buffer.alloc(16 * 1024 * 1024, Buffer.from([129, 32]));
    const bomb = pdf(deflateSync(runsOfSpaces).toString('latin1'), {
      filter: '/FlateDecode /RunLengthDecode',
    });
    await expect(previewOf(file('application/pdf', bomb))).rejects.toThrow('too complex');
  });
});

describe('a picture', () => {
  const PNG = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1');

  it.each(['image/png', 'binary/octet-stream'])(
    'served as %s is handed over whole',
    async (type) => {
      expect(await read(serve(STORY, file(type, PNG)), { pictures: true })).toEqual({
        kind: 'picture',
        host: 'harbourpost.example',
        bytes: PNG,
      });
      await expect(read(STORY)).rejects.toMatchObject({ code: 'plus_required' });
    },
  );

  it('is refused without Plus before any of it arrives', async () => {
    serve(STORY, (_, response) =>
      response.writeHead(200, { 'content-type': 'image/jpeg' }).flushHeaders(),
    );
    await expect(read(STORY)).rejects.toMatchObject({ code: 'plus_required' });
  });

  it('is refused over 10 MB', async () => {
    serve(STORY, file('image/png', Buffer.alloc(11 * 1024 * 1024)));
    await expect(read(STORY, { pictures: true })).rejects.toThrow('over 10 MB');
  });
});

it.each([
  ['text/plain', '\ufeff\r\n====\r\nHow tides work\r\n\r\nThe moon pulls\r\nthe sea.'],
  ['text/markdown', '# How tides work\n\nThe moon pulls the sea.'],
  ['text/markdown', '---\ntitle: "How tides work"\n---\nThe moon pulls the sea.'],
])('reads a %s file', async (type, body) => {
  expect(await previewOf(file(type, body))).toMatchObject({
    sourceType: 'other',
    title: 'How tides work',
    text: expect.stringMatching(/^The moon pulls the sea\.$/m),
  });
});

it('reads a page that is served without a type', async () => {
  expect((await previewOf(reply(200, {}, page('How tides work', '', paragraphs(2))))).words).toBe(
    40,
  );
});

it.each([
  'application/zip',
  'video/mp4',
  'image/svg+xml',
  'application/json',
  'application/octet-stream',
])('refuses %s', async (type) => {
  await expect(previewOf(file(type, '{"title": "a"}'))).rejects.toMatchObject({
    code: 'unsupported_file',
  });
});
