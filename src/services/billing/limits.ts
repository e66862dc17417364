import { FREE_CASE_LIMIT, type CaseKind } from '@/interfaces/plan';
import { courtCases } from '@/services/court-cases/cases';
import { hasPlus } from './plus';

/** Goes by what the phone knows now. For USCIS, the server has the last word when the case is saved. */
export async function mayAddCase(kind: CaseKind): Promise<boolean> {
  if (hasPlus.value) return true;
  if (kind === 'court') return courtCases.value.length < FREE_CASE_LIMIT;
  const [{ loadUscisCases, uscisCases }, { profile }] = await Promise.all([
    import('@/services/uscis/cases'),
    import('@/services/session/session'),
  ]);
  await loadUscisCases();
  return uscisCases.value.length < FREE_CASE_LIMIT || profile.value?.isPlus === true;
}
