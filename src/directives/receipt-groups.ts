import { withoutSeparators } from '@/interfaces/typed-text';
import { receiptGroups } from '@/pipes/receipt';
import type { Grouping } from './digit-groups';

/** For `v-digit-groups`: `ioe-0912345678` becomes `IOE 091 234 5678` as it is typed or pasted. */
export const groupReceipt: Grouping = (typed) => receiptGroups(withoutSeparators(typed).toUpperCase()).join(' ');
