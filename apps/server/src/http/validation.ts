import { idSchema } from '@forelook/contract';
import { Param, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from './api-error';

interface Issue {
  message: string;
  path?: readonly unknown[];
}

/** The contract words each field's rule for users. A body of the wrong kind has no such words. */
export function refusalOf([issue]: readonly Issue[]): ApiError {
  const message = issue?.path?.length ? issue.message : 'Send a JSON object, as application/json.';
  return new ApiError('invalid_request', { message });
}

export const validationPipe = new StandardSchemaValidationPipe({ exceptionFactory: refusalOf });

export const Id = () => Param('id', { schema: idSchema });
