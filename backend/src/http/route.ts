import type { FastifyReply, FastifyRequest } from 'fastify';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Admits } from '../access/standing';
import type { Viewer } from '../access/viewer';
import type { Context } from '../platform/context';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Parsed<Schema> = Schema extends AnyObjectSchema ? InferType<Schema> : undefined;

interface RouteOptions<Who = Admits | 'anyone', Body = AnyObjectSchema, Query = AnyObjectSchema> {
  summary: string;
  admits: Who;
  body?: Body;
  query?: Query;
  /** 200 by default, and 204 when the handler returns nothing. */
  status?: number;
  /**
   * A write normally runs in one transaction and takes effect once per retry key. Set this for one that does slow
   * work first or must record a failure: it then calls `write` itself.
   */
  ownTransaction?: boolean;
  /** It accepts a posted HTML form and reads nothing from it. Every other route refuses one. */
  ignoresForm?: boolean;
}

export interface Call<Name = string, Who = unknown, Body = unknown, Query = unknown> {
  ctx: Context;
  viewer: Who;
  params: Record<ParamNames<Name>, string>;
  body: Body;
  query: Query;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Route extends RouteOptions {
  method: Method;
  path: string;
  handle(call: Call): Promise<unknown>;
}

/** Declares a route under `/api`, such as `route('GET /posts/:id', { … }, handler)`. */
export function route<
  Name extends `${Method} /${string}`,
  Who extends Admits | 'anyone',
  Body extends AnyObjectSchema | undefined = undefined,
  Query extends AnyObjectSchema | undefined = undefined,
>(
  name: Name,
  options: RouteOptions<Who, Body, Query>,
  handle: (call: Call<Name, Who extends 'anyone' ? null : Viewer, Parsed<Body>, Parsed<Query>>) => Promise<unknown>,
): Route {
  const [method, path] = name.split(' ') as [Method, string];
  return { ...options, method, path, handle } as Route;
}
