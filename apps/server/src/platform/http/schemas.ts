import type { ZodType } from 'zod';
import type { Api } from './api';

/** Makes zod the judge of requests and the filter of replies. */
export function useZodSchemas(app: Api): void {
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const result = schema.safeParse(input ?? {}, { reportInput: true });
    return result.success ? { value: result.data } : { error: result.error };
  });
  app.setSerializerCompiler<ZodType>(({ schema }) => (reply) => {
    const result = schema.safeParse(reply);
    if (!result.success) throw new Error(`A reply broke its schema: ${result.error.message}`);
    return JSON.stringify(result.data);
  });

  // Many clients name JSON as the type of an empty body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
}
