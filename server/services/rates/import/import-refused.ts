/** A reason not to import, in words for the operator. */
export class ImportRefused extends Error {
  override name = 'ImportRefused';
}

/** The innermost message, since `fetch` hides the useful one in `cause`. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? reasonOf(error.cause) : error.message || error.name;
}
