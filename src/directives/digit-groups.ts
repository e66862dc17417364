import type { Directive } from 'vue';

/** Rewrites typed text with its separators in place. It must keep every character that carries meaning. */
export type Grouping = (typed: string) => string;

/** Groups a number while it is typed, and keeps the caret where the person had it. */
export const vDigitGroups: Directive<HTMLInputElement, Grouping | undefined> = {
  created(input, { value: group }) {
    if (!group) return;
    const regroup = () => {
      const caret = group(input.value.slice(0, input.selectionStart ?? undefined)).length;
      input.value = group(input.value);
      input.setSelectionRange(caret, caret);
    };
    // Capturing runs before v-model reads the value. Rewriting during a composition makes Android repeat letters.
    input.addEventListener(
      'input',
      (event) => {
        if (!event.isComposing) regroup();
      },
      { capture: true },
    );
  },
};
