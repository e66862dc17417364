import { z } from 'zod';

/** Each refusal's machine code, with its HTTP status. The app words them itself, in the person's language. */
export const ERROR_STATUS = {
  invalid_input: 400,
  wrong_code: 400,
  unauthorized: 401,
  limit_reached: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  duplicate_receipt: 409,
  too_many_cases: 409,
  terms_changed: 409,
  too_large: 413,
  unsupported_type: 415,
  rate_limited: 429,
  too_many_consultations: 429,
  internal: 500,
  unavailable: 503,
  mail_unavailable: 503,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]),
  /** In English, for developers. It never repeats the input. */
  message: z.string(),
  /** With `invalid_input`: each wrong field's problem, such as `{ label: 'aNumber' }`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** With `rate_limited`. */
  retryAfterSeconds: z.number().optional(),
  /** With `rate_limited` for a code: one of this many digits was sent, and still works. */
  codeLength: z.int().optional(),
  /** With `unauthorized` for a refresh: the account has been deleted. */
  accountGone: z.boolean().optional(),
  /** With `duplicate_receipt`: the case that already follows it. */
  caseId: z.uuid().optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
