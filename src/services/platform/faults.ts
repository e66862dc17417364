import { defineStore } from 'pinia';

type FaultListener = (error: unknown) => unknown;

const MOST_KEPT = 20;

export const useFaults = defineStore('faults', () => {
  const early: unknown[] = [];
  let listener: FaultListener | undefined;

  function report(error: unknown): void {
    if (listener) listener(error);
    else if (early.length < MOST_KEPT) early.push(error);
  }

  /** Hands over every fault, beginning with those from before crash reports were loaded. */
  function onFault(receiver: FaultListener): void {
    listener = receiver;
    early.splice(0).forEach((error) => receiver(error));
  }

  return { report, onFault };
});

/** Where an unexpected error goes in place of the console, since its text could hold an A-Number. */
export const reportFault = (error: unknown): void => useFaults().report(error);

export function catchStrayFaults(): void {
  addEventListener('error', (event) => {
    event.preventDefault();
    // This notice is no fault: the browser delivers those sizes in the next frame.
    if (!event.message.startsWith('ResizeObserver loop')) reportFault(event.error ?? event.message);
  });
  addEventListener('unhandledrejection', (event) => {
    event.preventDefault();
    reportFault(event.reason);
  });
}
