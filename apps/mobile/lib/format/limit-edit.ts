/**
 * Applies an edit to a field that holds `max` code points. What does not fit is cut from the new
 * text, so that typing in the middle of a full note cannot push out its end.
 */
export function limitEdit(before: string, after: string, max: number): string {
  const next = Array.from(after);
  if (next.length <= max) return after;

  const previous = Array.from(before);
  let head = 0;
  while (head < previous.length && previous[head] === next[head]) head += 1;
  let tail = 0;
  while (head + tail < previous.length && previous.at(-1 - tail) === next.at(-1 - tail)) tail += 1;
  return [...next.slice(0, max - tail), ...next.slice(next.length - tail)].join('');
}
