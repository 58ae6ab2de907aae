import type { Hook } from '../causes';
import type { HookMatch } from '../text/hooks';
import { dot, hookFeatures, joinFeatures, type Features } from './features';

export const HOOKS: Hook[] = [
  'withholds',
  'oversells',
  'provokes',
  'urges',
  'flatters',
  'list',
  'question',
  'shouts',
  'punctuation',
  'emoji',
];

export interface Pull {
  kind: Hook;
  /** From 0 to 1. */
  share: number;
  /** Strongest first. */
  hooks: HookMatch[];
}

const LEAST_STRENGTH = { mild: 0.02, strong: 0.08 };
const GAIN = 1.2;

function byKind(hooks: HookMatch[]): HookMatch[][] {
  const groups = HOOKS.map((kind) => hooks.filter((hook) => hook.kind === kind));
  return groups.filter((group) => group.length > 0);
}

export function allHookFeatures(hooks: HookMatch[]): Features {
  return joinFeatures(
    byKind(hooks).flatMap((group) =>
      group.map((hook): [Features, number] => [hookFeatures(hook), 1 / Math.sqrt(group.length)]),
    ),
  );
}

/** Every hook has a positive strength, so one more can only raise its kind's share. */
export function pullsOf(hooks: HookMatch[], baitWeights: Float32Array): Pull[] {
  const strengthOf = (hook: HookMatch) =>
    Math.max(LEAST_STRENGTH[hook.strong ? 'strong' : 'mild'], dot(hookFeatures(hook), baitWeights));
  return byKind(hooks).map((group) => {
    const ranked = group
      .map((hook) => ({ hook, strength: strengthOf(hook) }))
      .sort((a, b) => b.strength - a.strength);
    return {
      kind: group[0]!.kind,
      share: 1 - Math.exp(-GAIN * Math.hypot(...ranked.map(({ strength }) => strength))),
      hooks: ranked.map(({ hook }) => hook),
    };
  });
}
