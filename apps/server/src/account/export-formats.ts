import type { Check, ExportFormat, Profile } from '@forelook/contract';
import { stringify, type Options } from 'csv-stringify/sync';

export interface Holdings {
  exportedAt: Date;
  profile: Profile;
  lists: Record<string, object[]>;
  /** Read in batches as they are written, since a year of checks is tens of megabytes. */
  checks: AsyncIterable<Check[]>;
}

const JSON_VERSION = 1;

async function* writeJson({ exportedAt, profile, lists, checks }: Holdings) {
  const head = JSON.stringify({ version: JSON_VERSION, exportedAt, profile, ...lists });
  yield `${head.slice(0, -1)},"checks":[`;
  let separator = '';
  for await (const batch of checks) {
    yield separator + batch.map((check) => `\n${JSON.stringify(check)}`).join(',');
    separator = ',';
  }
  yield '\n]}\n';
}

/** One sheet. `record` says what a row is, and a row fills only the columns that apply to it. */
const CSV: Options = {
  columns: [
    ...['record', 'id', 'createdAt', 'title', 'url', 'host', 'sourceType', 'author'],
    ...['score', 'verdict', 'value', 'bait', 'cost', 'valueReason', 'baitReason', 'costReason'],
    ...['decision', 'decidedAt', 'openedAt', 'feeling', 'rating', 'note', 'reflectedAt'],
    ...['minutes', 'basis', 'paywalled', 'baitPhrases', 'gist', 'scorer', 'inputKind'],
    ...['status', 'errorCode', 'errorMessage'],
    ...['email', 'tier', 'plusExpiresAt', 'timezone', 'nextTimezone'],
    ...['type', 'target', 'active', 'localDate', 'count'],
    ...['provider', 'subject', 'store', 'renews', 'expiresAt', 'deletedAt'],
  ],
  // Quotes also keep a spreadsheet that splits at semicolons from starting a cell inside a text.
  quoted_string: true,
  escape_formulas: true,
  record_delimiter: 'windows',
  cast: { boolean: String, date: (date) => date.toISOString() },
};

/** A spreadsheet would turn "1/2" into a date, "007" into 7, and may trim its way to a formula. */
const asText = (text: string | null | undefined) =>
  text && (/^\s+[=+\-@]|^[\d\s.,:/%$()Ee+-]*\d[\s%)]*$/.test(text) ? `'${text}` : text);

function checkRecord({ reasons, reflection, ...check }: Check) {
  return {
    ...reflection,
    ...check,
    record: 'checks',
    title: asText(check.title),
    author: asText(check.author),
    note: asText(reflection?.note),
    valueReason: reasons?.value,
    baitReason: reasons?.bait,
    costReason: reasons?.cost,
    baitPhrases: check.baitPhrases.join(' | '),
  };
}

async function* writeCsv({ profile, lists, checks }: Holdings) {
  // Without the byte-order mark, Excel reads UTF-8 as the system's own encoding.
  yield stringify([], { ...CSV, header: true, bom: true });
  for await (const batch of checks) yield stringify(batch.map(checkRecord), CSV);
  for (const [record, rows] of Object.entries({ profile: [profile], ...lists })) {
    const records = rows.map((row) => ({ ...row, record }));
    yield stringify(records, CSV);
  }
}

interface Format {
  type: string;
  write(holdings: Holdings): AsyncIterable<string>;
}

export const EXPORT_FORMATS: Record<ExportFormat, Format> = {
  json: { type: 'application/json; charset=utf-8', write: writeJson },
  csv: { type: 'text/csv; charset=utf-8', write: writeCsv },
};
