import type { Content } from './preview';

/**
 * Two accounts of one item, the first one winning wherever it says anything. An account without a
 * title is left out whole, since the rest of it is a platform's stock text.
 */
export function mergeContent(
  first: Partial<Content> | undefined,
  second: Content | undefined,
): Content | undefined {
  const base = second?.title ? second : undefined;
  if (!first?.title) return base;
  const stated = Object.entries(first).filter(([, value]) => value);
  return { ...base, ...Object.fromEntries(stated), title: first.title };
}
