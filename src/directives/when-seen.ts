import type { Directive } from 'vue';

const observers = new WeakMap<Element, IntersectionObserver>();

/** Calls its function each time the element comes into view. */
export const vWhenSeen: Directive<HTMLElement, () => unknown> = {
  mounted(element, { value: onSeen }) {
    const observer = new IntersectionObserver((entries) => entries.some((entry) => entry.isIntersecting) && onSeen());
    observers.set(element, observer);
    observer.observe(element);
  },
  unmounted(element) {
    observers.get(element)?.disconnect();
  },
};
