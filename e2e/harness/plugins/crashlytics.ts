import type { Options } from '../plugin';

export function crashlytics() {
  const plugin = {
    name: 'FirebaseCrashlytics',
    userId: '',
    reports: [] as Options[],
    /** Any other report fails the test, unless it only repeats what a plugin said or that one was silent. */
    expected: [] as RegExp[],
    methods: {
      setUserId({ userId }: Options) {
        if (typeof userId !== 'string') throw new Error('userId must be provided.');
        plugin.userId = userId;
      },
      recordException(report: Options) {
        if (typeof report.message !== 'string') throw new Error('message must be provided.');
        plugin.reports.push(report);
      },
    },
  };
  return plugin;
}
