import { DAY_MS, idParams } from '@community/domain/core';
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '#platform/context';
import { invalid, refuse } from '#platform/errors';
import type { Api } from '#platform/http/api';
import { spend, type Limit } from '#platform/limits';
import { SIZES } from './images';
import { addPhoto, readPhoto } from './photos';

const MAX_MEGABYTES = 10;
const UPLOADS: Limit = { name: 'uploads', windowMs: DAY_MS, perAccount: 200, perAddress: 5000 };

function noFile(): never {
  throw invalid({ file: 'media.noFile' });
}

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const part = await request.file().catch(noFile);
  if (part?.fieldname !== 'file') noFile();
  const bytes = await part.toBuffer().catch(() => null);
  // Reading does not always fail when the file was cut off at the limit.
  if (part.file.truncated) throw refuse(413, 'tooLarge', 'media.tooManyBytes', { limit: MAX_MEGABYTES });
  return bytes ?? noFile();
}

export function routes(api: Api, ctx: Context): void {
  const limits = { fileSize: MAX_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1024 };
  void api.register(multipart, { limits });
  api.post(
    '/media',
    {
      schema: {
        summary: 'Upload a JPEG, PNG or WebP photo, as the multipart field `file`',
        response: { 201: z.object({ url: z.string() }) },
      },
    },
    async (request, reply) => {
      const upload = await readUpload(request);
      await spend(ctx, UPLOADS, request);
      return reply.code(201).send({ url: await addPhoto(ctx, request.viewer.id, upload) });
    },
  );
  api.get(
    '/media/:id',
    {
      config: { access: 'public' },
      schema: {
        summary: 'A photo, or with `size=small` its thumbnail',
        params: idParams,
        querystring: z.object({ size: z.enum(SIZES).optional() }),
      },
    },
    async ({ params, query }, reply) => {
      const image = await readPhoto(ctx, params.id, query.size ?? 'full');
      return reply.type('image/jpeg').header('cache-control', 'private, max-age=86400').send(image);
    },
  );
}
