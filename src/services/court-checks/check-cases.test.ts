import { describe, expect, it } from 'vitest';
import { EXAMPLE_A_NUMBER, isExample } from '@/interfaces/court-case';
import { deleteCase, saveCase } from '@/services/court-cases/case-editing';
import { aCase, aHearing, NOW } from '@/services/court-cases/testing/cases';
import { useFamily } from '@/services/family/family';
import { useCourtChecks } from './check-cases';
import { useCheckState } from './check-state';
import { makeExample } from './example-case';
import { answerNationalityOffer } from './own-word';
import { APRIL, confirmedCase, DAY, JUNE, onPage, phoneWithCourt } from './testing/test-court';

const rosa = () => useFamily().findCase('rosa');
const check = () => useCourtChecks().check('rosa');
const days = () => rosa().hearings.map(({ day }) => day);

describe('the direct route', () => {
  it('is left alone for a week after a refusal, across restarts, and a quiet check never opens the page', async () => {
    const { phone, court, relaunch } = await phoneWithCourt(confirmedCase('rosa'), confirmedCase('ana'));
    await useCourtChecks().checkAllQuietly();
    phone.setClock(NOW + 6 * DAY);
    await relaunch();
    await useCourtChecks().checkAllQuietly();
    expect(court.asked).toEqual(['rosa']);

    phone.setClock(NOW + 7.1 * DAY);
    await useCourtChecks().checkAllQuietly();
    expect(court.asked).toEqual(['rosa', 'rosa']);
    expect(court.visits).toEqual([]);
    expect(rosa().failure).toBeNull();
  });

  it.each(['notFound', 'withheld', 'nationalityRefused', 'error'])(
    'giving %s neither erases the hearing nor confirms it',
    async (outcome) => {
      const before = confirmedCase('rosa');
      const { court } = await phoneWithCourt(before);
      court.direct = () => ({ outcome });
      await useCourtChecks().checkAllQuietly();
      expect(rosa()).toEqual({ ...before, failure: { outcome, at: new Date(NOW).toISOString() } });
    },
  );

  it('gives way to the page when it fails', async () => {
    const { court } = await phoneWithCourt(confirmedCase('rosa'));
    court.direct = () => ({ outcome: 'error' });
    court.person = [onPage.gets(APRIL)];
    expect(await check()).toBe('changed');
    expect(days()).toEqual(['2031-04-22']);
  });
});

describe('the court’s page', () => {
  it.each([
    ['is left', onPage.leaves, 'checkRequired'],
    ['does not open', () => Promise.reject(new Error('no page')), 'error'],
    ['gives nothing readable', onPage.gets({ outcome: 'error' }), 'error'],
  ])('that %s leaves the hearing, and holds up no later check', async (_, person, outcome) => {
    const { court } = await phoneWithCourt(confirmedCase('rosa'));
    court.person = [person, onPage.gets(JUNE)];
    await check();
    expect([rosa().failure.outcome, days()]).toEqual([outcome, ['2031-06-17']]);
    expect(useCheckState().checking.size).toBe(0);
    expect(await check()).toBe('unchanged');
    expect(rosa().failure).toBeNull();
  });

  it('opens once for a double tap', async () => {
    const { court } = await phoneWithCourt(confirmedCase('rosa'));
    court.person = [onPage.gets(JUNE)];
    await Promise.all([check(), check()]);
    expect(court.visits).toHaveLength(1);
  });

  it.each([
    [true, 'HO'],
    [false, 'MX'],
  ])('offers the nationality that found the case (taken: %s)', async (isAccepted, nationality) => {
    const { court, relaunch } = await phoneWithCourt(aCase());
    court.person = [
      async ({ onAnswer }) => {
        expect(await onAnswer({ outcome: 'nationalityRefused' })).toBe('stayOpen');
        await onAnswer(JUNE, 'HO');
        return 'done';
      },
    ];
    await check();
    await relaunch();
    expect(rosa()).toMatchObject({ nationality: 'MX', offeredNationality: 'HO', failure: null });
    await answerNationalityOffer('rosa', isAccepted);
    expect(rosa()).toMatchObject({ nationality, offeredNationality: undefined });
    expect(days()).toEqual(['2031-06-17']);
  });

  it('does not take a miss under another nationality for the case’s own', async () => {
    const { court } = await phoneWithCourt(confirmedCase('rosa'));
    court.person = [onPage.gets({ outcome: 'notFound' }, 'HO')];
    await check();
    expect([rosa().failure, rosa().offeredNationality]).toEqual([null, undefined]);
  });
});

describe('a case that is edited', () => {
  const renumber = () => saveCase({ label: 'Rosa', aNumber: '076543218', nationality: 'MX' }, 'rosa');

  it('during its lookup gets the new number’s answer only', async () => {
    const { court } = await phoneWithCourt(aCase());
    court.direct = async ({ aNumber }) => (aNumber === '076543218' ? APRIL : renumber().then(() => JUNE));
    await check();
    expect(days()).toEqual(['2031-04-22']);
  });

  it('by being deleted during its lookup gets no page', async () => {
    const { court } = await phoneWithCourt(aCase());
    court.direct = () => deleteCase('rosa').then(() => ({ outcome: 'checkRequired' }));
    await check();
    expect([court.visits, useFamily().cases]).toEqual([[], []]);
  });

  it('keeps its typed hearing when the number was a slip that the court never found', async () => {
    const typed = aHearing({ source: 'notice' });
    await phoneWithCourt(
      aCase({ hearings: [typed], failure: { outcome: 'notFound', at: new Date(NOW).toISOString() } }),
    );
    await renumber();
    expect(rosa()).toMatchObject({ hearings: [typed], failure: null });
  });

  it('loses what the court said of the old number', async () => {
    await phoneWithCourt(confirmedCase('rosa'));
    await renumber();
    expect(rosa()).toMatchObject({ hearings: [], record: null });
  });
});

it('the example case has a hearing ahead, and asks the court nothing', async () => {
  const { court } = await phoneWithCourt(aCase({ aNumber: EXAMPLE_A_NUMBER }));
  await makeExample('rosa');
  await useCourtChecks().checkAllQuietly();
  expect(await check()).toBe('unchanged');
  expect([isExample(rosa()), days(), court.asked, court.visits]).toEqual([true, ['2031-04-14'], [], []]);
});
