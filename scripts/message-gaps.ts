import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LANGUAGES } from '../src/interfaces/language.ts';

interface MessageTree {
  [key: string]: string | MessageTree;
}

function flatten(tree: MessageTree, prefix: string): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[`${prefix}.${key}`, value] as [string, string]] : flatten(value, `${prefix}.${key}`),
  );
}

function readMessages(folder: string, language: string): Map<string, string> {
  const ending = `.${language}.json`;
  const files = existsSync(folder) ? readdirSync(folder).filter((file) => file.endsWith(ending)) : [];
  return new Map(
    files.flatMap((file) =>
      flatten(JSON.parse(readFileSync(join(folder, file), 'utf8')) as MessageTree, file.replace(ending, '')),
    ),
  );
}

function keysUsedIn(source: string): string[] {
  return readdirSync(source, { recursive: true, encoding: 'utf8' })
    .filter((file) => /(?<!\.test)\.(ts|vue)$/.test(file))
    .flatMap((file) => readFileSync(join(source, file), 'utf8').match(/(?<=\bt\(\s*')[\w.]+(?=')/g) ?? []);
}

const placeholders = (text: string) => [...new Set(text.match(/\{\w+\}/g))].sort().join();

/** Names each string that a language lacks, or whose placeholders differ between the languages. */
export function findMessageGaps(source: string): string[] {
  const folder = join(source, 'services/language/messages');
  const tables = LANGUAGES.map((language) => ({ language, messages: readMessages(folder, language) }));
  const keys = new Set([...tables.flatMap(({ messages }) => [...messages.keys()]), ...keysUsedIn(source)]);
  return [...keys].flatMap((key) => {
    const lacking = tables.filter(({ messages }) => !messages.get(key)?.trim());
    if (lacking.length > 0) return lacking.map(({ language }) => `${key} is missing in ${language}`);
    const forms = new Set(tables.map(({ messages }) => placeholders(messages.get(key) ?? '')));
    return forms.size > 1 ? [`${key} has other placeholders in each language`] : [];
  });
}
