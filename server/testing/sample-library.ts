import { sql } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { articleRow } from '../services/articles/article-row';
import { readStartingLibrary } from '../services/articles/starting-library';
import { articles } from '../services/database/schema/articles';

/** Publishes numbered copies of the starting articles, so that a large library has texts of real length. */
export async function addArticles(db, count: number) {
  const library = await readStartingLibrary();
  const rows = Array.from({ length: count }, (_, index) => {
    const [original, copy] = [library[index % library.length], Math.floor(index / library.length)];
    const content = {
      ...original,
      slug: `${original.slug}-${copy}`,
      title: `${original.title} ${copy}`,
      position: 1000,
    };
    return { ...articleRow(content), publishedAt: new Date(0) };
  });
  for (let start = 0; start < count; start += 200) await db.insert(articles).values(rows.slice(start, start + 200));
}

/** Requests from "Person 1" onwards, in that order. Every tenth is new, and the rest are closed. */
export async function addRequests(db, userId: string, count: number) {
  await db.execute(sql`
    insert into consultation_requests (id, user_id, name, phone, language, case_type, message, consent, contact_name, status, announce_at)
    select gen_random_uuid(), ${userId}, 'Person ' || n, '+13055550123', 'es', 'asylum', repeat('Necesito ayuda. ', 12),
      true, 'Demo Legal Aid', case when n % 10 = 0 then 'new' else 'closed' end, null
    from generate_series(1, ${count}::int) n`);
}

export const sampleConsultation = (fields = {}) => ({
  id: randomUUID(),
  name: 'Rosa Inventada',
  phone: '(305) 555-0123',
  email: '',
  language: 'es',
  caseType: 'asylum',
  message: 'Necesito ayuda con mi caso.',
  consent: true,
  contactName: 'Demo Legal Aid',
  ...fields,
});
