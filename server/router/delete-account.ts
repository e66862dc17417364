import formBody from '@fastify/formbody';
import type { FastifyError, FastifyReply } from 'fastify';
import { z } from 'zod';
import { codeField } from '../../src/interfaces/api/auth';
import { emailField } from '../../src/interfaces/api/fields';
import type { App } from '../interfaces/http';
import { USE_REMEMBERED_SECONDS } from '../services/accounts/email-codes';
import type { Services } from '../services/service-list';
import { DELETE_ACCOUNT_WORDS, type DeleteAccountProblem } from '../views/delete-account-words';
import { startErrorReply } from './error-replies';
import { requestLanguage } from './request-language';

type Step = 'email' | 'code' | 'done';

const CONFIRM = '/delete-account/confirm';
const form = z.object({ email: z.string().catch(''), code: z.string().catch('') }).catch({ email: '', code: '' });

function show(reply: FastifyReply, step: Step, problem?: DeleteAccountProblem) {
  const language = requestLanguage(reply.request);
  const { email } = form.parse(reply.request.body);
  return reply.header('cache-control', 'no-store').viewAsync('delete-account.eta', {
    words: DELETE_ACCOUNT_WORDS[language],
    language,
    step,
    email: emailField.safeParse(email).data ?? email,
    problem,
  });
}

/** The public page, for someone who no longer has the app. It reads the same with and without an account. */
export async function deleteAccountRoutes(app: App, { codes, accounts, log }: Services): Promise<void> {
  await app.register(formBody);
  const purpose = 'deleteAccount';
  const page = { schema: { hide: true } };

  app.setErrorHandler<FastifyError>((error, request, reply) => {
    const { code, details } = startErrorReply(error, reply, log);
    if (details.codeLength) return show(reply, 'code', 'useLongCode');
    const step = request.routeOptions.url === CONFIRM && form.parse(request.body).email ? 'code' : 'email';
    const isWorded = code === 'wrong_code' || code === 'rate_limited' || code === 'mail_unavailable';
    return show(reply, step, isWorded ? code : 'failed');
  });

  app.get('/delete-account', page, (_request, reply) => show(reply, 'email'));
  app.get(CONFIRM, page, (request, reply) => reply.redirect(`/delete-account?lang=${requestLanguage(request)}`));

  app.post('/delete-account', page, async (request, reply) => {
    const email = emailField.safeParse(form.parse(request.body).email).data;
    if (!email) return show(reply.code(400), 'email', 'email');
    await codes.send({ purpose, email, language: requestLanguage(request), ip: request.ip });
    return show(reply, 'code');
  });

  app.post(CONFIRM, page, async (request, reply) => {
    const typed = form.parse(request.body);
    const email = emailField.safeParse(typed.email).data;
    if (!email) return show(reply.code(400), 'email', 'email');
    const code = codeField.safeParse(typed.code).data;
    if (!code) return show(reply.code(400), 'code', 'wrong_code');

    // A double tap or a reload brings the code again. It then finishes the same deletion, and no later account's.
    const askedAt = await codes.redeemForm(
      { purpose, email, code },
      { sender: '', repeatSeconds: USE_REMEMBERED_SECONDS },
    );
    await accounts.deleteByEmail(email, askedAt);
    return show(reply, 'done');
  });
}
