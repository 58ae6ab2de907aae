interface ErrorDescription {
  type: string;
  code?: string;
  frames?: string[];
  cause?: ErrorDescription;
}

const MAX_FRAMES = 8;
const MAX_CAUSES = 3;

/**
 * What may be logged of an error: its class, code and place. Never its message, where libraries
 * quote query parameters, addresses and links.
 */
export function describeError(error: unknown, causesLeft = MAX_CAUSES): ErrorDescription {
  if (!(error instanceof Error)) return { type: typeof error };
  const code = 'code' in error ? String(error.code) : '';
  return {
    type: error.constructor.name,
    code: /^\w{1,64}$/.test(code) ? code : undefined,
    frames: error.stack
      ?.replace(error.message, '')
      .match(/(?<=^ {4}at ).*:\d+:\d+\)?$/gm)
      ?.slice(0, MAX_FRAMES),
    cause: error.cause && causesLeft > 0 ? describeError(error.cause, causesLeft - 1) : undefined,
  };
}
