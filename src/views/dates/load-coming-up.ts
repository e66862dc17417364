import type { Component } from 'vue';
import { language, loadMessages } from '@/services/language/language';

let loading: Promise<Component> | undefined;

/** Once this has ended, it gives the part again before the next paint, which a second `import()` does not promise. */
export const loadComingUp = () =>
  (loading ??= Promise.all([import('./ComingUp.vue'), loadMessages(language.value, ['dates'])]).then(
    ([part]) => part.default as Component,
  ));
