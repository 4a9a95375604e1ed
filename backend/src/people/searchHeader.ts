import { unescape } from 'node:querystring';
import { SEARCH_HEADER } from '@academy/contract/directory';
import type { FastifyRequest } from 'fastify';

export function withSearchHeader<Query extends { search?: string }>(query: Query, request: FastifyRequest): Query {
  const search = request.headers[SEARCH_HEADER];
  return typeof search === 'string' ? { ...query, search: unescape(search) } : query;
}
