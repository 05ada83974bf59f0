import { flag, HOUR_MS } from '@community/domain/core';
import {
  importReport,
  isResume,
  MAX_RESUME_BYTES,
  resumeDocument,
  writeResume,
} from '@community/domain/resume';
import type { FastifyError } from 'fastify';
import { z } from 'zod';
import { readOwnProfile } from '#modules/members';
import { readSeeker } from '#modules/seekers';
import type { Context } from '#platform/context';
import { found, refuse } from '#platform/errors';
import type { Api } from '#platform/http/api';
import { sendError } from '#platform/http/error-handler';
import { languageOf, translatorFor } from '#platform/language';
import { spend, type Limit } from '#platform/limits';
import { previewImport, saveImport } from './import';

const IMPORTS: Limit = { name: 'resumeImports', windowMs: HOUR_MS, perAccount: 200 };

/** Words a body that Fastify could not take as a fault of the file. */
function aboutTheFile(error: FastifyError): Error {
  if (error.statusCode === 413) return refuse(413, 'tooLarge', 'resumes.tooLarge');
  return error.code?.startsWith('FST_ERR_CTP') ? refuse(400, 'notResume', 'resumes.notResume') : error;
}

export function routes(api: Api, ctx: Context): void {
  api.post(
    '/me/seeker/import',
    {
      bodyLimit: MAX_RESUME_BYTES,
      errorHandler: (error, request, reply) => sendError(aboutTheFile(error), request, reply),
      schema: {
        summary: 'Add a JSON Resume document to my seeker profile, or preview that',
        querystring: z.object({ preview: flag.optional() }),
        body: z.unknown(),
        response: { 200: importReport },
      },
    },
    async (request) => {
      const { viewer, body, headers } = request;
      const { preview = false } = request.query;
      if (!isResume(body)) throw refuse(400, 'notResume', 'resumes.notResume');
      await spend(ctx, IMPORTS, request);
      const translate = translatorFor(languageOf(headers['accept-language']));
      const { report } = await (preview ? previewImport : saveImport)(ctx, viewer.id, body, translate);
      return { ...report, preview };
    },
  );
  api.get(
    '/me/seeker/resume',
    { schema: { summary: 'My seeker profile as JSON Resume', response: { 200: resumeDocument } } },
    async ({ viewer }) =>
      writeResume(await readOwnProfile(ctx, viewer.id), found(await readSeeker(ctx, viewer.id))),
  );
}
