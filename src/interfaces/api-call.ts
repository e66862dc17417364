import type { ZodType } from 'zod';

export interface ApiCall<Reply> {
  /** GET unless given. */
  method?: 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** A list is joined with commas. Undefined values are left out. */
  query?: Record<string, string | number | number[] | undefined>;
  body?: unknown;
  /** The contract's schema of the reply. Without one, the reply must be a 204. */
  reply?: ZodType<Reply>;
}
