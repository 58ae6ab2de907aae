import { type ScoredCheck, scoredCheckSchema } from '@forelook/contract';
import { z } from 'zod';
import { shallow } from 'zustand/shallow';
import type { Shelf } from '@/lib/storage/shelf';
import { onceEach } from '@/lib/stores/once-each';

export const CACHE_FOLDER = 'history/';
const INDEX = `${CACHE_FOLDER}index`;

/** A tap rewrites one piece, and no piece comes near the 2 MB that Android can read at once. */
const PIECES = 64;
const FIELDS = scoredCheckSchema.keyof().options;

/** Field names are two fifths of a check, so a piece names them once. */
const pieceSchema = z.object({
  revision: z.int(),
  fields: z.array(z.string()),
  rows: z.array(z.array(z.unknown())),
});

/** The cursor holds only while every piece is at the revision that is listed here. */
const indexSchema = z.object({
  cursor: z.string().nullable(),
  revisions: z.array(z.int()),
});

interface StoredCache {
  checks: ScoredCheck[];
  cursor: string | null;
}

const placeOf = onceEach(({ id }: ScoredCheck) => {
  let hash = 0;
  for (let at = 0; at < id.length; at++) hash = (hash * 31 + id.charCodeAt(at)) % 65_521;
  return hash % PIECES;
});

function readPiece(shelf: Shelf, place: number) {
  const {
    revision = 0,
    fields = [],
    rows = [],
  } = shelf.read(CACHE_FOLDER + place, pieceSchema) ?? {};
  const checks = rows.flatMap((row) => {
    const named = Object.fromEntries(fields.map((field, at) => [field, row[at]]));
    return scoredCheckSchema.safeParse(named).data ?? [];
  });
  return { revision, checks, whole: checks.length === rows.length };
}

/** The cached checks on the disk. Damage or an interrupted save costs only the cursor. */
export function openPieces(shelf: Shelf) {
  const pieces = Array.from({ length: PIECES }, (_, place) => readPiece(shelf, place));
  const index = shelf.read(INDEX, indexSchema);
  const intact = pieces.every(
    ({ revision, whole }, place) => whole && revision === index?.revisions[place],
  );

  const stored: StoredCache = {
    checks: pieces.flatMap((piece) => piece.checks),
    cursor: index && intact ? index.cursor : null,
  };

  function save({ checks, cursor }: StoredCache) {
    const sorted = pieces.map((): ScoredCheck[] => []);
    for (const check of checks) sorted[placeOf(check)]?.push(check);

    sorted.forEach((next, place) => {
      const piece = pieces[place];
      if (!piece || (piece.whole && shallow(piece.checks, next))) return;
      const revision = Math.max(piece.revision, index?.revisions[place] ?? 0) + 1;
      pieces[place] = { revision, checks: next, whole: true };
      const rows = next.map((check) => FIELDS.map((field) => check[field]));
      shelf.write(CACHE_FOLDER + place, { revision, fields: FIELDS, rows });
    });
    shelf.write(INDEX, { cursor, revisions: pieces.map((piece) => piece.revision) });
  }

  return { stored, save };
}
