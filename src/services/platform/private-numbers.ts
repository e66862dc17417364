import { defineStore } from 'pinia';
import { shallowRef } from 'vue';

/** This phone's A-Numbers, for whatever must keep them from leaving it and knows nothing of cases. */
export const usePrivateNumbers = defineStore('privateNumbers', () => ({ aNumbers: shallowRef<string[]>([]) }));
