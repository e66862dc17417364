import { randomUUID } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

// Builds the court stand-in's page as Gatsby builds the real one: HTML rendered ahead, and a script that takes it over.

const path = (relative: string) => fileURLToPath(new URL(`../${relative}`, import.meta.url));
const SOURCE = path('stand-ins/court/site');
const BUILT = path('dist/court-site');
const RENDERER = path(`.cache/court-site/${process.pid}.cjs`);

/** Whole or not at all, since a running stand-in may be serving the file. */
function publish(name: string, content: string | Uint8Array) {
  const draft = `${BUILT}/.${randomUUID()}`;
  writeFileSync(draft, content);
  renameSync(draft, `${BUILT}/${name}`);
}

const shared = { bundle: true, minify: true, define: { 'process.env.NODE_ENV': '"production"' } };
mkdirSync(BUILT, { recursive: true });

const entryPoints = [`${SOURCE}/take-over.tsx`, `${SOURCE}/in-a-sheet.ts`];
for (const file of buildSync({ ...shared, entryPoints, outdir: BUILT, write: false }).outputFiles) {
  publish(basename(file.path), file.contents);
}
for (const name of readdirSync(`${SOURCE}/public`)) publish(name, readFileSync(`${SOURCE}/public/${name}`));

buildSync({ ...shared, entryPoints: [`${SOURCE}/render.tsx`], platform: 'node', outfile: RENDERER });
const { renderPage } = createRequire(import.meta.url)(RENDERER) as { renderPage: (language: string) => string };
for (const language of ['en', 'es']) publish(`${language}.html`, renderPage(language));
rmSync(RENDERER);
