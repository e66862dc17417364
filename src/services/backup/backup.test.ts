import { Encrypter, generateIdentity, identityToRecipient } from 'age-encryption';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { aCase, aHearing } from '@/services/court-cases/testing/cases';
import { useFamily } from '@/services/family/family';
import { useSession } from '@/services/session/session';
import { useShareSheet } from '@/services/sharing/share-sheet';
import { phoneWith } from '@/services/startup/testing/test-phone';
import { useAge } from './age';
import { openCopy, restoreCopy, saveCopy } from './backup';
import { writeBackup } from './backup-text';
import { useLastCopy } from './last-copy';
import { agePassphrase, makePassphrase, unknownWords } from './passphrase';
import { runAge } from './run-age';

const WORDS = 'ábaco niño sueño lápiz miel tigre';
const ROSA = aCase({ hearings: [aHearing()] });
const MARCO = aCase({ id: 'marco', label: 'Marco', aNumber: '076543218' });

async function phone(data = {}, answer = 'handedOver') {
  const testPhone = await phoneWith(data);
  const shared = [];
  useAge().run = runAge;
  useShareSheet().shareFile = async (file) => (shared.push(file), answer);
  return Object.assign(testPhone, { shared });
}

/** A low work factor keeps these tests quick. */
function encrypted(text) {
  const encrypter = new Encrypter();
  encrypter.setScryptWorkFactor(2);
  encrypter.setPassphrase(agePassphrase(WORDS));
  return encrypter.encrypt(text);
}
const backup = (edit = (json) => json) =>
  encrypted(
    JSON.stringify(
      edit(JSON.parse(writeBackup({ madeAt: '2031-03-01T00:00:00.000Z', cases: [ROSA], changes: [], dates: [] }))),
    ),
  );
const open = async (bytes, words = WORDS) => openCopy(new Blob([await bytes]), words);

describe('the passphrase', () => {
  it.each(['es', 'en'])('is six listed words, in %s', (language) => {
    const made = Array.from({ length: 3000 }, () => makePassphrase(language));
    for (const words of made.slice(0, 20)) expect([words.length, unknownWords(words.join(' '))]).toEqual([6, []]);
    expect(new Set(made.flat()).size).toBeGreaterThan(1990);
    expect(made.flat().filter((word) => ['cárcel', 'orgía', 'arrest', 'illegal'].includes(word))).toEqual([]);
  });

  it('is the same in any letter case, accents and spacing', () => {
    const gap = fc.constantFrom('', ' ', '  ', '\n', ', ', '-', '\u00a0', ' 2. ');
    const spelling = fc.constantFrom(
      (text) => text,
      (text) => text.toUpperCase(),
      (text) => text.normalize('NFD'),
      agePassphrase,
    );
    fc.assert(
      fc.property(gap, spelling, (between, spell) => {
        expect(agePassphrase(` ${WORDS.split(' ').map(spell).join(between)}\n`)).toBe('abaconinosuenolapizmieltigre');
      }),
    );
  });

  it('names a word that was copied wrong', () => {
    expect(unknownWords('ábaco niño sueño lápis miel tigre')).toEqual(['lapis']);
  });
});

it('holds the chosen cases and nothing of the device or the session, and notes when the phone has more', async () => {
  const event = {
    id: 'note',
    eventId: 'calendar-7',
    ownerIds: ['rosa'],
    title: '',
    day: '2031-06-17',
    zone: null,
    stamp: '',
  };
  const { shared } = await phone({ cases: [ROSA, MARCO], events: [event] });
  await useSession().begin('a-token', { email: 'rosa@example.org' });
  await saveCopy(['rosa'], WORDS);
  const { text } = await runAge({ file: shared[0].bytes, passphrase: agePassphrase(WORDS) });
  expect(JSON.parse(text).records).toEqual([{ kind: 'courtCase', id: 'rosa', version: 2, value: ROSA }]);
  expect(shared[0].name).toBe('copy-2031-03-03.age');
  expect(useLastCopy().isBehind).toBe(true);
  await useFamily().change(() => ({ cases: [{ ...ROSA, failure: { outcome: 'error', at: ROSA.createdAt } }] }));
  await useLastCopy().load();
  expect(useLastCopy().isBehind).toBe(false);
});

it('does not count a copy whose sheet was closed', async () => {
  await phone({ cases: [ROSA] }, 'cancelled');
  await saveCopy(['rosa'], WORDS);
  await useLastCopy().load();
  expect(useLastCopy().note.last).toBeNull();
});

it('restores all of a copy or none of it', async () => {
  const testPhone = await phone();
  const copy = { madeAt: ROSA.createdAt, cases: [ROSA, MARCO], changes: [], dates: [] };
  testPhone.failsAtStatement = 2;
  await expect(restoreCopy(copy)).rejects.toThrow();
  await testPhone.launch();
  expect(useFamily().cases).toEqual([]);
});

describe('a file that cannot be restored', () => {
  const edited = async (edit) => edit(Buffer.from(await backup()));
  async function forAKey() {
    const encrypter = new Encrypter();
    encrypter.addRecipient(await identityToRecipient(await generateIdentity()));
    return encrypter.encrypt('text');
  }

  it.each([
    ['wrongPassphrase', 'under other words', backup, 'miel'],
    ['notBackup', 'that is empty', () => ''],
    ['notBackup', 'that is a photo', () => Buffer.from('ffd8ffe000104a464946', 'hex')],
    ['notBackup', 'of age, for a key', forAKey],
    ['notBackup', 'of age, with something else in it', () => encrypted('a shopping list')],
    ['tooLarge', 'over the size', () => Buffer.alloc(50 * 2 ** 20 + 1)],
    [
      'tooSlow',
      'with a higher work factor',
      () => edited((bytes) => Buffer.from(bytes.toString('latin1').replace(' 2\n', ' 18\n'), 'latin1')),
    ],
    ['damaged', 'cut in its header', () => edited((bytes) => bytes.subarray(0, 90))],
    ['damaged', 'cut at its end', () => edited((bytes) => bytes.subarray(0, -1))],
    [
      'damaged',
      'with one byte altered',
      () => edited((bytes) => bytes.map((byte, at) => (at === 300 ? byte ^ 1 : byte))),
    ],
    [
      'damaged',
      'with a case that is none',
      () => backup((json) => ({ ...json, records: [{ ...json.records[0], value: {} }] })),
    ],
    ['newerFormat', 'of a newer format', () => backup(({ format }) => ({ format, version: 2 }))],
    [
      'newerFormat',
      'with a newer record',
      () => backup((json) => ({ ...json, records: [{ ...json.records[0], version: 9 }] })),
    ],
  ])('is %s: one %s', async (problem, _, make, words = WORDS) => {
    await phone();
    expect(await open(make(), words)).toBe(problem);
  });

  it('never opens once cut, wherever that is', async () => {
    await phone();
    const whole = await backup();
    expect(await open(whole)).toMatchObject({ cases: [ROSA] });
    await fc.assert(
      fc.asyncProperty(fc.nat(whole.length - 1), async (length) => {
        expect(await open(whole.subarray(0, length))).toBe(length < 22 ? 'notBackup' : 'damaged');
      }),
    );
  });
});
