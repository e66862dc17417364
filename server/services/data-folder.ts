import { accessSync, constants, mkdirSync } from 'node:fs';
import { OperatorError, reasonOf } from './errors';

/** Makes sure of DATA_DIR. A new one is for its owner's eyes only. */
export function prepareDataFolder(dataDir: string): void {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(`DATA_DIR must be a folder that this user can write to: ${reasonOf(error)}`);
  }
}
