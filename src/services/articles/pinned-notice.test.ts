import { expect, it } from 'vitest';
import { useHttp } from '@/services/http/send';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { usePinnedNotice } from './pinned-notice';

const NOTICE = { es: 'Cerrada', en: 'Closed', postedOn: '2035-03-01', lastDay: '2035-03-02' };

async function serve(notice) {
  useHttp().fetch = async () => Response.json({ notice });
  await usePinnedNotice().update();
}
async function relaunchOffline(phone) {
  await phone.launch(() => (useHttp().fetch = () => Promise.reject(new TypeError('Failed to fetch'))));
  await usePinnedNotice().start();
}

it('shows the notice offline until the end of its last day, where the phone is', async () => {
  const phone = await phoneWith();
  await serve(NOTICE);
  await relaunchOffline(phone);
  phone.setClock('2035-03-02T23:59:00-05:00');
  expect(usePinnedNotice().shown).toEqual({ text: 'Closed', language: 'en', postedOn: '2035-03-01' });
  phone.setClock('2035-03-03T00:00:00-05:00');
  expect(usePinnedNotice().shown).toBeNull();
});

it('gives the other language when the reader has none, and forgets a notice that was taken down', async () => {
  const phone = await phoneWith();
  await serve({ ...NOTICE, en: '' });
  expect(usePinnedNotice().shown).toMatchObject({ text: 'Cerrada', language: 'es' });
  await serve(null);
  await relaunchOffline(phone);
  expect(usePinnedNotice().shown).toBeNull();
});
