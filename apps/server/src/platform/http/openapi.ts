import { errorReply } from '@community/domain/core';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';

/** Describes every route registered after this at `/openapi.json`. */
export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Community Classifieds Donor Network', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (document) => {
      const { schema = {}, route } = document;
      const security = route.config?.access === 'public' ? [] : [{ bearer: [] }];
      const response = { ...(schema.response as object), default: errorReply };
      return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
    },
  });
  api.get('/openapi.json', { config: { access: 'public' }, schema: { summary: 'This document' } }, () =>
    api.swagger(),
  );
}
