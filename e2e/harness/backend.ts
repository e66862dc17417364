import { rmSync } from 'node:fs';
import { tsImport } from 'tsx/esm/api';
import { builtApp } from '../../cli/demo-pages';
import type { DemoOptions, startDemo as StartDemo } from '../../cli/start-demo';
import { newDataFolder } from '../../server/testing/data-folder';

/** The real server with an empty database, and every stand-in, on free ports. */
export async function startBackend(appFolder?: string, options: Partial<DemoOptions> = {}) {
  // Playwright's own loader cannot import JSON in the way that the server does.
  const { startDemo }: { startDemo: typeof StartDemo } = await tsImport('../../cli/start-demo.ts', import.meta.url);
  const dataDir = await newDataFolder();
  const logReaders = new Set<(line: string) => void>();
  const { close, ...demo } = await startDemo({
    port: 0,
    dataDir,
    appFiles: appFolder ? builtApp(appFolder) : undefined,
    environment: { LOG_LEVEL: 'debug' },
    logTo: { write: (line) => logReaders.forEach((read) => read(line)) },
    ...options,
  });

  return {
    ...demo,

    /** Calls a stand-in's control route, and gives its JSON. */
    async control(method: string, path: string, body?: unknown) {
      const json = body !== undefined && {
        body: JSON.stringify(body),
        headers: { 'content-type': 'application/json' },
      };
      const response = await fetch(demo.standInsUrl + path, { method, redirect: 'manual', ...json });
      const text = await response.text();
      if (response.status >= 400) throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
      return text ? JSON.parse(text) : undefined;
    },

    /** Returns the way to stop reading. */
    onLog(read: (line: string) => void) {
      logReaders.add(read);
      return () => void logReaders.delete(read);
    },

    async stop() {
      await close();
      rmSync(dataDir, { recursive: true });
    },
  };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
