import { ok, type Client, type Json, type Reply } from './client';

type Values = Record<string, Json>;

/** One call's inputs. */
export interface Inputs {
  path: Values;
  query: Values;
  body?: Json;
}

/** A route, as the served OpenAPI document describes it. */
export interface Operation {
  name: string;
  method: keyof Client;
  isPublic: boolean;
  /** JSON Schemas by field name. */
  fields: { path: Values; query: Values; body: Values };
  /** Inputs that pass the route's schema. Each path parameter that is an id gets this one. */
  sample(id: string): Inputs;
  call(client: Client, inputs: Inputs): Promise<Reply>;
}

const inDays = (days: number): string => new Date(Date.now() + days * 86_400_000).toISOString();

/** Text whose rule JSON Schema cannot state, by field name. */
const TEXTS: [RegExp, string][] = [
  [/country/i, 'BD'],
  [/currency/i, 'BDT'],
  [/timeZone/, 'Asia/Dhaka'],
  [/phone/i, '+8801712345678'],
  [/bloodGroup|forPatient/, 'O+'],
  [/^endAt$/, inDays(3)],
  [/^startAt$/, inDays(2)],
  [/^date$/, inDays(-200).slice(0, 10)],
  [/neededBy|expiresAt/, inDays(2).slice(0, 10)],
];

function sampleOf(schema: Json, name: string, id: string): Json {
  const choice = (schema.anyOf ?? schema.oneOf)?.[0];
  const type = [schema.type].flat()[0];
  const known = schema.const ?? schema.enum?.[0] ?? TEXTS.find(([names]) => names.test(name))?.[1];
  if (known !== undefined) return known;
  if (choice) return sampleOf(choice, name, id);
  if (type === 'array') return [sampleOf(schema.items ?? {}, name, id)];
  if (type === 'boolean') return true;
  if (type === 'integer' || type === 'number') return Math.max(schema.minimum ?? 1, 1);
  if (type !== 'object') return schema.format === 'uuid' ? id : 'Sample text';
  // With no required field it is a change, which should change something.
  const names: string[] = schema.required ?? Object.keys(schema.properties ?? {}).slice(0, 1);
  return Object.fromEntries(names.map((field) => [field, sampleOf(schema.properties[field], field, id)]));
}

function toOperation(template: string, method: keyof Client, described: Json): Operation {
  const parameters = (place: string): Json[] =>
    (described.parameters ?? []).filter((each: Json) => each.in === place);
  const schemas = (list: Json[]): Values =>
    Object.fromEntries(list.map(({ name, schema }) => [name, schema]));
  const samples = (list: Json[], id: string): Values =>
    Object.fromEntries(
      list.filter(({ required }) => required).map(({ name, schema }) => [name, sampleOf(schema, name, id)]),
    );
  const [mediaType, content]: [string?, Json?] =
    Object.entries(described.requestBody?.content ?? {})[0] ?? [];
  const path = template.replace(/^\/api/, '');
  return {
    name: `${method.toUpperCase()} ${path}`,
    method,
    isPublic: described.security.length === 0,
    fields: {
      path: schemas(parameters('path')),
      query: schemas(parameters('query')),
      body: content?.schema.properties ?? {},
    },
    sample: (id) => ({
      path: samples(parameters('path'), id),
      query: samples(parameters('query'), id),
      body: content && sampleOf(content.schema, '', id),
    }),
    call(client, inputs) {
      const filled = path.replace(/\{(.+?)\}/g, (_, name) => encodeURIComponent(inputs.path[name]));
      const url = `${filled}?${new URLSearchParams(inputs.query)}`;
      if (method === 'get') return client.get(url);
      const asForm = mediaType?.includes('urlencoded') && typeof inputs.body === 'object';
      return client[method](url, asForm ? new URLSearchParams(inputs.body) : inputs.body);
    },
  };
}

export async function readOperations(client: Client): Promise<Operation[]> {
  const { paths } = await ok(client.get('/openapi.json'));
  return Object.entries<Json>(paths).flatMap(([template, methods]) =>
    Object.entries(methods).map(([method, described]) =>
      toOperation(template, method as keyof Client, described),
    ),
  );
}

/** Where a JSON Schema takes text or a list of any length. */
export function unbounded(schema: Json, path: string): string[] {
  const { type, maxLength, maxItems, format, properties = {}, items, anyOf = [] } = schema;
  const fixed = maxLength ?? maxItems ?? format ?? schema.enum ?? schema.const ?? schema.pattern;
  return [
    ...(['string', 'array'].includes(type) && fixed === undefined ? [path] : []),
    ...Object.entries(properties).flatMap(([name, field]) => unbounded(field, `${path} ${name}`)),
    ...[...anyOf, ...(items ? [items] : [])].flatMap((inner) => unbounded(inner, path)),
  ];
}
