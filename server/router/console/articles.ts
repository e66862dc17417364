import type { FastifyReply } from 'fastify';
import { DateTime } from 'luxon';
import { z } from 'zod';
import { idParams } from '../../../src/interfaces/api/fields';
import { isLinkedGuide } from '../../../src/interfaces/article';
import type { ArticleContent } from '../../interfaces/article-content';
import { articleFormSchema, articleListQuery, revisionField, type ArticleForm } from '../../interfaces/console';
import type { App } from '../../interfaces/http';
import type { SavedArticle } from '../../services/articles/article-editing';
import { formOf, newForm, readArticleForm } from '../../services/articles/article-form';
import { Refusal } from '../../services/errors';
import type { Services } from '../../services/service-list';
import { articlePreview } from '../../views/console/helpers';
import { NOT_SAVED, SAVED } from '../../views/console/messages';

/** Room for the longest article, when a form spells each accented letter with six bytes. */
const FORM_LIMIT_BYTES = 256 * 1024;

interface EditorPage {
  form: ArticleForm;
  saved?: SavedArticle;
  preview?: ArticleContent;
  notice?: string;
  problem?: string;
  errors?: Record<string, string>;
  conflict?: boolean;
}

export function articlePages(app: App, { articleEditing, settings }: Services): void {
  const now = () => DateTime.now().setZone(settings.EDITOR_TIME_ZONE);

  async function existing(id: string) {
    const saved = await articleEditing.find(id);
    if (!saved) throw new Refusal('not_found', 'There is no such article.');
    return saved;
  }

  const showEditor = async (reply: FastifyReply, page: EditorPage) =>
    reply.consolePage('article', {
      ...page,
      preview: page.preview && articlePreview(page.preview),
      topics: await articleEditing.topics(),
      isLinkedGuide: isLinkedGuide(page.form.slug),
    });

  /** Whatever goes wrong, the form comes back as it was typed. */
  async function submit(reply: FastifyReply, form: ArticleForm, id?: string) {
    const current = async () => ({ form, saved: id ? await articleEditing.find(id) : undefined });
    const refuse = async (errors: Record<string, string>) =>
      showEditor(reply.code(400), { ...(await current()), problem: NOT_SAVED.invalid, errors });

    const read = readArticleForm(form, now(), (await current()).saved);
    if ('errors' in read) return refuse(read.errors);
    if (form.action === 'preview')
      return showEditor(reply, { ...(await current()), preview: read.content, notice: NOT_SAVED.previewed });

    const seen = id ? { id, revision: form.replace || form.revision } : undefined;
    const outcome = await articleEditing.save(read.content, read.publication, seen);
    if (outcome === 'slugTaken') return refuse({ slug: NOT_SAVED.slugTaken });
    if (outcome !== 'stale') return reply.redirect(`/admin/articles/${outcome.id}?saved`, 303);

    const { saved } = await current();
    const problem = saved ? NOT_SAVED.changed : NOT_SAVED.deleted;
    return showEditor(reply.code(409), { form, saved, preview: saved, conflict: Boolean(saved), problem });
  }

  app.get('/admin/articles', { schema: { querystring: articleListQuery } }, async ({ query }, reply) => {
    const { show, search, page } = query;
    const { rows, hasMore } = await articleEditing.list(query);
    const linkTo = (other: number) => `?${new URLSearchParams({ show, search, page: String(other) }).toString()}`;
    return reply.consolePage('articles', {
      ...query,
      rows,
      previous: page > 1 && linkTo(page - 1),
      next: hasMore && linkTo(page + 1),
    });
  });

  const original = z.object({ translate: z.uuid().optional() });
  app.get('/admin/articles/new', { schema: { querystring: original } }, async ({ query }, reply) => {
    const preview = query.translate ? await existing(query.translate) : undefined;
    return showEditor(reply, { form: newForm(now(), preview), preview });
  });

  app.post(
    '/admin/articles/new',
    { bodyLimit: FORM_LIMIT_BYTES, schema: { body: articleFormSchema } },
    ({ body }, reply) => submit(reply, body),
  );

  const justSaved = z.object({ saved: z.string().optional() });
  app.get(
    '/admin/articles/:id',
    { schema: { params: idParams, querystring: justSaved } },
    async ({ params, query }, reply) => {
      const saved = await existing(params.id);
      const notice = query.saved === undefined ? undefined : SAVED[saved.state];
      return showEditor(reply, { form: formOf(saved, now()), saved, preview: saved, notice });
    },
  );

  app.post(
    '/admin/articles/:id',
    { bodyLimit: FORM_LIMIT_BYTES, schema: { params: idParams, body: articleFormSchema } },
    ({ params, body }, reply) => submit(reply, body, params.id),
  );

  async function askToDelete(reply: FastifyReply, id: string, changed = false) {
    const saved = await existing(id);
    return reply.consolePage('delete-article', { saved, changed, isLinkedGuide: isLinkedGuide(saved.slug) });
  }
  app.get('/admin/articles/:id/delete', { schema: { params: idParams } }, ({ params }, reply) =>
    askToDelete(reply, params.id),
  );

  const confirmation = z.object({ revision: revisionField });
  app.post(
    '/admin/articles/:id/delete',
    { schema: { params: idParams, body: confirmation } },
    async ({ params, body }, reply) =>
      (await articleEditing.delete({ ...params, ...body }))
        ? reply.redirect('/admin/articles?deleted', 303)
        : askToDelete(reply.code(409), params.id, true),
  );
}
