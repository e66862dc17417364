import { z } from 'zod';
import { codeField } from '../../../src/interfaces/api/auth';
import { emailField } from '../../../src/interfaces/api/fields';
import type { App } from '../../interfaces/http';
import { EDITOR_SESSION_SECONDS } from '../../services/editors/editors';
import { Refusal } from '../../services/errors';
import type { Services } from '../../services/service-list';

// The __Host- prefix keeps a neighbouring subdomain from setting these cookies.
export const SESSION_COOKIE = '__Host-editor';
export const COOKIE_OPTIONS = { path: '/', secure: true, httpOnly: true, sameSite: 'lax' } as const;

export function signInPages(app: App, { editors }: Services): void {
  app.get('/admin/sign-in', (request, reply) =>
    request.editor ? reply.redirect('/admin/articles') : reply.consolePage('sign-in', { form: {} }),
  );

  app.post('/admin/sign-in', { schema: { body: z.object({ email: z.string() }) } }, async ({ body, ip }, reply) => {
    const { data: email } = emailField.safeParse(body.email);
    if (!email) return reply.code(400).consolePage('sign-in', { form: body, errors: { email: 'Check the address.' } });
    await editors.sendCode(email, ip).catch((error: unknown) => {
      // No more may be sent, and the last one still works.
      if (!(error instanceof Refusal && error.details.codeLength)) throw error;
    });
    return reply.consolePage('sign-in', { form: { email }, codeSent: true });
  });

  const attempt = z.object({ email: emailField, code: codeField.catch(''), _csrf: z.string() });
  app.post('/admin/verify', { schema: { body: attempt } }, async ({ body: { email, code, _csrf } }, reply) => {
    try {
      const token = await editors.signIn(email, code, _csrf);
      reply.setCookie(SESSION_COOKIE, token, { ...COOKIE_OPTIONS, maxAge: EDITOR_SESSION_SECONDS });
    } catch (error) {
      if (!(error instanceof Refusal && error.code === 'wrong_code')) throw error;
      return reply
        .code(400)
        .consolePage('sign-in', { form: { email }, codeSent: true, errors: { code: error.message } });
    }
    return reply.redirect('/admin/articles', 303);
  });

  app.post('/admin/sign-out', async (request, reply) => {
    await editors.signOut(request.cookies[SESSION_COOKIE]);
    return reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS).redirect('/admin/sign-in', 303);
  });
}
