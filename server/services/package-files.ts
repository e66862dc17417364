import { fileURLToPath } from 'node:url';

/** A file that ships in the package. This module is two folders deep both as source and when built into dist/cli. */
export function packageFile(path: string): string {
  return fileURLToPath(new URL(`../../${path}`, import.meta.url));
}
