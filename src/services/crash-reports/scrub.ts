import type { CrashReport } from '@/interfaces/crash-report';

const MOST_CHARACTERS = 500;
const MOST_FRAMES = 30;
const OWN_SCRIPT = /\/assets\/([\w.-]{1,80}\.js):(\d{1,6}):(\d{1,6})\)?$/gm;

/** Every digit goes, of any script, so no spelling or encoding of an A-Number or a receipt can get through. */
export function scrubText(text: string): string {
  return text
    .slice(0, MOST_CHARACTERS)
    .replace(/\S+(?:@|%40)\S*/g, '[address]')
    .replace(/[\w.-]{40,}/g, '[token]')
    .replace(/".*"|".*$/s, '"…"') // Parsers and databases quote their input, which may be a name.
    .replace(/\p{N}+/gu, '#');
}

/** All that a crash report may say of an error: its scrubbed text, and places in the app's own scripts. */
export function scrubError(error: unknown): CrashReport {
  if (!(error instanceof Error)) {
    return { message: typeof error === 'string' ? scrubText(error) : `A thrown ${typeof error}`, stacktrace: [] };
  }
  // Android's stack begins with the message.
  const places = (error.stack ?? '').replace(error.message, '').matchAll(OWN_SCRIPT);
  return {
    message: scrubText(`${error.name}: ${error.message}`),
    stacktrace: [...places].slice(0, MOST_FRAMES).map(([, fileName = '', line, column = '']) => ({
      fileName,
      lineNumber: Number(line),
      // The plugin has no field for a column, and in minified code the line alone says little.
      functionName: `column ${column}`,
    })),
  };
}
