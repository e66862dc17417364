import { useRecords } from '@/services/storage/records';
import { useFamily } from './family';
import { familyFromRecords } from './family-records';

export async function eraseFamily(): Promise<void> {
  const family = useFamily();
  await family.change(() => familyFromRecords([]));
  await family.removeDamaged();
}

/** For a database that will not open. */
export async function startAfresh(): Promise<void> {
  await useRecords().setAside();
  await useFamily().load();
}
