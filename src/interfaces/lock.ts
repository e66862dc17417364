/** `failed` is a prompt that could not be shown, or that gave up. `noScreenLock` is a phone with no lock of its own. */
export type OwnerCheck = 'passed' | 'cancelled' | 'failed' | 'noScreenLock';

export interface PhoneLock {
  /** Asks for the phone's own fingerprint, face or code. */
  checkOwner(reason: string): Promise<OwnerCheck>;
  hideInSwitcher(isHidden: boolean): Promise<void>;
}
