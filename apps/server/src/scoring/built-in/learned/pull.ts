import type { Hook } from '../causes';
import type { HookMatch } from '../text/hooks';
import { dot, hookFeatures, joined, scaled, type Features } from './features';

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

interface Pull {
  kind: Hook;
  /** From 0 to 1. */
  share: number;
  /** Strongest first. */
  hooks: HookMatch[];
}

const LEAST_STRENGTH = { mild: 0.025, strong: 0.14 };
const GAIN = 1.35;

function byKind(hooks: HookMatch[]): HookMatch[][] {
  const groups = HOOKS.map((kind) => hooks.filter((hook) => hook.kind === kind));
  return groups.filter((group) => group.length > 0);
}

export function allHookFeatures(hooks: HookMatch[]): Features {
  return joined(
    byKind(hooks).map((group) => scaled(joined(group.map(hookFeatures)), group.length ** -0.5)),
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
