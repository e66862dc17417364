import { z } from 'zod';
import { withoutSeparators } from '../typed-text';
import { emailField, languageField } from './fields';

export const CODE_LENGTH = 6;
export const CODE_MINUTES = 10;

/** Problem: `notCode`. */
export const codeField = z
  .string()
  .overwrite(withoutSeparators)
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), 'notCode');

/** `POST /auth/code`. The reply is the same for every address. */
export const codeRequestSchema = z.object({ email: emailField, language: languageField.optional() });
export const codeSentSchema = z.object({ expiresInSeconds: z.number() });

/** `POST /auth/verify`, which gives a session. `language` is kept only for a new account. */
export const verifyRequestSchema = codeRequestSchema.extend({ code: codeField });

/** `POST /auth/refresh`, which gives a session or 401, and `POST /auth/sign-out`, which always gives 204. */
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** The refresh token stays the same, so a lost reply costs nothing. Each refresh extends it to 30 days. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  /** The access token's life. */
  expiresInSeconds: z.number(),
  refreshToken: z.string(),
  userId: z.uuid(),
});
export type Session = z.infer<typeof sessionSchema>;
