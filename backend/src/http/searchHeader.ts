import { unescape } from 'node:querystring';
import { SEARCH_HEADER, searchTerms } from '@academy/contract/directory';
import type { FastifyRequest } from 'fastify';
import { parse } from './validate';

export function withSearchHeader<Query extends { search?: string }>(query: Query, request: FastifyRequest): Query {
  const search = request.headers[SEARCH_HEADER];
  return typeof search === 'string' ? { ...query, ...parse(searchTerms, { search: unescape(search) }) } : query;
}
