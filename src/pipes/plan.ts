import type { Translate } from '@/interfaces/language';
import { NEVER, type Offer, type Subscription } from '@/interfaces/subscription';
import { dateFormat } from './formatters';

/** "$4.99 a month". */
export function planPrice({ period, price }: Offer, t: Translate): string {
  return t(`billing.price.${period}`, { price });
}

/** "Renews on February 4, 2027." With only a kept date, it cannot say whether Plus will renew. */
export function planEnd(
  { endsAt, renewal }: Pick<Subscription, 'endsAt'> & Partial<Subscription>,
  { now, locale, timeZone }: { now: number; locale: string; timeZone: string },
  t: Translate,
): string {
  if (endsAt === NEVER) return t('billing.plan.noEnd');
  const date = dateFormat(locale, { dateStyle: 'long', timeZone }).format(new Date(endsAt));
  return t(`billing.plan.${Date.parse(endsAt) > now ? (renewal ?? 'paid') : 'ended'}`, { date });
}
