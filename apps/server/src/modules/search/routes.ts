import { optional, pageOf, type Page } from '@community/domain/core';
import {
  SEARCH_TYPES,
  sharedFilters,
  strayFilters,
  typesWith,
  withWholePoint,
} from '@community/domain/search';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { found, requireNoProblems } from '#platform/errors';
import type { SearchSource } from '#platform/feature';
import type { Api } from '#platform/http/api';
import { spend } from '#platform/limits';
import { readPage } from '#platform/paging';
import { findMixed, mixedKeyOf } from './mixed';

/** Fastify sends text as it is, so these items are neither parsed nor checked again. */
function pageAsJson({ items, ...rest }: Page<string>): string {
  return `{"items":[${items.join()}],${JSON.stringify(rest).slice(1)}`;
}

export function routes(api: Api, ctx: Context): void {
  const sources: SearchSource[] = ctx.features.flatMap((feature) => feature.search ?? []);
  const inAll = sources.filter(({ type }) => type !== 'seekers');
  const mixedKey = mixedKeyOf(inAll);
  const everyFilter: typeof sharedFilters.shape = Object.assign(
    {},
    ...sources.map(({ filters }) => filters.shape),
  );
  const querystring = withWholePoint(z.object({ ...everyFilter, type: optional(z.enum(SEARCH_TYPES)) }));
  const item = z.discriminatedUnion('type', sources.map((source) => source.item) as [z.ZodObject]);

  api.get(
    '/search',
    {
      schema: {
        summary: 'Search one type of result, or all',
        querystring,
        response: { 200: pageOf(item as z.ZodType) },
      },
    },
    async (request, reply) => {
      const { viewer, query } = request;
      const type = query.type ?? 'all';
      if (type === 'all') {
        const asked = typesWith(query).flatMap((covered) => inAll.filter((one) => one.type === covered));
        for (const { limit } of asked) if (limit) await spend(ctx, limit, request);
        return readPage(query, mixedKey, (window) => findMixed(ctx, viewer, asked, query, window));
      }
      const source = found(sources.find((one) => one.type === type));
      if (inAll.includes(source))
        requireNoProblems(
          Object.fromEntries(strayFilters(query, type).map((name) => [name, 'search.strayFilter'] as const)),
        );
      if (source.limit) await spend(ctx, source.limit, request);
      const { key, find, findJson } = source;
      if (!findJson) return readPage(query, key, (window) => find(ctx, viewer, query, window));
      const page = await readPage(query, key, (window) => findJson(ctx, viewer, query, window));
      return reply.type('application/json; charset=utf-8').send(pageAsJson(page) as never);
    },
  );
}
