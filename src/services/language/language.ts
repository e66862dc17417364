import { computed, readonly, ref } from 'vue';
import { createI18n } from 'vue-i18n';
import type { Language, Translate } from '@/interfaces/language';
import { readPreference, writePreference } from '@/services/storage/preferences';

/** The subjects that the first cards need. The rest wait until those show. */
const FIRST_SUBJECTS = ['common', 'court', 'demo'];

const files =
  import.meta.env.MODE === 'demo'
    ? import.meta.glob<object>('./messages/*.json', { import: 'default' })
    : import.meta.glob<object>(['./messages/*.json', '!./messages/demo*'], { import: 'default' });
// eslint-disable-next-line @typescript-eslint/no-deprecated -- without it, version 11 starts in its legacy mode
const composer = createI18n<object, string, false>({ legacy: false, locale: 'es', missingWarn: false }).global;
const merged = new Set<string>();
const chosen = ref(false);

export const language = computed(() => composer.locale.value as Language);
/** For `Intl`. The US forms keep the 12-hour clock that court notices use. */
export const locale = computed(() => `${language.value}-US`);
export const hasChosenLanguage = readonly(chosen);

export const t: Translate = (key, values = {}) => composer.t(key, values);

async function loadMessages(wanted: Language, subjects?: string[]): Promise<void> {
  await Promise.all(
    Object.entries(files).map(async ([path, load]) => {
      const [subject = '', fileLanguage] = path.replace('./messages/', '').split('.');
      if (fileLanguage !== wanted || merged.has(path) || subjects?.includes(subject) === false) return;
      composer.mergeLocaleMessage(wanted, { [subject]: await load() });
      merged.add(path);
    }),
  );
}

function show(wanted: Language): void {
  composer.locale.value = wanted;
  document.documentElement.lang = wanted;
  document.title = t('common.appName');
}

export function loadAllMessages(): Promise<void> {
  return loadMessages(language.value);
}

export async function restoreLanguage(): Promise<void> {
  const saved = await readPreference<Language>('language');
  const wanted = saved ?? (navigator.language.startsWith('en') ? 'en' : 'es');
  await loadMessages(wanted, FIRST_SUBJECTS);
  show(wanted);
  chosen.value = saved !== null;
}

export async function chooseLanguage(wanted: Language): Promise<void> {
  await loadMessages(wanted);
  show(wanted);
  chosen.value = true;
  await writePreference('language', wanted);
}
