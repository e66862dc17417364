import type { TableReport } from '../../server/interfaces/rate-import';
import type { Random } from './seeded-random';

/** How many rows got each kind of dirt that an import must report. */
export type DirtTally = Omit<TableReport, 'table'>;

/** Spoils one row in one of the ways that EOIR's rows are spoilt, and gives the text that stands for it. */
export function spoil(fields: string[], header: string[], random: Random, tally: DirtTally): string {
  const change = (column: number, how: (field: string) => string) =>
    fields.map((field, at) => (at === column ? how(field) : field)).join('\t');
  const inside = (dirt: string) => (field: string) => {
    const cut = random.below(field.length + 1);
    return field.slice(0, cut) + dirt + field.slice(cut);
  };
  const anywhere = random.below(fields.length);
  const afterIds = 3 + random.below(fields.length - 4);

  switch (random.below(10)) {
    case 0:
      tally.cleaned++;
      return change(anywhere, inside('\0'));
    case 1:
      tally.cleaned++;
      return change(anywhere, inside('\r'));
    case 2:
      return change(anywhere, (field) => ` ${field}  `);
    case 3:
      return change(anywhere, inside('"'));
    case 4:
      // Windows-1252's apostrophe, which is not valid UTF-8.
      return change(Math.max(header.indexOf('CORRECTIONAL_FAC'), header.indexOf('APPL_RECD_DATE')), inside('\x92'));
    case 5:
      tally.rejoined++;
      return change(random.pick([afterIds, fields.length - 1]), inside('\n'));
    case 6:
      tally.rejoined++;
      return change(afterIds, inside('\r\n'));
    case 7: {
      tally.realigned++;
      const lastColumn = Math.max(header.indexOf('COMP_DATE'), header.indexOf('APPL_DEC'));
      const tabs = random.pick(['\t', '\t\t']);
      return change(2 + random.below(lastColumn - 1), (field) => random.pick([tabs + field, field + tabs]));
    }
    case 8:
      tally.strayLines++;
      return `${fields.join('\t')}\r\n`;
    default:
      if (random.chance(0.95)) return fields.join('\t');
      tally.rows++;
      tally.unreadable++;
      return `${fields.join('\t')}\r\n999999999\t999999999\t`;
  }
}
