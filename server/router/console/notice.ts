import { DateTime } from 'luxon';
import { z } from 'zod';
import { fieldErrors } from '../../interfaces/console';
import type { App } from '../../interfaces/http';
import { LONGEST_NOTICE, noticeContentSchema, noticeFormSchema } from '../../interfaces/notice-form';
import type { Services } from '../../services/service-list';
import { NOT_SAVED } from '../../views/console/messages';

const USUAL_DAYS = 7;

export function noticePages(app: App, { pinnedNotice, settings }: Services): void {
  const now = () => DateTime.now().setZone(settings.EDITOR_TIME_ZONE);

  const justSaved = z.object({ saved: z.string().optional() });
  app.get('/admin/notice', { schema: { querystring: justSaved } }, async ({ query }, reply) => {
    const pinned = await pinnedNotice.current();
    const form = pinned ?? { lastDay: now().plus({ days: USUAL_DAYS }).toISODate() };
    return reply.consolePage('notice', { pinned, form, justSaved: query.saved !== undefined, LONGEST_NOTICE });
  });

  app.post('/admin/notice', { schema: { body: noticeFormSchema } }, async ({ body: form }, reply) => {
    if (form.action === 'unpin') {
      await pinnedNotice.unpin();
      return reply.redirect('/admin/notice?saved', 303);
    }
    const read = noticeContentSchema(now()).safeParse(form);
    if (read.success) {
      await pinnedNotice.pin(read.data);
      return reply.redirect('/admin/notice?saved', 303);
    }
    const refused = { problem: NOT_SAVED.invalid, errors: fieldErrors(read.error) };
    const pinned = await pinnedNotice.current();
    return reply.code(400).consolePage('notice', { pinned, form, LONGEST_NOTICE, ...refused });
  });
}
