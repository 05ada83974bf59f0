// No schema here has a default: zod keeps defaults in `.partial()`, where they would overwrite saved values.
import { z } from 'zod';
import { rule } from '../messages';
import { isTimeZone } from './calendar';
import { COUNTRY_CODES } from './countries';
import { snapToGrid, type GeoPoint } from './geo';
import { cleanFigures, cleanLine, cleanParagraphs } from './text';

/** A required line of text. */
export function text(max: number, min = 1): z.ZodString {
  return z.string().overwrite(cleanLine).min(min).max(max);
}

/** Required text that keeps its line breaks. */
export function paragraphs(max: number): z.ZodString {
  return z.string().overwrite(cleanParagraphs).min(1).max(max);
}

type Blankable<S extends z.ZodType> = z.ZodType<z.output<S> | null, z.input<S> | '' | null>;

/** A field that may be empty. Blank text or null clears it (null); leaving it out keeps it (undefined). */
export function optional<S extends z.ZodType>(schema: S): z.ZodOptional<Blankable<S>> {
  const blankToNull = (value: unknown): unknown =>
    typeof value === 'string' && !cleanLine(value) ? null : value;
  return (z.preprocess(blankToNull, schema.nullable()) as unknown as Blankable<S>).optional();
}

export function optionalText(max: number): z.ZodOptional<Blankable<z.ZodString>> {
  return optional(text(max));
}

function readNumber(value: number | string): unknown {
  if (typeof value !== 'string') return value;
  const figures = cleanFigures(value).replace(/ /g, '');
  return /^[-+]?\d+(\.\d+)?(e-\d+)?$/.test(figures) ? Number(figures) : figures || undefined;
}

/** A number, or text that holds one in any script's digits. */
export function decimalNumber(min: number, max: number): z.ZodType<number, number | string> {
  return z.preprocess(readNumber, z.number().min(min).max(max));
}

export function wholeNumber(min: number, max: number): z.ZodType<number, number | string> {
  return z.preprocess(readNumber, z.number().int().min(min).max(max));
}

/** `true` or `false` in a query string. */
export const flag = z.preprocess(
  (value: boolean | string) => (value === 'true' || value === 'false' ? value === 'true' : value),
  z.boolean(),
);

export const recordId = z.guid().toLowerCase();
export const idParams = z.object({ id: recordId });

const inOurEra = (date: string): boolean => date >= '1900' && date < '2200';

export const calendarDate = z.preprocess(
  (value: string) => (typeof value === 'string' ? cleanFigures(value) || undefined : value),
  z.iso.date({ abort: true }).refine(inOurEra, { error: rule('common.date') }),
);

/** An instant with any offset, given back in UTC. */
export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(inOurEra, { error: rule('common.date') })
  .transform((value) => new Date(value).toISOString());

export const countryCode = z
  .string()
  .trim()
  .toUpperCase()
  .refine((code) => COUNTRY_CODES.includes(code), { error: rule('common.country') });

export const cityName = text(80);

export const timeZoneName = z
  .string()
  .max(64)
  .refine(isTimeZone, { error: rule('common.timeZone') });

/** An exact point, for a hospital or a venue. */
export const geoPoint = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

/** A member's point. Parsing rounds it, so the exact one goes no further. */
export const homePoint: z.ZodType<GeoPoint, GeoPoint> = geoPoint.transform(snapToGrid);

/** A phone number as typed. The `phone` topic reads it with the member's country. */
export const phoneText = text(40);
