import { listProblems, type ErrorReply } from '@community/domain/core';
import { describeIssue, type Translate } from '@community/domain/messages';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';
import { isUnavailable } from '../database/unavailable';
import { Refusal, refuse } from '../errors';
import { languageOf, translatorFor } from '../language';

const MAX_FIELD_MESSAGES = 50;

function describeInvalid({ issues }: ZodError, translate: Translate): ErrorReply['error'] {
  const described = issues
    .slice(0, MAX_FIELD_MESSAGES)
    .map((issue) => [issue.path.join('.'), describeIssue(issue, translate)]);
  // Reversed, so that each field keeps its first message.
  return {
    code: 'invalid',
    message: translate('common.invalid'),
    fields: Object.fromEntries(described.reverse()),
  };
}

function describeRefusal(
  { code, key, params, problems }: Refusal,
  translate: Translate,
): ErrorReply['error'] {
  const fields = listProblems(problems).map(([field, problem]) => [field, translate(problem, params)]);
  return {
    code,
    message: translate(key, params),
    ...(fields.length > 0 && { fields: Object.fromEntries(fields) }),
  };
}

function asRefusal(error: FastifyError): Refusal {
  if (error instanceof Refusal) return error;
  const status = error.statusCode ?? 500;
  if (status === 413) return refuse(status, 'tooLarge', 'common.tooLarge');
  if (status >= 400 && status < 500) return refuse(status, 'invalid', 'common.unreadable');
  if (isUnavailable(error)) return refuse(503, 'unavailable', 'common.unavailable');
  return refuse(500, 'serverFault', 'common.serverFault');
}

/** Answers every failure as `{ error: { code, message, fields? } }`, in the caller's language. */
export function sendError(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const translate = translatorFor(languageOf(request.headers['accept-language']));
  reply.type('application/json');
  if (error instanceof ZodError) return reply.code(400).send({ error: describeInvalid(error, translate) });
  const refusal = asRefusal(error as FastifyError);
  if (refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'A call failed');
  if (refusal.status === 429) reply.header('retry-after', Number(refusal.params.minutes ?? 1) * 60);
  return reply.code(refusal.status).send({ error: describeRefusal(refusal, translate) });
}
