import formBody from '@fastify/formbody';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { codeField } from '../../src/interfaces/api/auth';
import { ERROR_STATUS } from '../../src/interfaces/api/errors';
import { emailField } from '../../src/interfaces/api/fields';
import type { App } from '../interfaces/http';
import { Refusal } from '../services/errors';
import type { Services } from '../services/service-list';
import { DELETE_ACCOUNT_WORDS, type DeleteAccountProblem } from '../views/delete-account-words';
import { requestLanguage } from './request-language';

type Step = 'email' | 'code' | 'done';

function show(reply: FastifyReply, step: Step, email = '', problem?: DeleteAccountProblem) {
  const language = requestLanguage(reply.request);
  return reply.viewAsync('delete-account.eta', {
    words: DELETE_ACCOUNT_WORDS[language],
    language,
    step,
    email,
    problem,
  });
}

function showRefusal(reply: FastifyReply, step: Step, email: string, error: unknown) {
  if (!(error instanceof Refusal)) throw error;
  const { code } = error;
  const problem = code === 'rate_limited' || code === 'mail_unavailable' ? code : 'code';
  return show(reply.code(ERROR_STATUS[code]), step, email, problem);
}

/** The public page, for someone who no longer has the app. It reads the same with and without an account. */
export async function deleteAccountRoutes(app: App, { codes, accounts }: Services): Promise<void> {
  await app.register(formBody);
  const purpose = 'deleteAccount';
  const schema = { hide: true, body: z.object({ email: z.string().default(''), code: z.string().default('') }) };

  app.get('/delete-account', { schema: { hide: true } }, (_request, reply) => show(reply, 'email'));

  app.post('/delete-account', { schema }, async (request, reply) => {
    const email = emailField.safeParse(request.body.email).data;
    if (!email) return show(reply.code(400), 'email', request.body.email, 'email');
    try {
      await codes.send({ purpose, email, language: requestLanguage(request), ip: request.ip });
    } catch (error) {
      return showRefusal(reply, 'email', email, error);
    }
    return show(reply, 'code', email);
  });

  app.post('/delete-account/confirm', { schema }, async ({ body }, reply) => {
    const email = emailField.safeParse(body.email).data;
    const code = codeField.safeParse(body.code).data;
    if (!email || !code) return show(reply.code(400), 'code', body.email, 'code');
    try {
      await codes.redeem({ purpose, email, code });
    } catch (error) {
      return showRefusal(reply, 'code', email, error);
    }
    await accounts.deleteByEmail(email);
    return show(reply, 'done');
  });
}
