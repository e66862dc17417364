import type { Directive } from 'vue';

/** On a form that takes another's place: moves to its first field, so that the focus is not left on nothing. */
export const vAutofocus: Directive<HTMLFormElement> = {
  mounted: (form) => form.querySelector('input')?.focus(),
};
