/** A queue: each task starts when the one before it has ended, well or badly. */
export function oneAtATime() {
  let last: Promise<unknown> = Promise.resolve();
  return <Result>(task: () => Promise<Result>): Promise<Result> => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
}

/** Runs the task after each call, but never twice at once: calls that come during a run share the next one. */
export function coalesced(task: () => Promise<void>): () => Promise<void> {
  const inTurn = oneAtATime();
  let next: Promise<void> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return task();
    }));
}

/** Rejects if the work has not ended in time. It counts only while the app runs, since a phone may suspend it mid-call. */
export function withinSeconds<Result>(seconds: number, work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    let left = seconds;
    const timer = setInterval(() => --left <= 0 && end(), 1000);
    function end() {
      clearInterval(timer);
      reject(new Error(`No answer within ${seconds} seconds.`));
    }
    void work.then(resolve, reject).finally(end);
  });
}
