import { Capacitor, registerPlugin } from '@capacitor/core';
import { reportFault } from '@/services/platform/faults';
import { withinSeconds } from '@/services/platform/turns';

const MOST_CLEARING_SECONDS = 5;

const WebData = registerPlugin<{ clear(): Promise<void> }>('WebData');

/**
 * Erases what the court's page left behind. Android keeps it on disk, where the in-app browser clears only part of it,
 * and only while the page is open. An iPhone never stores it.
 */
export async function clearCourtData(): Promise<void> {
  if (Capacitor.getPlatform() === 'android')
    await withinSeconds(MOST_CLEARING_SECONDS, WebData.clear()).catch(reportFault);
}
