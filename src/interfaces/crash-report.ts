export interface CrashReport {
  message: string;
  stacktrace: { fileName: string; lineNumber: number; functionName: string }[];
}

export interface CrashReporter {
  /** An empty id stands for nobody. */
  setUser(userId: string): Promise<void>;
  record(report: CrashReport): Promise<void>;
}
