import { donorFilters, type DonorFilters } from '@community/domain/finder';

type Params = Partial<Record<string, string | string[]>>;

/** Reads filters from a link one by one, so that a mangled value costs only itself. */
export function readFilters(params: Params): DonorFilters {
  const { page, cursor, ...fields } = donorFilters.shape;
  const read = Object.entries(fields).map(([name, field]) => [name, field.safeParse(params[name]).data]);
  return Object.fromEntries(read.filter(([, value]) => value != null && value !== false));
}

/** Changes to filters as route params, where undefined removes one. */
export function toParams(changes: DonorFilters): Record<string, string | undefined> {
  return Object.fromEntries(
    Object.entries(changes).map(([name, value]) => [
      name,
      value == null || value === false ? undefined : String(value),
    ]),
  );
}
