import type { Directive } from 'vue';

/**
 * On a screen: each time it comes to the front, moves the focus to the link or button that the person left it by, or
 * else to its title. Ionic's own focus manager loses its way when the screen is one of several tabs.
 */
export const vScreenFocus: Directive<HTMLElement> = {
  mounted(screen) {
    let leftBy: HTMLElement | null = null;
    let wasShown = false;
    screen.addEventListener('click', ({ target }) => (leftBy = (target as Element).closest<HTMLElement>('a, button')));

    function takeFocus() {
      if (screen.contains(document.activeElement)) return;
      (leftBy?.isConnected ? leftBy : screen.querySelector('h1'))?.focus({ preventScroll: true });
      leftBy = null;
    }

    // A screen behind the one in front has no size.
    new ResizeObserver(([entry]) => {
      const isShown = Boolean(entry?.contentRect.width);
      // After the frame that reveals the screen, which focusing would hold up.
      if (isShown && !wasShown) requestAnimationFrame(() => setTimeout(takeFocus));
      wasShown = isShown;
    }).observe(screen);
  },
};
