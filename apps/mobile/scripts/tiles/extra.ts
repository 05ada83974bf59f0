import type { Feature, Geometry } from 'geojson';
import { z } from 'zod';

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)], z.number());
const line = z.array(position);
const shape = (type: Geometry['type'], coordinates: z.ZodType): z.ZodObject =>
  z.object({ type: z.literal(type), coordinates });

const geometry = z.discriminatedUnion('type', [
  shape('Point', position),
  shape('MultiPoint', line),
  shape('LineString', line),
  shape('MultiLineString', z.array(line)),
  shape('Polygon', z.array(line)),
  shape('MultiPolygon', z.array(z.array(line))),
]);

/** The map reads these properties; all others are dropped, to keep the packs small. */
const properties = z.object({ name: z.coerce.string().nullish(), kind: z.string().nullish() }).nullish();

const extraFile = z.object({
  type: z.literal('FeatureCollection'),
  attribution: z.string().max(200).default(''),
  features: z.array(z.object({ type: z.literal('Feature'), geometry, properties })),
});

export interface Extra {
  attribution: string;
  features: Feature[];
}

/** Reads an operator's GeoJSON, or says where it is wrong. */
export function parseExtra(text: string): Extra {
  const result = extraFile.safeParse(JSON.parse(text));
  if (result.success) return result.data as unknown as Extra;
  const problems = z.prettifyError({ issues: result.error.issues.slice(0, 5) });
  throw new Error(`MAP_EXTRA_GEOJSON must be a FeatureCollection in longitude and latitude.\n${problems}`);
}
