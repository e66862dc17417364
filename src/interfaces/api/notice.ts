import { z } from 'zod';

export const pinnedNoticeSchema = z.object({
  es: z.string().describe('Plain text. Empty when it was written only in the other language.'),
  en: z.string(),
  postedOn: z.iso.date(),
  lastDay: z.iso.date().describe('It is not shown after this day'),
});
export type PinnedNotice = z.infer<typeof pinnedNoticeSchema>;

/** `GET /notice`. */
export const noticeReplySchema = z.object({ notice: pinnedNoticeSchema.nullable() });
