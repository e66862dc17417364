import table from '@data/time-zones.json';
import type { CourtZone } from '@/interfaces/hearing';
import { foldText } from '@/interfaces/typed-text';

interface State {
  names: string[];
  /** For a state with one zone. */
  zone?: string;
  /** For a state with two: each zone's ZIP codes, whole or by their first three digits. */
  zips?: Record<string, string>;
  /** Court cities, for an address with no ZIP code. */
  cities?: Record<string, string>;
}

const STATES: Record<string, State> = table;
// Longest first, so that "west virginia" is not read as "virginia".
const NAMES = Object.values(STATES)
  .flatMap((state) => state.names.map((name) => ({ name, state })))
  .sort((a, b) => b.name.length - a.name.length);

const cityZone = ({ cities = {} }: State, before: string) =>
  Object.entries(cities).find(([city]) => before.endsWith(` ${city}`))?.[1];

function findState(place: string, hasZip: boolean): { state: State; before: string } | undefined {
  const [, before = '', comma, code = ''] = /^(.*?)(,?) ([a-z]{2})$/.exec(place) ?? [];
  const coded = STATES[code.toUpperCase()];
  // With neither a ZIP code nor a comma, "Main Ct" is a street. With no ZIP code, "LA" may be Los Angeles.
  if (coded && (hasZip || cityZone(coded, before) || (comma && code !== 'la'))) return { state: coded, before };
  const named = NAMES.find(({ name }) => place.endsWith(`${hasZip ? '' : ','} ${name}`));
  // "Washington" alone may be the capital.
  if (!named || (named.name === 'washington' && !hasZip)) return undefined;
  return { state: named.state, before: place.slice(0, -named.name.length).replace(/,? $/, '') };
}

/** The zone of a US address, from its state and ZIP code. Null when they do not settle it. */
export function zoneOfAddress(address: string): CourtZone | null {
  const text = foldText(address.replace(/[|\n]/g, ','))
    .replaceAll('.', '')
    .replace(/ ?,[ ,]*/g, ', ')
    .replace(/[, ]*(\b(usa?|united states|ee ?uu|estados unidos))?[, ]*$/, '');
  const [, place = '', zip] = /^(.*?)(?:[, ]*(\d{5})(?:[- ]?\d{4})?)?$/.exec(text) ?? [];
  const found = findState(` ${place}`, zip !== undefined);
  if (!found) return null;

  const { zone, zips = {} } = found.state;
  const isCapital = place.endsWith('washington') && zip?.startsWith('20');
  const byZip = Object.keys(zips).find((key) => zips[key]?.split(' ').some((start) => zip?.startsWith(start)));
  return ((isCapital ? 'America/New_York' : zone) ??
    byZip ??
    cityZone(found.state, found.before) ??
    null) as CourtZone | null;
}
