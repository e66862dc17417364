import { computed, ref, watch } from 'vue';
import { profile, userId } from '@/services/session/session';
import { uscisCases } from './cases';

const caseIds = ref<string[]>([]);
const announced = new Set<string>();

/** The cases that the banner names. */
export const bannerCases = computed(() =>
  uscisCases.value.filter(({ id, alertsOn }) => caseIds.value.includes(id) && alertsOn),
);

/** Shows the banner, unless this event has had one. */
export function announce(caseId: string, eventId: string): void {
  if (!announced.has(eventId)) caseIds.value = [...caseIds.value, caseId];
  announced.add(eventId);
}

/** For an event that the person has already been told of. */
export function skipBanner(eventId: string): void {
  announced.add(eventId);
}

/** Takes one case off the banner, or all of them. */
export function dismissBanner(caseId?: string): void {
  caseIds.value = caseId ? caseIds.value.filter((id) => id !== caseId) : [];
}

watch([userId, () => profile.value?.uscisAlerts === false], ([id, isOff], [idBefore]) => {
  if (isOff || id !== idBefore) dismissBanner();
});
