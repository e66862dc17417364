import type { Directive } from 'vue';

/** Keeps a dialog element open, with the focus inside it, for as long as it is rendered. */
export const vModal: Directive<HTMLDialogElement> = {
  mounted: (dialog) => dialog.showModal(),
  beforeUnmount: (dialog) => dialog.close(),
};
