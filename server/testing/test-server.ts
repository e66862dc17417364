import { randomUUID } from 'node:crypto';
import { rmSync } from 'node:fs';
import { afterAll } from 'vitest';
import { startDemo } from '../../cli/start-demo';
import type { Environment } from '../interfaces/settings';
import { newDataFolder } from './data-folder';
import { createDatabase, POSTGRES_URL } from './test-database';

/** JSON calls over a real socket. Each gives `{ status, headers, body }`; a body that is not JSON comes as text. */
export function client(url: string, commonHeaders: Record<string, string> = {}) {
  const call =
    (method: string) =>
    async (path: string, body?: unknown, headers: Record<string, string> = {}) => {
      const response = await fetch(url + path, {
        method,
        redirect: 'manual',
        headers: { ...(body !== undefined && { 'content-type': 'application/json' }), ...commonHeaders, ...headers },
        body: body === undefined ? undefined : JSON.stringify(body),
      });
      const text = await response.text();
      const isJson = text && response.headers.get('content-type')?.includes('json');
      return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
    };
  return { get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH'), delete: call('DELETE') };
}

export const newEmail = () => `${randomUUID()}@example.org`;

/** The calls that a test makes to a running server and its stand-ins. */
export function visitor(url: string, standInsUrl: string) {
  const api = client(url);
  const standIns = client(standInsUrl);
  const mailTo = async (email: string) => (await standIns.get('/control/mail')).body.filter(({ to }) => to === email);
  const lastCode = async (email: string): Promise<string> => /^\d[\d ]+$/m.exec((await mailTo(email)).at(-1).text)![0];

  async function signIn(email = newEmail(), language = 'en') {
    await api.post('/auth/code', { email, language });
    const { body: session } = await api.post('/auth/verify', { email, language, code: await lastCode(email) });
    return { ...session, email, ...client(url, { authorization: `Bearer ${session.accessToken}` }) };
  }
  return { api, standIns, mailTo, lastCode, signIn };
}

/**
 * The real server and the stand-ins, on a database of their own: PostgreSQL when TEST_DATABASE_URL is set, else
 * PGlite. Await it at the top of a test file; it closes after the file. Jobs run only through `jobs.runNow`.
 */
export async function startTestServer(environment: Environment = {}) {
  const dataDir = await newDataFolder();
  const database = POSTGRES_URL ? await createDatabase(POSTGRES_URL) : undefined;
  const logLines: string[] = [];
  const demo = await startDemo({
    port: 0,
    dataDir,
    runJobs: false,
    logTo: { write: (line) => void logLines.push(line) },
    environment: { LOG_LEVEL: 'debug', DATABASE_URL: database?.url, ...environment },
  });
  afterAll(async () => {
    await demo.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true });
  });
  return { ...demo, ...visitor(demo.url, demo.standInsUrl), db: demo.services.db, logLines };
}
