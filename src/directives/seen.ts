import type { Directive } from 'vue';

const LOOK_EVERY_MS = 100;
const EDGE = 12;
/** With large text the element may be taller than the screen, and its first lines must do. */
const FIRST_LINES = 120;

/** Whether it is on the screen with nothing over it: no header, dialog or other screen. */
function isInSight(element: HTMLElement): boolean {
  const { left, width, top, bottom } = element.getBoundingClientRect();
  const heights = [top + EDGE, Math.min(bottom - EDGE, top + FIRST_LINES)];
  return !document.hidden && heights.every((y) => element.contains(document.elementFromPoint(left + width / 2, y)));
}

function whenInSight(element: HTMLElement, onSeen: () => unknown): () => void {
  let timer: ReturnType<typeof setInterval> | undefined;
  const stop = () => {
    clearInterval(timer);
    observer.disconnect();
  };
  const look = () => {
    if (!isInSight(element)) return;
    stop();
    onSeen();
  };
  // Nothing tells when what covers an element goes, so it is looked at for as long as it lies within the screen.
  const observer = new IntersectionObserver((entries) => {
    clearInterval(timer);
    if (!entries.at(-1)?.isIntersecting) return;
    timer = setInterval(look, LOOK_EVERY_MS);
    look();
  });
  observer.observe(element);
  return stop;
}

const watching = new WeakMap<HTMLElement, () => void>();

function watchFor(element: HTMLElement, onSeen?: () => unknown): void {
  watching.get(element)?.();
  if (onSeen) watching.set(element, whenInSight(element, onSeen));
}

/** Calls the function once, when the element has been in the person's sight. Another function starts it over. */
export const vSeen: Directive<HTMLElement, (() => unknown) | undefined> = {
  mounted: (element, { value }) => {
    watchFor(element, value);
  },
  updated: (element, { value, oldValue }) => {
    if (value !== oldValue) watchFor(element, value);
  },
  unmounted: (element) => {
    watchFor(element);
  },
};
