/** Apple or Google turned a request down. `code` is their status or error name, safe to log. */
export class RefusedError extends Error {
  constructor(readonly code: number | string) {
    super(`The request was refused with ${code}.`);
  }
}
