// An archive is a tar file of manifest.json, tables/<name>.jsonl.gz and media/. Each line of a table is a
// JSON array of one row's values in PostgreSQL's text form, which every version of both engines reads.
import { join } from 'node:path';
import { z } from 'zod';

export const manifestSchema = z.object({
  format: z.literal(1),
  createdAt: z.iso.datetime(),
  /** The tables have the shape that these migrations give them. */
  migrations: z.array(z.string()),
  tables: z.array(
    z.object({ name: z.string().regex(/^\w+$/), columns: z.array(z.string()), rows: z.number() }),
  ),
  sequences: z.array(z.object({ name: z.string(), value: z.number() })),
  photos: z.number(),
});
export type Manifest = z.output<typeof manifestSchema>;
export type Contents = Pick<Manifest, 'migrations' | 'tables' | 'sequences'>;

export const MANIFEST = 'manifest.json';
export const TABLES = 'tables';
export const MEDIA = 'media';

export const tableFile = (folder: string, table: string): string => join(folder, TABLES, `${table}.jsonl.gz`);

export type Progress = (text: string) => void;

export function describeContents({ tables, photos }: Manifest): string {
  const rows = tables.reduce((sum, table) => sum + table.rows, 0);
  return `${rows.toLocaleString('en')} rows and ${photos.toLocaleString('en')} photos`;
}
