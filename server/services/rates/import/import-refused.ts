import { OperatorError, rootCause } from '../../errors';

/** A reason not to import, in words for the operator. */
export class ImportRefused extends OperatorError {}

/** The innermost message, since `fetch` hides the useful one in `cause`. */
export function reasonOf(error: unknown): string {
  const { message, code } = rootCause(error);
  return message || String(code);
}
