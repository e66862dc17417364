import { defineStore } from 'pinia';
import { boolean } from 'valibot';
import { ref } from 'vue';
import { reportFault } from '@/services/platform/faults';
import { definePreference } from '@/services/storage/preferences';

const saved = definePreference('discreetWording', boolean());

/** Whether reminders, pushes and calendar events say only that there is an appointment or news. */
export const useDiscreetWording = defineStore('discreetWording', () => {
  /** Undefined until it has been read. */
  const isOn = ref<boolean>();

  /** While the choice cannot be read, saying less is the safe guess. */
  async function load(): Promise<boolean> {
    try {
      const choice = isOn.value ?? (await saved.read());
      return (isOn.value ??= choice ?? false);
    } catch (error) {
      reportFault(error);
      return true;
    }
  }

  async function choose(wanted: boolean): Promise<void> {
    await saved.write(wanted);
    isOn.value = wanted;
  }

  return { isOn, load, choose };
});
