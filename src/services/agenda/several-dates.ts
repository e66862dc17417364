import { useFamily } from '@/services/family/family';
import { useAgenda } from './agenda';
import { sharedKey } from './shared-key';

/**
 * Whether there is more to keep in mind than one hearing's card says. Relatives at one hearing have one date, and so
 * has a case whose sources disagree. No card shows the person's own dates, so one of those is enough.
 */
export function hasSeveralDates(): boolean {
  const { coming } = useAgenda();
  const [first, ...rest] = coming.filter(({ source }) => source !== 'estimate');
  return (
    useFamily().dates.some(({ doneAt }) => !doneAt) ||
    rest.some(
      (item) =>
        first && (item.kind !== first.kind || (item.ownerId !== first.ownerId && sharedKey(item) !== sharedKey(first))),
    )
  );
}
