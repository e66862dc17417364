import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { emailCodes } from '../../services/database/schema/accounts';
import { articles } from '../../services/database/schema/articles';
import { editorSessions } from '../../services/database/schema/editors';
import { consoleVisitor, signInAsEditor } from '../../testing/console-visitor';
import { sampleConsultation } from '../../testing/sample-library';
import { newEmail, startTestServer } from '../../testing/test-server';

const editors = Array.from({ length: 10 }, newEmail);
const server = await startTestServer({ EDITOR_EMAILS: editors.join(', ').toUpperCase() });
const { url, api, db, mailTo, lastCode, signIn, services } = server;
const newEditor = () => signInAsEditor(server, editors.pop());

const [{ id }] = await db.select().from(articles).limit(1);
const FORMS = [
  '/admin/articles/new',
  `/admin/articles/${id}`,
  `/admin/articles/${id}/delete`,
  `/admin/requests/${id}`,
  `/admin/requests/${id}/delete`,
  '/admin/notice',
];
const PAGES = ['/admin', '/admin/', '/admin/articles', '/admin/requests', ...FORMS];

describe('signing in to the console', () => {
  it('takes the address and the code as typed, and sets only secure cookies', async () => {
    const [editor, email] = [consoleVisitor(url), editors.pop()];
    const asked = await (await editor.open('/admin')).submit({ email: ` ${email.toUpperCase()} ` });
    const wrong = await asked.submit({ code: 'abc' });
    expect(wrong.text).toContain('The code is wrong');
    const home = await wrong.submit({ code: (await lastCode(email)).replace(/^.../, '$& ') });

    expect(home.path).toBe('/admin/articles');
    expect(home.headers.get('cache-control')).toBe('no-store');
    expect(editor.setCookies).toHaveLength(2);
    for (const cookie of editor.setCookies) expect(cookie).toMatch(/^__Host-.*HttpOnly; Secure; SameSite=Lax/);
  });

  it('signs in on a double click, and takes the used code from no other page, and not later', async () => {
    const email = editors.pop();
    const askFor = async () => (await consoleVisitor(url).open('/admin')).submit({ email });
    const [others, own] = [await askFor(), await askFor()];
    const code = await lastCode(email);
    const presses = [...(await Promise.all([own.submit({ code }), own.submit({ code })])), await own.submit({ code })];
    expect(presses.map(({ path }) => path)).toEqual(Array(3).fill('/admin/articles'));

    expect((await others.submit({ code })).status).toBe(400);
    await db.update(emailCodes).set({ usedAt: sql`${emailCodes.usedAt} - interval '1 minute'` });
    expect((await own.submit({ code })).status).toBe(400);
  });

  it('answers alike for someone who is not listed, and sends them nothing', async () => {
    const email = newEmail();
    const asked = await (await consoleVisitor(url).open('/admin')).submit({ email });
    expect([asked.status, await mailTo(email)]).toEqual([200, []]);
    expect(asked.text).toContain('belongs to an editor');
  });

  it("accepts neither the app's code nor its token, even an editor's own", async () => {
    const email = editors.pop();
    const inApp = await signIn(email);
    for (const path of PAGES) expect((await inApp.get(path)).headers.get('location')).toBe('/admin/sign-in');

    await api.post('/auth/code', { email });
    const code = await lastCode(email);
    const visitor = consoleVisitor(url);
    const { _csrf } = (await visitor.open('/admin')).fields();
    expect((await visitor.open('/admin/verify', { _csrf, email, code })).status).toBe(400);
  });

  it('refuses every form without a session, and without its token', async () => {
    const [stranger, editor] = [consoleVisitor(url), await newEditor()];
    const { _csrf } = (await stranger.open('/admin')).fields();
    for (const path of FORMS) expect((await stranger.open(path, { _csrf })).status).toBe(401);
    for (const path of [...FORMS, '/admin/sign-in', '/admin/verify', '/admin/sign-out']) {
      expect((await editor.open(path, {})).status).toBe(403);
      expect((await editor.open(path, { _csrf })).status).toBe(403);
    }
  });

  it('ends a session on the server at sign-out', async () => {
    const editor = await newEditor();
    const cookie = editor.cookieHeader();
    expect((await api.get('/admin/requests', undefined, { cookie })).status).toBe(200);
    await (await editor.open('/admin')).submit({}, 'header form');
    expect((await api.get('/admin/requests', undefined, { cookie })).status).toBe(302);
  });

  it('lets a form be sent again after its session ran out', async () => {
    const email = editors.pop();
    const editor = await signInAsEditor(server, email);
    const form = await editor.open(`/admin/articles/${id}`);
    await db.update(editorSessions).set({ expiresAt: sql`now()` });
    expect((await form.submit({ action: 'save' })).text).toContain('Keep this tab open');
    await server.jobs.runNow('housekeeping');
    expect(await db.$count(editorSessions)).toBe(0);

    await (await (await editor.open('/admin')).submit({ email })).submit({ code: await lastCode(email) });
    expect((await form.submit({ action: 'save' })).text).toContain('Saved and published');
  });

  it('shuts out an editor who was taken off the list, and closes when the list is empty', async () => {
    const email = editors.pop();
    const editor = await signInAsEditor(server, email);
    services.settings.EDITOR_EMAILS = [newEmail()];
    expect((await editor.open('/admin/requests')).path).toBe('/admin/sign-in');

    services.settings.EDITOR_EMAILS = [];
    for (const path of [...PAGES, '/admin/sign-in']) {
      expect(await editor.open(path)).toMatchObject({
        status: 404,
        text: expect.stringContaining('console is closed'),
      });
    }
    expect((await api.get('/consultations/terms')).body).toEqual({ contactName: null });
    expect((await (await signIn()).post('/consultations', sampleConsultation())).status).toBe(409);
  });
});
