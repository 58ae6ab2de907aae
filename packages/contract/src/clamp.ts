export function clamp(amount: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, amount));
}
