import {
  articleChangesQuerySchema,
  articleChangesSchema,
  articleListSchema,
  articlesQuerySchema,
} from '../../src/interfaces/api/articles';
import { noticeReplySchema } from '../../src/interfaces/api/notice';
import type { App } from '../interfaces/http';
import type { Services } from '../services/service-list';

export function articleRoutes(app: App, { publishedArticles, pinnedNotice }: Services): void {
  app.get('/notice', { schema: { response: { 200: noticeReplySchema } } }, async () => ({
    notice: await pinnedNotice.current(),
  }));

  app.get(
    '/articles/changes',
    { schema: { querystring: articleChangesQuerySchema, response: { 200: articleChangesSchema } } },
    ({ query }) => publishedArticles.changes(query.sums),
  );

  app.get(
    '/articles',
    { schema: { querystring: articlesQuerySchema, response: { 200: articleListSchema } } },
    ({ query }) => publishedArticles.download(query.revisions),
  );
}
