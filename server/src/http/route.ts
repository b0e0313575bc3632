import type { ProblemCode } from '@vanround/contract';
import type { Request, Response } from 'express';
import type { z } from 'zod';
import type { Context, DriverScope, FleetScope } from '../context';

export interface ScopesByAuthKind {
  none: Context;
  driver: DriverScope;
  /** Also admits a driver who must still replace a temporary password. */
  driverSession: DriverScope;
  dispatch: FleetScope;
  signedLink: FleetScope;
}
export type AuthKind = keyof ScopesByAuthKind;

interface RouteInput<Query, Body> {
  /** The `:id` path parameter, if the path has one. */
  id: string;
  query: Query;
  body: Body;
  request: Request;
  response: Response;
}

/** The single source of a route's authentication, validation and OpenAPI entry. */
export interface Route<
  Auth extends AuthKind = AuthKind,
  Query = unknown,
  Body = unknown,
  Result = unknown,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  summary: string;
  auth: Auth;
  query?: z.ZodObject & z.ZodType<Query>;
  body?: z.ZodType<Body>;
  /** Documents the fields of a multipart body, which the handler streams itself. */
  multipartFields?: z.ZodObject;
  /** 200 if omitted. */
  status?: 201 | 204;
  /** The JSON response. Fields that the schema does not name are stripped. */
  response?: z.ZodType<Result>;
  /** The media type of a response that the handler writes itself. */
  rawResponse?: { contentType: string; schema?: z.ZodType };
  /** The problems besides those that `auth` and the schemas imply. */
  problems?: readonly ProblemCode[];
  /** The `record` of a 409 or 422, if it differs from `response`. */
  refusalRecord?: z.ZodType;
  handle(
    scope: ScopesByAuthKind[Auth],
    input: RouteInput<Query, Body>,
  ): Promise<NoInfer<Result>>;
}

/** Infers the handler's types from the route's `auth` and schemas. */
export function defineRoute<Auth extends AuthKind, Query, Body, Result>(
  route: Route<Auth, Query, Body, Result>,
): Route {
  return route;
}
