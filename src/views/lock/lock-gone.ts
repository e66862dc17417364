import { t } from '@/services/language/language';
import { useLock } from '@/services/lock/lock';
import { ask } from '@/services/screen/questions';

/** The lock stays on unless the person turns it off, so that it holds again once the phone has its own. */
export async function sayIfLockIsGone(): Promise<void> {
  const lock = useLock();
  if (lock.lastCheck !== 'noScreenLock') return;
  const answer = await ask({
    title: t('lock.gone.title'),
    lines: [t('lock.gone.text')],
    choices: [{ value: 'off', label: t('lock.gone.turnOff'), kind: 'soft' }],
    dismissLabel: t('common.close'),
  });
  if (answer) await lock.turn(false);
}
