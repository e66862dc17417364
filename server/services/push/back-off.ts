/** Google asks for at least 10 seconds before a retry, and for waits that double, with jitter. */
const SHORTEST_WAIT_SECONDS = 10;
export const LONGEST_WAIT_SECONDS = 3600;
const LONGEST_PAUSE_SECONDS = 15 * 60;
const RUN_OF_FAILURES = 3;

export const backOffSeconds = (firstWait: number, attempts: number) =>
  Math.max(firstWait, SHORTEST_WAIT_SECONDS) * 2 ** (attempts - 1) * (1 + Math.random() / 4);

/** Holds back all of one server's pushes while FCM is failing, or has asked for a wait. Times are in milliseconds. */
export function createPushPause(firstWait: number) {
  let until = 0;
  let failures = 0;
  let pauses = 0;

  return {
    isOn: (now: number) => now < until,

    noteFailure({ attempts, waitSeconds }: { attempts: number; waitSeconds: number }, now: number): void {
      // A few phones whose pushes always fail must not hold back those of all the others.
      const isRun = ++failures >= RUN_OF_FAILURES && attempts === 1 && now >= until;
      const seconds = isRun ? Math.min(backOffSeconds(firstWait, ++pauses), LONGEST_PAUSE_SECONDS) : 0;
      until = Math.max(until, now + Math.max(seconds, waitSeconds) * 1000);
    },

    noteSuccess(): void {
      failures = pauses = 0;
    },

    end(): void {
      until = failures = pauses = 0;
    },
  };
}
