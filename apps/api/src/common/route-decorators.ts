import {
  applyDecorators,
  createParamDecorator,
  type ExecutionContext,
  HttpCode,
} from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import type { Request } from 'express';
import type { ZodType } from 'zod';

export interface ResidentScope {
  residentId: string;
  unitId: string;
}

export interface ActiveSession extends ResidentScope {
  sessionId: string;
  moveInAt: number;
}

export interface SessionRequest extends Request {
  activeSession?: ActiveSession;
}

type RouteAccess = 'public' | 'platform' | 'resident';

/** Sets the credential that a route requires. The default is `resident`: a session token. */
export const Access = Reflector.createDecorator<RouteAccess>();

export const ResponseSchema = Reflector.createDecorator<{ status: number; schema?: ZodType }>();

const reflector = new Reflector();

export function getRouteAccess(
  route: Pick<ExecutionContext, 'getHandler' | 'getClass'>,
): RouteAccess {
  return reflector.getAllAndOverride(Access, [route.getHandler(), route.getClass()]) ?? 'resident';
}

/** Sets the success status, and records the response schema for the OpenAPI document. */
export function SuccessResponse(status: number, schema?: ZodType): MethodDecorator {
  return applyDecorators(HttpCode(status), ResponseSchema({ status, schema }));
}

/** Defined on a `resident` route once `AccessGuard` has run. */
export function getActiveSession(context: ExecutionContext): ActiveSession | undefined {
  return context.switchToHttp().getRequest<SessionRequest>().activeSession;
}

export const CurrentSession = createParamDecorator((_data: unknown, context: ExecutionContext) =>
  getActiveSession(context),
);
