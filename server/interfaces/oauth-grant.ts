import { z } from 'zod';

/** An OAuth server's reply. A token that no header can carry would fail every call until it expired. */
export const grantSchema = z.object({
  access_token: z.string().regex(/^[\x21-\x7e]{1,8192}$/),
  /** USCIS sends it as text. */
  expires_in: z.union([z.string(), z.number()]).transform(Number).pipe(z.number()),
});
