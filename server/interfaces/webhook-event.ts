import { z } from 'zod';

const MOST_IDS = 1000;
const id = z.string().nullish();
const ids = z.array(z.string()).max(MOST_IDS).nullish();

/** Only whom an event concerns is read. Its type and dates may be repeated, late or new to us. */
export const webhookSchema = z.object({
  event: z.object({
    app_user_id: id,
    original_app_user_id: id,
    aliases: ids,
    transferred_from: ids,
    transferred_to: ids,
  }),
});

/** The ids that could be our accounts'. The rest are RevenueCat's own, for anonymous customers. */
export function accountIdsOf({ event }: z.infer<typeof webhookSchema>): string[] {
  return Object.values(event)
    .flat()
    .flatMap((candidate) => z.guid().safeParse(candidate).data ?? []);
}
