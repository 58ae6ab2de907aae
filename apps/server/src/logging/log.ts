import type { LoggerService } from '@nestjs/common';
import { pino, stdTimeFunctions, type DestinationStream, type Level, type Logger } from 'pino';
import { describeError } from './describe-error';

/** One JSON object a line, on standard output unless a destination is given. */
export function createLog(level: string, destination?: DestinationStream): Logger {
  return pino(
    { level, timestamp: stdTimeFunctions.isoTime, serializers: { err: describeError } },
    destination,
  );
}

/** Sends what is written through Nest's `Logger` to the log. Nest passes the context last. */
export function forNest(log: Logger): LoggerService {
  const at =
    (level: Level) =>
    (entry: unknown, ...rest: unknown[]) => {
      const context = rest.pop();
      const details = [entry, ...rest].map((part) => {
        if (part instanceof Error) return { error: describeError(part) };
        return typeof part === 'object' ? part : undefined;
      });
      const msg = typeof entry === 'string' ? entry : undefined;
      log[level](Object.assign({ context, msg }, ...details));
    };
  // At `log`, Nest lists every module and route.
  return { log: at('debug'), warn: at('warn'), error: at('error'), fatal: at('fatal') };
}
