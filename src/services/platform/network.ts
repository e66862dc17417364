import { Network } from '@capacitor/network';
import { defineStore } from 'pinia';
import { ref } from 'vue';

/** Online until the phone says otherwise. */
export const useNetwork = defineStore('network', () => {
  const isOnline = ref(true);

  async function start(): Promise<void> {
    void Network.addListener('networkStatusChange', (status) => (isOnline.value = status.connected));
    isOnline.value = (await Network.getStatus()).connected;
  }

  return { isOnline, start };
});
