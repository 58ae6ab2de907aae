/** JSON as sites write it, raw line breaks in strings included. Undefined if it is broken. */
export function parseJson(source: string): unknown {
  try {
    return JSON.parse(source.replace(/[\t\n\r]/g, ' '));
  } catch {
    return undefined;
  }
}
