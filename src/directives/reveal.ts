import type { Directive } from 'vue';

/** A screen behind the one in front has no size, so this waits until the element has one. */
function reveal(element: HTMLElement): void {
  const observer = new ResizeObserver(() => {
    if (element.offsetHeight === 0) return;
    observer.disconnect();
    element.scrollIntoView({ block: element.offsetHeight > innerHeight / 2 ? 'start' : 'nearest' });
  });
  observer.observe(element);
}

/** Scrolls an element into view when it appears, and whenever the value changes to anything but false. */
export const vReveal: Directive<HTMLElement, boolean | number | undefined> = {
  mounted(element, { value }) {
    if (value !== false) reveal(element);
  },
  updated(element, { value, oldValue }) {
    if (value !== false && value !== oldValue) reveal(element);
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
