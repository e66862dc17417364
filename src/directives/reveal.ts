import type { Directive } from 'vue';

function reveal(element: HTMLElement): void {
  element.scrollIntoView({ block: 'nearest' });
}

/** Scrolls a message into view when it appears, so that it is not missed below the fold. */
export const vReveal: Directive<HTMLElement, boolean | undefined> = {
  mounted(element, { value }) {
    if (value !== false) reveal(element);
  },
};

/** On a form: after a submit that left errors, moves to the first field that has one. */
export const vFocusFirstError: Directive<HTMLFormElement> = {
  mounted(form) {
    form.addEventListener('submit', () =>
      requestAnimationFrame(() => {
        const field = form.querySelector<HTMLElement>('[aria-invalid="true"]');
        field?.focus({ preventScroll: true });
        field?.scrollIntoView({ block: 'center' });
      }),
    );
  },
};
