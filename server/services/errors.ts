import type { ApiErrorBody, ErrorCode } from '../../src/interfaces/api/errors';

/** A refusal that the caller is told about. Its message must not repeat the input. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Omit<ApiErrorBody, 'code' | 'message'> = {},
  ) {
    super(message);
  }
}

/** A fault whose message is written for the operator and holds nobody's data, so it is printed and logged whole. */
export class OperatorError extends Error {}

/** The innermost cause. Drizzle wraps the driver's error, which has the SQLSTATE. */
export function rootCause(error: unknown): Error & { code?: unknown; constraint?: unknown; syscall?: string } {
  if (!(error instanceof Error)) return new Error('A value that is not an error was thrown');
  return error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** The innermost message, since `fetch` and Drizzle hide the useful one in `cause`. It may quote the input. */
export function reasonOf(error: unknown): string {
  const { message, code } = rootCause(error);
  return message || String(code);
}
