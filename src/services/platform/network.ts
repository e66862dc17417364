import { Network } from '@capacitor/network';
import { readonly, ref } from 'vue';

const connected = ref(true);

export const isOnline = readonly(connected);

export async function watchNetwork(): Promise<void> {
  void Network.addListener('networkStatusChange', (status) => (connected.value = status.connected));
  connected.value = (await Network.getStatus()).connected;
}
