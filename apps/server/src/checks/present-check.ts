import type { Check, Reflection } from '@forelook/contract';
import type { CheckRow } from '../database/schema/checks';
import type { ReflectionRow } from '../database/schema/reflections';

export interface StoredCheck extends Omit<CheckRow, 'linkKey' | 'searchTitle' | 'localDate'> {
  reflection: Omit<ReflectionRow, 'checkId' | 'userId'> | null;
}

function presentReflection({ id: checkId, reflection }: StoredCheck): Reflection | null {
  if (!reflection) return null;
  return {
    id: reflection.id,
    checkId,
    feeling: reflection.feeling,
    rating: reflection.rating,
    note: reflection.note,
    createdAt: reflection.createdAt.toISOString(),
    reflectedAt: reflection.reflectedAt.toISOString(),
  };
}

export function presentCheck(row: StoredCheck): Check {
  const { valueReason: value, baitReason: bait, costReason: cost } = row;
  return {
    id: row.id,
    userId: row.userId,
    inputKind: row.inputKind,
    url: row.url,
    host: row.host,
    sourceType: row.sourceType,
    title: row.title,
    author: row.author,
    thumbnailUrl: row.hasThumbnail ? `/checks/${row.id}/thumbnail` : null,
    status: row.status,
    stage: row.stage,
    value: row.value,
    bait: row.bait,
    cost: row.cost,
    score: row.score,
    verdict: row.verdict,
    reasons: value === null || bait === null || cost === null ? null : { value, bait, cost },
    scorer: row.scorer,
    minutes: row.minutes,
    basis: row.basis,
    paywalled: row.paywalled,
    baitPhrases: row.baitPhrases,
    gist: row.gist,
    decision: row.decision,
    decidedAt: row.decidedAt?.toISOString() ?? null,
    openedAt: row.openedAt?.toISOString() ?? null,
    reflection: presentReflection(row),
    errorCode: row.errorCode,
    errorMessage: row.errorMessage,
    createdAt: row.createdAt.toISOString(),
  };
}
