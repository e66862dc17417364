import { cleanField } from './row';

/** EOIR's rows have had one or two. Past this, a row is not worth guessing at. */
export const MAX_STRAY_TABS = 4;

const DATE = /^\d{1,4}[-/]\d\d?[-/]\d/;
const ANYTHING_BUT_A_DATE = /^(?!\d{4}-\d\d-\d\d)/;

/** What a filled column looks like, by its header. The first match holds. */
const SHAPES: [header: RegExp, shape: RegExp][] = [
  [/^IDN?(?!\w*_)/, /^\d+$/],
  [/(^|_)DATE(_|$)|^DAT(CREATED|MODIFIED)ON$|^VENUE_CHG_GRANTED$/, DATE],
  [/^(BASE_CITY_CODE|SCHEDULED_HEAR_LOC)$/, /^\w{3}$/],
  [/^(IJ|JUDGE)_CODE$/, /^\w{2,3}$/],
  [/^CASE_TYPE$/, /^[A-Z]{3}$/i],
  [/^NAT(_CODE)?$/, /^\S\S$/],
  [/^APPL_CODE$/, /^\w{1,4}$/],
  [/^(APPL_DEC|ABSENTIA|CUSTODY)$/, /^[A-Z]$/i],
];

/** Here a blank is as likely as a value, and the next column's language code would pass for a nationality. */
const OFTEN_BLANK = 'NAT';
const COST = { blank: 1, splitValue: 2, wrongShape: 10 };

interface Reading {
  cost: number;
  fields: string[];
  /** Another reading is as good, and differs in a column that is used. */
  disputed: boolean;
}

/**
 * Makes the repair for rows of the wrong width. It tries every place where the stray tabs could be, and keeps the
 * reading whose values best fit their columns. It gives nothing when the best readings disagree on a used column.
 */
export function rowRealigner(header: string[], used: number[]): (pieces: string[]) => string[] | undefined {
  const shapes = header.map((name) => SHAPES.find(([pattern]) => pattern.test(name))?.[1] ?? ANYTHING_BUT_A_DATE);
  const fits = (column: number, value: string) => value === '' || shapes[column]?.test(value) === true;

  function costOf(column: number, pieces: string[]): number {
    const filled = pieces.filter((piece) => piece !== '');
    if (filled.length === 0) return used.includes(column) && header[column] !== OFTEN_BLANK ? COST.blank : 0;
    return (filled.length - 1) * COST.splitValue + (fits(column, filled.join('')) ? 0 : COST.wrongShape);
  }

  function better(known: Reading | undefined, other: Reading): Reading {
    if (!known || other.cost < known.cost) return other;
    if (other.cost > known.cost) return known;
    const differs = used.some((column) => known.fields[column] !== other.fields[column]);
    return { ...known, disputed: known.disputed || other.disputed || differs };
  }

  function narrow(pieces: string[], strayTabs: number): string[] | undefined {
    // The best reading of the columns so far, by how many stray tabs it has taken up.
    let readings: Reading[] = [{ cost: 0, fields: [], disputed: false }];
    for (let column = 0; column < header.length; column++) {
      const next: Reading[] = [];
      readings.forEach(({ cost, fields, disputed }, before) => {
        for (let after = before; after <= strayTabs; after++) {
          const own = pieces.slice(column + before, column + after + 1);
          const reading = { cost: cost + costOf(column, own), fields: [...fields, own.join('')], disputed };
          next[after] = better(next[after], reading);
        }
      });
      readings = next;
    }
    const best = readings[strayTabs];
    return best?.disputed === false ? best.fields : undefined;
  }

  /** A short row is usable only if what it lacks is its unused end. */
  function widen(pieces: string[]): string[] | undefined {
    const sound = used.every((column) => column < pieces.length) && pieces.every((piece, at) => fits(at, piece));
    return sound ? header.map((_, column) => pieces[column] ?? '') : undefined;
  }

  return (rawPieces) => {
    const strayTabs = rawPieces.length - header.length;
    if (strayTabs > MAX_STRAY_TABS) return undefined;
    const pieces = rawPieces.map(cleanField);
    const fields = strayTabs > 0 ? narrow(pieces, strayTabs) : widen(pieces);
    return fields && used.every((column) => fits(column, fields[column] ?? '')) ? fields : undefined;
  };
}
