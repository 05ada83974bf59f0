import { z } from 'zod';
import { optional, wholeNumber } from './fields';

export const PAGE_SIZE = 20;
/** A numbered page costs as much as all before it. Cursors have no such limit. */
const MAX_PAGE_NUMBER = 100;

export const pageQuery = z.object({
  page: optional(wholeNumber(1, MAX_PAGE_NUMBER)),
  cursor: optional(z.string().max(2000)),
});
export type PageQuery = z.output<typeof pageQuery>;

export interface Page<T> {
  items: T[];
  page: number;
  pageSize: number;
  nextCursor: string | null;
}

const pageShape = { page: z.number(), pageSize: z.number(), nextCursor: z.string().nullable() };

export function pageOf<S extends z.ZodType>(
  item: S,
): z.ZodObject<{ items: z.ZodArray<S> } & typeof pageShape> {
  return z.object({ items: z.array(item), ...pageShape });
}

export const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});
export type ErrorReply = z.output<typeof errorReply>;
