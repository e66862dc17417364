import { computed, watch } from 'vue';
import type { CourtZone } from '@/interfaces/hearing';
import { zoneOfTypedAddress } from '@/services/court-cases/court-forms';

/** The zone field of a form. An address that tells the zone fills it; a zone chosen by hand outlives any address that does not. */
export function useAddressZone(form: { address: string; zone: CourtZone | '' }) {
  let chosen = zoneOfTypedAddress(form.address) === form.zone ? '' : form.zone;
  watch(
    () => zoneOfTypedAddress(form.address),
    (zone) => (form.zone = zone ?? chosen),
  );
  return computed({ get: () => form.zone, set: (zone) => (form.zone = chosen = zone) });
}
