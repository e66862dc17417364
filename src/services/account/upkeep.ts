import { atEachChance } from '@/services/api/each-chance';
import { keepProfileCurrent } from './profile';
import { sendRevocations } from './revocations';

export async function startAccountUpkeep(): Promise<void> {
  await Promise.all([keepProfileCurrent(), atEachChance(sendRevocations)]);
}
