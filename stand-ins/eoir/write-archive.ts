import { createWriteStream } from 'node:fs';
import { Writable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';
import { crc32 } from 'node:zlib';
import { Uint8ArrayReader, ZipWriter } from '@zip.js/zip.js';
import { deflate64 } from './deflate64';
import { spoil, type DirtTally } from './dirt';
import { inventCases, type CasePlan } from './invented-cases';
import {
  APPLICATION_HEADER,
  applicationRows,
  lookupTables,
  PROCEEDING_HEADER,
  proceedingRows,
} from './invented-tables';
import { seededRandom } from './seeded-random';

const DEFLATE64 = 9;

export interface ArchivePlan extends CasePlan {
  /** The share of rows that are spoilt. */
  dirt: number;
  /** Deflate64 members are made in memory, so keep them small. */
  method: 'deflate' | 'deflate64';
  /** Changes a member's text, or leaves the member out by giving nothing. It also holds each member in memory. */
  edit?: (name: string, text: string) => string | undefined;
}

const USUAL: ArchivePlan = {
  seed: 1,
  rows: 4000,
  judges: 12,
  decidedShare: 0.6,
  released: '2026-09-01',
  dirt: 0.1,
  method: 'deflate',
};

function* tableText(header: string[], rows: Iterable<string[]>, plan: ArchivePlan, tally: DirtTally) {
  const random = seededRandom(plan.seed + header.length);
  let lines = [header.join('\t')];
  for (const fields of rows) {
    tally.rows++;
    if (lines.length === 2000) {
      yield `${lines.join('\r\n')}\r\n`;
      lines = [];
    }
    lines.push(random.chance(plan.dirt) ? spoil(fields, header, random, tally) : fields.join('\t'));
  }
  yield `${lines.join('\r\n')}\r\n`;
}

/** The counts that the plan's cases were built to give, as sorted lines of `import-rates --print`. */
function expectedLines(plan: CasePlan): string[] {
  const cells = new Map<string, [decisions: number, grants: number]>();
  for (const { counts } of inventCases(plan)) {
    if (!counts) continue;
    const [decisions, grants] = cells.get(counts.cell) ?? [0, 0];
    cells.set(counts.cell, [decisions + 1, grants + Number(counts.granted)]);
  }
  return [...cells].map(([cell, totals]) => [cell, ...totals].join()).sort();
}

/** Writes a ZIP64 archive in EOIR's layout, with invented courts, judges and cases, and says what it holds. */
export async function writeArchive(path: string, choices: Partial<ArchivePlan> = {}) {
  const plan = { ...USUAL, ...choices };
  const zip = new ZipWriter(Writable.toWeb(createWriteStream(path)), { zip64: true, useWebWorkers: false });
  const top = `EOIR Case Data ${plan.released.replace(/-(\d\d)$/, '$1')}`;

  async function add(folder: string, name: string, pieces: Iterable<string>) {
    const memberPath = `${top}/${folder}/${name}`;
    if (plan.method === 'deflate' && !plan.edit) {
      const bytes = function* () {
        for (const piece of pieces) yield Buffer.from(piece, 'latin1');
      };
      await zip.add(memberPath, ReadableStream.from(bytes()));
      return;
    }
    const whole = [...pieces].join('');
    const text = plan.edit ? plan.edit(name, whole) : whole;
    if (text === undefined) return;
    const bytes = Buffer.from(text, 'latin1');
    if (plan.method === 'deflate') await zip.add(memberPath, new Uint8ArrayReader(bytes));
    else {
      await zip.add(memberPath, new Uint8ArrayReader(deflate64(bytes)), {
        passThrough: true,
        compressionMethod: DEFLATE64,
        uncompressedSize: bytes.length,
        crc32: crc32(bytes),
      });
    }
  }

  async function addTable(name: string, header: string[], rowsOf: typeof proceedingRows) {
    const tally = { rows: 0, cleaned: 0, rejoined: 0, realigned: 0, unreadable: 0, strayLines: 0 };
    const rows = rowsOf(inventCases(plan), seededRandom(plan.seed + 1));
    await add('EOIR Case Data', `${name}.csv`, tableText(header, rows, plan, tally));
    return { table: `${name}.csv`, ...tally };
  }

  const tables = [
    await addTable('tbl_Court_Appln', APPLICATION_HEADER, applicationRows),
    await addTable('B_TblProceeding', PROCEEDING_HEADER, proceedingRows),
  ];
  for (const [name, rows] of Object.entries(lookupTables(plan.judges))) {
    await add('Lookup', name, [rows.map((fields) => `${fields.join('\t')}\r\n`).join('')]);
  }
  const stated = tables.map(({ table, rows }) => `${table.replace('.csv', '')}\t${rows} rows copied.\r\n`);
  await add('Schema_Related', 'Count.txt', stated);
  await zip.close();
  return { tables, lines: expectedLines(plan) };
}
