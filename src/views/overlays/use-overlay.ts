import { useBackButton } from '@ionic/vue';
import { onBeforeUnmount } from 'vue';
import { createTapShield } from './tap-shield';

type Overlay = HTMLIonAlertElement | HTMLIonModalElement | HTMLIonToastElement;

/** Longer than the gap between the two taps of a double tap. */
const DOUBLE_TAP_MS = 500;
const OVER_PAGES = 101;

/** Covers the screen at once, and swallows taps until the overlay is open and the finger has paused. */
function shieldFromTaps(opened: Promise<unknown>) {
  const shield = createTapShield();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function waitForPause() {
    clearTimeout(timer);
    timer = setTimeout(() => void opened.finally(() => shield.remove()), DOUBLE_TAP_MS);
  }
  shield.element.addEventListener('pointerdown', waitForPause);
  shield.raise();
  waitForPause();
  return shield;
}

/**
 * Presents one of Ionic's overlays for as long as the calling component lives, as Ionic's controllers do. Importing
 * those would put every overlay in the start-up script.
 */
export function useOverlay(overlay: Overlay) {
  overlay.hasController = true;
  overlay.classList.add('overlay-hidden');
  document.querySelector('ion-app')?.append(overlay);
  // An Ionic element has drawn itself by the next frame.
  const opened = new Promise(requestAnimationFrame).then(() => overlay.present());
  const close = () => void opened.then(() => overlay.dismiss());
  onBeforeUnmount(close);
  return { opened, close };
}

/** An overlay that takes over the screen. It never takes the tap that opened it, and Android's back button closes it. */
export function useDialog(overlay: Overlay) {
  const { opened, close } = useOverlay(overlay);
  const shield = shieldFromTaps(opened);
  const backButton = useBackButton(OVER_PAGES, close);
  onBeforeUnmount(() => {
    backButton.unregister();
    shield.remove();
  });
  return close;
}
