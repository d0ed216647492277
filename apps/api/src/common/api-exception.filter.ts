import {
  ERROR_STATUS_BY_CODE,
  type ErrorCode,
  type ErrorResponse,
  MAX_JSON_BYTES,
  MAX_PHOTO_BYTES,
} from '@casita/contracts';
import { type ArgumentsHost, Catch, type ExceptionFilter, Inject } from '@nestjs/common';
import type { Request, Response } from 'express';
import type { Logger } from 'pino';
import { z } from 'zod';
import { ApiError } from './api-error';
import { LOGGER } from './logging';

// The shape that Nest's HttpException and the errors of Express middleware have in common.
const clientErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  response: z
    .object({ message: z.array(z.string()) })
    .optional()
    .catch(undefined),
});

const ERROR_CODE_BY_STATUS: Record<number, ErrorCode> = { 404: 'not_found', 429: 'rate_limited' };

function toApiError(exception: unknown, request: Request): ApiError {
  if (exception instanceof ApiError) return exception;

  const clientError = clientErrorSchema.safeParse(exception).data;
  if (!clientError) return new ApiError('internal_error', 'Internal server error');
  if (clientError.status === 413) {
    return request.is('multipart')
      ? new ApiError('photo_too_large', `photo: must be at most ${MAX_PHOTO_BYTES} bytes`)
      : new ApiError('payload_too_large', `body: must be at most ${MAX_JSON_BYTES} bytes`);
  }
  return new ApiError(
    ERROR_CODE_BY_STATUS[clientError.status] ?? 'validation_failed',
    clientError.response?.message.join('; ') ?? clientError.message,
  );
}

@Catch()
export class ApiExceptionFilter implements ExceptionFilter {
  constructor(@Inject(LOGGER) private readonly logger: Logger) {}

  catch(exception: unknown, host: ArgumentsHost): void {
    const request = host.switchToHttp().getRequest<Request>();
    const response = host.switchToHttp().getResponse<Response>();
    const { code, message, propertyContact } = toApiError(exception, request);
    const requestId = String(request.id);
    if (code === 'internal_error')
      this.logger.error({ err: exception, requestId }, 'Request failed');

    const statusCode = ERROR_STATUS_BY_CODE[code];
    const body: ErrorResponse = { statusCode, code, message, requestId, propertyContact };
    response.status(statusCode).json(body);
  }
}
