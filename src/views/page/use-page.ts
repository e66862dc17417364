import { useIonRouter } from '@ionic/vue';
import { computed, getCurrentInstance, onMounted, ref, watch } from 'vue';
import { useRoute, type RouteLocationRaw } from 'vue-router';
import { afterPaint } from '@/services/platform/clock';

/** Ionic keeps screens alive behind the one in front, so mounting does not tell when a screen is seen. */
export function useIsInFront() {
  const route = useRoute();
  const ownPath = route.path;
  return computed(() => route.path === ownPath);
}

/** Runs now, and each time the person comes back to this screen. */
export function onShown(action: () => unknown): void {
  watch(useIsInFront(), (inFront) => inFront && action(), { immediate: true });
}

/** Turns true once this part's screen has been drawn, and has begun to slide in. */
export function useHasOpened() {
  const hasOpened = ref(false);
  const part = getCurrentInstance();
  onMounted(async () => {
    const page = (part?.vnode.el as Node | null)?.parentElement?.closest('.ion-page');
    do await afterPaint();
    while (page?.isConnected && page.matches('.ion-page-invisible'));
    await afterPaint();
    hasOpened.value = true;
  });
  return hasOpened;
}

export function useNavigation() {
  const router = useIonRouter();
  return {
    push: (to: RouteLocationRaw) => router.push(to),
    /** Goes on, and leaves this screen out of the way back. */
    replace: (to: RouteLocationRaw) => router.navigate(to, 'forward', 'replace'),
    /** Goes back, or to the fallback when the app was opened on this screen. */
    back: (fallback: RouteLocationRaw) =>
      router.canGoBack() ? router.back() : router.navigate(fallback, 'back', 'replace'),
    /** Starts over at a tab. */
    home: (to: RouteLocationRaw) => router.navigate(to, 'root', 'replace'),
  };
}
