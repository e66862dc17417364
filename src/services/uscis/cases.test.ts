import { beforeEach, expect, it, onTestFinished, vi } from 'vitest';
import { useHttp } from '@/services/http/send';
import { useLanguageChoice } from '@/services/language/language';
import { usePushPlatform } from '@/services/push/push-platform';
import { useSession } from '@/services/session/session';
import { useDiscreetWording } from '@/services/settings/discreet-wording';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { useUscisAlerts } from './alerts';
import { useUscisBanner } from './banner';
import { readUscisCase } from './case-editing';
import { useUscisCases } from './cases';

// Its CommonJS build needs Firebase's web SDK, which the app leaves out.
vi.mock('@capacitor-firebase/messaging', () => ({}));

const userId = crypto.randomUUID();
const AT = '2031-01-01T00:00:00.000Z';
const PROFILE = {
  userId,
  email: 'rosa@example.org',
  language: 'en',
  uscisAlerts: true,
  isPlus: false,
  plusUntil: null,
  createdAt: AT,
};
const STEP = { date: '2030-03-02', text: 'Case Was Received', textEs: null, eventId: null };

/** As 1.0.0's server gave it, and its phones kept it. */
const aCase = (fields = {}) => ({
  ...{ id: crypto.randomUUID(), userId, label: 'Ana', receiptNumber: 'IOE0900000001', formType: null },
  ...{ checkState: 'found', statusTitle: STEP.text, statusTitleEs: null, statusBody: '', statusBodyEs: null },
  ...{ statusDate: STEP.date, statusChangedAt: AT, action: null, lastCheckedAt: AT, alertsOn: true },
  ...{ unseenEventId: null, alertEventId: null, pausedSince: null, createdAt: AT },
  ...fields,
});

let phone, list, devices;

function connect() {
  useHttp().fetch = async (request) => {
    const [, route, id] = new URL(request.url).pathname.split('/');
    if (route === 'auth') return Response.json({ accessToken: 'a', expiresInSeconds: 900, refreshToken: 'r', userId });
    if (route === 'uscis-cases') return Response.json(id ? list.find((one) => one.id === id) : list);
    devices.push(await request.json());
    return new Response(null, { status: 204 });
  };
}

async function serve(...cases) {
  list = cases;
  await useUscisCases().refresh();
  return useUscisCases().cases;
}

async function startAlerts() {
  vi.useFakeTimers({ toFake: ['setTimeout'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
  const nothing = async () => undefined;
  Object.assign(usePushPlatform(), {
    listen: nothing,
    nameChannel: nothing,
    checkPermission: nothing,
    getToken: async () => 'token',
  });
  await useUscisAlerts().start();
}

beforeEach(async () => {
  [phone, list, devices] = [await phoneWith(), [], []];
  connect();
  await useSession().begin('r', PROFILE);
});

it("reads a newer server's words safely, and hides no other case", async () => {
  const cases = await serve(aCase({ action: 'pay_fee', checkState: 'sealed', extra: 1 }), aCase({ action: 'respond' }));
  expect(cases).toMatchObject([{ action: 'unknown', checkState: 'unknown' }, { action: 'respond' }]);
  expect(useUscisCases().failure).toBe('');
});

it('keeps its copy of a case that it cannot read, says so, and updates the others', async () => {
  const [ana, beto] = [aCase(), aCase()];
  await serve(ana, beto);
  const cases = await serve({ ...ana, statusTitle: { en: 'Other' } }, 7, { ...beto, action: 'respond' });
  expect(cases).toMatchObject([{ statusTitle: STEP.text }, { action: 'respond' }]);
  expect(useUscisCases().failure).toContain('Update the app');
});

it('keeps the saved history under a new status, also after a restart, but not for another receipt', async () => {
  const ana = aCase({ timeline: [STEP, { kind: 'a newer sort of step' }] });
  await serve(ana);
  await readUscisCase(ana.id);
  const approved = {
    ...ana,
    statusTitle: 'Case Was Approved',
    statusDate: '2031-02-02',
    statusChangedAt: '2031-02-03T00:00:00.000Z',
  };
  await serve(approved);
  await serve(approved);

  await phone.launch(connect);
  await useUscisCases().load();
  expect(useUscisCases().cases).toMatchObject([{ isTimelineOld: true, timeline: [{ date: '2031-02-02' }, STEP] }]);
  expect((await serve({ ...approved, receiptNumber: 'IOE0900000002' }))[0].timeline).toBeUndefined();
});

it('names every changed case on the banner, once', async () => {
  await startAlerts();
  const changed = [1, 2].map(() => aCase({ alertEventId: crypto.randomUUID(), timeline: [] }));
  await serve(...changed, aCase());
  await expect.poll(() => useUscisBanner().cases).toHaveLength(2);
  useUscisBanner().dismiss();
  await serve(...changed);
  expect(useUscisBanner().cases).toEqual([]);
});

it("tells the server this phone's own wording for pushes, and again when it changes", async () => {
  await startAlerts();
  await expect.poll(() => devices).toEqual([{ token: 'token', language: 'en', discreet: false }]);
  await useLanguageChoice().choose('es');
  await expect.poll(() => devices.at(-1).language).toBe('es');
  await useDiscreetWording().choose(true);
  await expect.poll(() => devices.at(-1).discreet).toBe(true);
});
