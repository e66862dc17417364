import { FirebaseCrashlytics } from '@capacitor-firebase/crashlytics';
import type { CrashReporter } from '@/interfaces/crash-report';

export const reporter: CrashReporter = {
  setUser: (userId) => FirebaseCrashlytics.setUserId({ userId }),
  record: (report) => FirebaseCrashlytics.recordException(report),
};
