import { FirebaseCrashlytics } from '@capacitor-firebase/crashlytics';
import type { CrashReporter } from '@/interfaces/crash-report';
import { defineAdapter } from '@/services/platform/adapter';

export const useCrashReporter = defineAdapter<CrashReporter>('reporter', {
  setUser: (userId) => FirebaseCrashlytics.setUserId({ userId }),
  record: (report) => FirebaseCrashlytics.recordException(report),
});
