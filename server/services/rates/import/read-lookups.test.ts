import { expect, it } from 'vitest';
import { archiveShelf, editing } from '../testing/archives';
import { countArchive } from './count-archive';

const shelf = archiveShelf();
const asUtf8 = (text) => Buffer.from(text).toString('latin1');

/** Each character of `bytes` is one byte of the table. */
async function judgeNamed(bytes) {
  const edit = editing('tblLookupJudge.csv', (text) => text.replace(/(?<=\t1AA\t)[^\t]+/, bytes));
  return (await countArchive((await shelf.make({ rows: 300, edit })).path)).names.judges['1AA'];
}

it.each([
  ['Mu\xf1oz, Jos\xe9', 'Muñoz, José'],
  ['MU\xd1OZ,\xa0ANA', 'Muñoz, Ana'],
  ['O\x92BRIEN, PAT', 'O’Brien, Pat'],
  ['\x8aimek, Lee', 'Šimek, Lee'],
])('keeps a name that was saved as Windows-1252 (%#)', async (bytes, name) => {
  expect(await judgeNamed(bytes)).toBe(name);
});

it.each(['Muñoz, Ana', 'O’Brien, Pat'])('refuses %s in UTF-8, and names the table', async (name) => {
  await expect(judgeNamed(asUtf8(name))).rejects.toThrow(`tblLookupJudge.csv has "${name}" in UTF-8`);
});

it('refuses a table that has lost its names', async () => {
  const edit = editing('tblLookupJudge.csv', (text) => text.slice(0, text.indexOf('\n') + 1));
  const { path } = await shelf.make({ rows: 300, edit });
  await expect(countArchive(path)).rejects.toThrow('tblLookupJudge.csv has no names.');
});
