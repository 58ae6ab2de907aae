import {
  basisSchema,
  decisionSchema,
  inputKindSchema,
  scorerNameSchema,
  sourceTypeSchema,
  stageSchema,
  statusSchema,
  verdictSchema,
} from '@forelook/contract';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { instant } from './columns';
import { owner } from './profiles';

export const inputKind = pgEnum('input_kind', inputKindSchema.enum);
export const sourceType = pgEnum('source_type', sourceTypeSchema.enum);
export const checkStatus = pgEnum('check_status', statusSchema.enum);
export const checkStage = pgEnum('check_stage', stageSchema.enum);
export const verdict = pgEnum('verdict', verdictSchema.enum);
export const scorerName = pgEnum('scorer_name', scorerNameSchema.enum);
export const decision = pgEnum('decision', decisionSchema.enum);
export const basis = pgEnum('basis', basisSchema.enum);

export const checks = pgTable(
  'checks',
  {
    /** Made by the app, and so unique for one user only. */
    id: text('id').notNull(),
    userId: owner(),
    inputKind: inputKind('input_kind').notNull(),
    url: text('url'),
    /** The same for all addresses of one item, so that repeats can be found. */
    linkKey: text('link_key'),
    host: text('host'),
    sourceType: sourceType('source_type').notNull(),
    title: text('title'),
    searchTitle: text('search_title').notNull().default(''),
    author: text('author'),
    /** The page named a picture. Its copy in `thumbnails` follows the verdict. */
    hasThumbnail: boolean('has_thumbnail').notNull().default(false),
    status: checkStatus('status').notNull(),
    stage: checkStage('stage'),
    /** The day whose quota the check holds while pending, and is charged to once scored. */
    localDate: date('local_date'),
    value: smallint('value'),
    bait: smallint('bait'),
    cost: smallint('cost'),
    score: smallint('score'),
    verdict: verdict('verdict'),
    valueReason: text('value_reason'),
    baitReason: text('bait_reason'),
    costReason: text('cost_reason'),
    scorer: scorerName('scorer'),
    minutes: integer('minutes'),
    basis: basis('basis'),
    paywalled: boolean('paywalled').notNull().default(false),
    baitPhrases: text('bait_phrases').array().notNull().default([]),
    gist: text('gist'),
    decision: decision('decision').notNull().default('none'),
    decidedAt: instant('decided_at'),
    openedAt: instant('opened_at'),
    errorCode: text('error_code'),
    errorMessage: text('error_message'),
    /** The owner's `syncVersion` at the last change to this check or its reflection. */
    version: integer('version').notNull().default(0),
    createdAt: instant('created_at').notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.userId] }),
    // The last two columns let a filter or a search run without reading the table.
    index('checks_history').on(
      table.userId,
      table.status,
      table.createdAt,
      table.id,
      table.decision,
      table.searchTitle,
    ),
    // Partial, so that the planner cannot prefer it for History and then have to sort.
    index('checks_changes')
      .on(table.userId, table.version)
      .where(sql`${table.version} > 0`),
    index('checks_age').on(table.status, table.createdAt),
    check(
      'checks_levels',
      sql`least(value, bait, cost, score) >= 0 and greatest(value, bait, cost, score) <= 100`,
    ),
    check(
      'checks_scored_is_whole',
      sql`status <> 'scored' or num_nulls(title, value, bait, cost, score, verdict, value_reason, bait_reason, cost_reason) = 0`,
    ),
  ],
);
export type CheckRow = typeof checks.$inferSelect;

/** The keys of a table that has at most one row for a check, and loses it with the check. */
export function onePerCheck(name: string, table: { checkId: AnyPgColumn; userId: AnyPgColumn }) {
  return [
    primaryKey({ columns: [table.checkId, table.userId] }),
    foreignKey({
      name: `${name}_check`,
      columns: [table.checkId, table.userId],
      foreignColumns: [checks.id, checks.userId],
    }).onDelete('cascade'),
  ];
}
