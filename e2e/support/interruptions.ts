import { expect, type Phone } from '../harness';

const SQLITE = 'CapacitorSQLite';

/** Handles, in the plugin's place, the next call to this method whose options match. */
function onNextCall(phone: Phone, call: string, about: RegExp, handle) {
  const [plugin, method] = call.split('.');
  const undo = phone.bridge.intercept(plugin!, method!, (options, proceed) => {
    if (!about.test(JSON.stringify(options))) return proceed();
    undo();
    return handle(proceed);
  });
}

/** Ends the app before the nth statement of its next write to the court cases. */
export const killInWrite = (phone: Phone, nth: number, call = `${SQLITE}.executeSet`) =>
  new Promise((gone) =>
    onNextCall(phone, call, /courtCase/, (proceed) => {
      gone(phone.database.killAtStatement(nth));
      return proceed();
    }),
  );

export const killInMigration = (phone: Phone, nth: number) => killInWrite(phone, nth, `${SQLITE}.execute`);

/** Ends the app when the phone has done as it asked, and before the app hears so. */
export const killAfterCall = (phone: Phone, call: string, about = /./) =>
  new Promise((gone) =>
    onNextCall(phone, call, about, async (proceed) => {
      await proceed();
      gone(phone.killNow());
    }),
  );

export const killAfterWrite = (phone: Phone) => killAfterCall(phone, `${SQLITE}.executeSet`, /courtCase/);

/** Does something that the app's end may cut short, and waits for that end. */
export async function untilKilled(killed: Promise<unknown>, action: () => Promise<unknown>) {
  let isKilled = false;
  void killed.then(() => (isKilled = true));
  const failure = await action().then(() => '', String);
  await expect.poll(() => isKilled, { message: `The app is ended. ${failure}` }).toBe(true);
}

/** Keeps the next direct lookup waiting. Resolves, once it has been sent, to the way to let it go on. */
export const holdLookup = (phone: Phone) =>
  new Promise<() => void>((sent) =>
    onNextCall(phone, 'CapacitorHttp.get', /GetCaseInfo/, async (proceed) => {
      await new Promise<void>((release) => sent(release));
      return proceed();
    }),
  );

/**
 * Hurries the app's time limits along. `isMet` must be something that the app itself does next: while a plugin is at
 * work in real time, its limit would run out too.
 */
export const runClockUntil = (phone: Phone, isMet: () => boolean) =>
  expect.poll(() => isMet() || phone.page.clock.runFor(3000).then(isMet), { intervals: [100] }).toBe(true);
