import {
  Catch,
  HttpException,
  Logger,
  PayloadTooLargeException,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { isOutage } from '../database/outage';
import { describeError } from '../logging/describe-error';
import { ApiError } from './api-error';

const WRONG_MEDIA = 'Send JSON as application/json, and an image as multipart/form-data.';

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isOutage(error)) return new ApiError('unavailable');
  // Only the upload interceptor throws this class. Fastify's own limit arrives as a plain 413.
  if (error instanceof PayloadTooLargeException) return new ApiError('image_too_large');
  const status = error instanceof HttpException ? error.getStatus() : 500;
  if (status === 404) return new ApiError('not_found');
  if (status === 413) return new ApiError('body_too_large');
  if (status === 415) return new ApiError('invalid_request', { message: WRONG_MEDIA });
  return new ApiError(status < 500 ? 'invalid_request' : 'internal');
}

export function sendError(reply: FastifyReply, { httpStatus, body }: ApiError): void {
  if (body.retryAfterSeconds) reply.header('retry-after', body.retryAfterSeconds);
  if (body.code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply.status(httpStatus).header('cache-control', 'no-store').type('application/json').send(body);
}

/** Gives every failure the API's one shape, and shows nothing of an unexpected one. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger('Http');

  catch(error: unknown, host: ArgumentsHost): void {
    const refusal = toApiError(error);
    if (refusal !== error && refusal.httpStatus >= 500) {
      this.logger.error({ msg: 'request failed', error: describeError(error) });
    }
    sendError(host.switchToHttp().getResponse<FastifyReply>(), refusal);
  }
}
