import { listProblems } from '@community/domain/core';
import { describeIssue, type MessageParams, type Translate } from '@community/domain/messages';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { ZodError, type z } from 'zod';
import { Refusal } from '#platform/errors';
import type { Api } from '#platform/http/api';
import { sendError } from '#platform/http/error-handler';
import { languageOf, translatorFor } from '#platform/language';
import { renderPage, type Page, type Showing } from './page';
import { PROBLEM } from './pages';
import { PAGE_POLICY } from './style';

interface FormRoute<Query extends z.ZodType, Form extends z.ZodType> {
  summary: string;
  page: Page;
  query: Query;
  form: Form;
  /** Refuses a link that could lead nowhere, before its form is shown. */
  admit(query: z.output<Query>): unknown;
  submit(query: z.output<Query>, form: z.output<Form>, reply: FastifyReply): Promise<FastifyReply>;
}

function showingFor({ url, headers, body }: FastifyRequest): Showing {
  const query = new URLSearchParams(url.split('?').slice(1).join('?'));
  const language = languageOf(
    `${query.get('ui_locales')?.replaceAll(' ', ',')},${headers['accept-language']}`,
  );
  return { language, t: translatorFor(language), query, typed: { ...(body as object) } };
}

function send(reply: FastifyReply, page: Page, showing: Showing): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_POLICY)
    .send(renderPage(page, showing));
}

export function showPage(reply: FastifyReply, page: Page, params?: MessageParams): FastifyReply {
  const showing = showingFor(reply.request);
  return send(reply, page, { ...showing, t: (key) => showing.t(key, params) });
}

function describeFailure(
  error: Refusal | ZodError,
  t: Translate,
): Pick<Showing, 'problem' | 'fieldProblems'> {
  const fields =
    error instanceof ZodError
      ? error.issues.map((issue) => [issue.path[0], describeIssue(issue, t)]).reverse()
      : listProblems(error.problems).map(([field, key]) => [field, t(key)]);
  if (error instanceof Refusal && fields.length === 0) return { problem: t(error.key, error.params) };
  return { fieldProblems: Object.fromEntries(fields) };
}

/** Serves a form. A refused post shows it again, with what was typed and what was wrong. */
export function serveForm<Query extends z.ZodType, Form extends z.ZodType>(
  api: Api,
  url: string,
  { summary, page, query, form, admit, submit }: FormRoute<Query, Form>,
): void {
  const admitted = new WeakSet<FastifyRequest>();
  const options = {
    config: { access: 'public' as const },
    async preValidation(request: FastifyRequest) {
      await admit(query.parse(request.query));
      admitted.add(request);
    },
    errorHandler(error: Error, request: FastifyRequest, reply: FastifyReply) {
      if (!(error instanceof Refusal || error instanceof ZodError)) return sendError(error, request, reply);
      const showing = showingFor(request);
      reply.code(error instanceof Refusal ? error.status : 400);
      if (admitted.has(request))
        return send(reply, page, { ...showing, ...describeFailure(error, showing.t) });
      const problem =
        error instanceof Refusal ? showing.t(error.key, error.params) : showing.t('accounts.badRequest');
      return send(reply, PROBLEM, { ...showing, problem });
    },
  };
  const schema = { summary, querystring: query as z.ZodType, produces: ['text/html'] };
  api.get(url, { ...options, schema }, (_request, reply) => showPage(reply, page));
  api.post(
    url,
    {
      ...options,
      schema: { ...schema, consumes: ['application/x-www-form-urlencoded'], body: form as z.ZodType },
    },
    (request, reply) => submit(request.query as z.output<Query>, request.body as z.output<Form>, reply),
  );
}
