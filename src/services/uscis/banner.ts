import { defineStore } from 'pinia';
import { computed, ref, watch } from 'vue';
import { useSession } from '@/services/session/session';
import { useUscisCases } from './cases';

export const useUscisBanner = defineStore('uscisBanner', () => {
  const session = useSession();
  const uscis = useUscisCases();
  const caseIds = ref<string[]>([]);
  const announced = new Set<string>();

  /** The cases that the banner names. */
  const cases = computed(() => uscis.cases.filter(({ id, alertsOn }) => caseIds.value.includes(id) && alertsOn));

  /** Shows the banner, unless this event has had one. */
  function announce(caseId: string, eventId: string): void {
    if (!announced.has(eventId)) caseIds.value = [...caseIds.value, caseId];
    announced.add(eventId);
  }

  /** For an event that the person has already been told of. */
  function skip(eventId: string): void {
    announced.add(eventId);
  }

  /** Takes one case off the banner, or all of them. */
  function dismiss(caseId?: string): void {
    caseIds.value = caseId ? caseIds.value.filter((id) => id !== caseId) : [];
  }

  watch([() => session.userId, () => session.profile?.uscisAlerts === false], ([id, isOff], [idBefore]) => {
    if (isOff || id !== idBefore) dismiss();
  });

  return { cases, announce, skip, dismiss };
});
