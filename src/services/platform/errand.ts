import { defineStore } from 'pinia';
import { useSystemTime } from './clock';

const MOST_START_MS = 5000;

/** On Android the share sheet and the file picker pause the app, just as leaving it does. This tells them apart. */
export const useErrand = defineStore('errand', () => {
  const time = useSystemTime();
  let begunAt = -Infinity;
  return {
    begin: () => void (begunAt = time.now()),
    hasJustBegun: () => Math.abs(time.now() - begunAt) < MOST_START_MS,
  };
});
