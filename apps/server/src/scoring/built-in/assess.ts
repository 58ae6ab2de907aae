import type { Preview } from '../../preview/preview';
import type { Assessment } from '../scorer';
import { judgePreview } from './judge';
import { baitPhrasesOf, baitReason } from './reasons/bait';
import { costReason } from './reasons/cost';
import { valueReason } from './reasons/value';

export function assessPreview(preview: Preview): Assessment {
  const judgement = judgePreview(preview);
  const { value, bait, cost } = judgement;
  return {
    value,
    bait,
    cost,
    reasons: {
      value: valueReason(preview, judgement),
      bait: baitReason(judgement),
      cost: costReason(preview, judgement),
    },
    baitPhrases: baitPhrasesOf(judgement),
    scorer: 'built_in',
  };
}
