import { applyDecorators, HttpCode } from '@nestjs/common';
import { ApiResponse } from '@nestjs/swagger';
import type { ZodType } from 'zod';

/** Sets a route's status, and describes its body in the OpenAPI document. */
export const Answers = (standardSchema: ZodType, status = 200) =>
  applyDecorators(HttpCode(status), ApiResponse({ status, standardSchema }));
