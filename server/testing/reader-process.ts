import { articlePreview } from '../views/console/helpers';
import { settingsSchema } from '../interfaces/settings';
import { readArticleFile } from '../services/articles/article-file';
import { createRevenueCat } from '../services/billing/revenuecat';
import { OperatorError } from '../services/errors';
import { createFcm } from '../services/push/fcm';
import { countArchive } from '../services/rates/import/count-archive';
import { findArchiveLinks } from '../services/rates/import/find-archive';
import { readSettings } from '../services/read-settings';
import { createUscisApi } from '../services/uscis/uscis-api';

// The program that `startCappedReaders` runs.

const READERS = {
  settings: (environment) => Object.keys(readSettings(settingsSchema, environment)),
  article: (text) => JSON.stringify(articlePreview(readArticleFile('appeals.es.md', Buffer.from(text)))).length,
  archive: async (path) => (await countArchive(path)).report,
  dataGov: findArchiveLinks,
  revenueCat: (url) =>
    createRevenueCat({ REVENUECAT_URL: url, REVENUECAT_SECRET_KEY: 'sk_', REVENUECAT_PROJECT_ID: 'p' }).fetchSubscriber(
      'id',
    ),
  fcm: (url, account) => createFcm(url, account)({ token: 'phone' }),
  async uscis(url, receiptNumber) {
    const api = createUscisApi({ USCIS_URL: url });
    const token = await api.accessToken();
    return typeof token === 'string' ? api.fetchStatus(receiptNumber, token) : token;
  },
};

process.on('message', async ([reader, ...input]) => {
  let outcome;
  try {
    outcome = { value: await READERS[reader](...input) };
  } catch (error) {
    outcome = error instanceof OperatorError ? { refusal: error.message } : { crash: String(error).slice(0, 200) };
  }
  process.send({ ...outcome, peakMegabytes: process.resourceUsage().maxRSS / 1024 });
});
