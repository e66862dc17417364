/** Finishes the work in progress before exiting. Under npm one Ctrl+C arrives twice, so repeats are ignored. */
export function closeOnSignal(close: () => Promise<void>): void {
  let closing: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      closing ??= close().then(() => process.exit(0));
    });
  }
}
