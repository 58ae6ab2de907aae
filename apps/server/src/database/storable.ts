/** PostgreSQL's text holds no NUL, and UTF-8 has no form for half of a surrogate pair. */
export function storable(text: string): string {
  return text.replace(/[\0\p{Cs}]/gu, '');
}
