import { isAscii, isUtf8 } from 'node:buffer';
import type { TableReport } from '../../../interfaces/rate-import';
import type { Archive, Member } from './archive';
import { ImportRefused } from './import-refused';
import { isPlaceholderJudge } from './placeholder-judges';
import { readTable } from './read-table';
import { cleanField } from './row';

/** EOIR's largest lookup has about 2,000 rows and 200 kB. */
const MAX_SMALL_MEMBER_BYTES = 20_000_000;

function small(member: Member): Member {
  if (member.size > MAX_SMALL_MEMBER_BYTES) throw new ImportRefused(`${member.name} is larger than 20 MB.`);
  return member;
}

const windows1252 = new TextDecoder('windows-1252');

/** EOIR writes Windows-1252. A table saved as UTF-8 would publish "MuÃ±oz". */
function readName(bytes: Buffer, table: string): string {
  if (!isAscii(bytes) && isUtf8(bytes)) {
    throw new ImportRefused(`${table} has "${cleanField(bytes.toString())}" in UTF-8. Save it as Windows-1252.`);
  }
  // Unless it streams, Node 20 reads this encoding as Latin-1, and loses the apostrophe of "O’Brien".
  const text = windows1252.decode(bytes, { stream: true });
  return cleanField(text.replace(/\s/g, ' ')).replace(/ +/g, ' ');
}

/** EOIR writes some names in capitals. */
function inNameCase(name: string): string {
  return name.replace(/\p{Lu}{2,}/gu, (word) =>
    /^(II|III|IV)$/.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase(),
  );
}

/** The names behind EOIR's codes. Placeholder judges are left out. */
export async function readLookups(archive: Archive) {
  const tables: TableReport[] = [];

  async function lookup(member: Member | undefined, code: string, ...parts: string[]) {
    const entries = new Map<string, string[]>();
    if (!member) return [];
    const report = await readTable(small(member), [code, ...parts], (at) => (row) => {
      const names = parts.map((part) => readName(row.raw(at[part] ?? 0), member.name));
      entries.set(row.code(at[code] ?? 0), names);
    });
    tables.push(report);
    if (![...entries.values()].some(([name]) => name)) throw new ImportRefused(`${member.name} has no names.`);
    return [...entries].filter(([key]) => key !== '');
  }

  const judges = await lookup(archive.require('tblLookupJudge.csv'), 'JUDGE_CODE', 'JUDGE_NAME');
  const courts = await lookup(archive.require('tblLookupBaseCity.csv'), 'BASE_CITY_CODE', 'BASE_CITY', 'BASE_STATE');
  const countries = await lookup(archive.require('tblLookupNationality.csv'), 'NAT_CODE', 'NAT_COUNTRY_NAME');
  const moreCountries = await lookup(archive.find('tblLookupAlienNat.csv'), 'STRCODE', 'STRDESCRIPTION');
  const decisionCodes = await lookup(
    archive.find('tblLookupCourtAppDecisions.csv'),
    'STRCOURTAPPLNDECCODE',
    'STRCOURTAPPLNDECDESC',
  );

  const byCode = (entries: [string, string[]][]) =>
    Object.fromEntries(entries.map(([code, [name = '', ...rest]]) => [code, [inNameCase(name), ...rest].join(', ')]));
  return {
    tables,
    decisionCodes: byCode(decisionCodes),
    names: {
      judges: byCode(judges.filter(([, [name = '']]) => !isPlaceholderJudge(name))),
      courts: byCode(courts),
      countries: byCode([...moreCountries, ...countries].filter(([, [name]]) => name)),
    },
  };
}

/** The rows that EOIR says it exported, by table name in small letters, without the extension. */
export async function readStatedRowCounts(archive: Archive): Promise<Map<string, number>> {
  const chunks: Buffer[] = [];
  const member = archive.find('Count.txt');
  if (member) await small(member).read((chunk) => chunks.push(Buffer.from(chunk)));
  const lines = Buffer.concat(chunks)
    .toString('latin1')
    .replaceAll('\0', '')
    .toLowerCase()
    .matchAll(/\b(\w{1,64})(?:\.csv)?[ \t]{1,64}(\d+) rows copied/g);
  return new Map([...lines].map(([, table = '', rows]) => [table, Number(rows)]));
}
