import { SMALL_PHONE } from '../browser-options';
import type { Device, Options } from '../plugin';

const KEYBOARD_HEIGHT = 280;

export function keyboard({ bridge, page, platform }: Device) {
  async function announce(eventName: string, data: object) {
    await bridge.run(`Capacitor.triggerEvent('${eventName}', 'window', ${JSON.stringify(data)})`);
    await bridge.emit('Keyboard', eventName, data);
  }

  /** The web view shrinks by the keyboard's height, as in the plugin's native resize mode. */
  async function setShown(isShown: boolean) {
    if (plugin.isShown === isShown) return;
    plugin.isShown = isShown;
    const [verb, data] = isShown ? ['Show', { keyboardHeight: KEYBOARD_HEIGHT }] : ['Hide', {}];
    const { width, height } = SMALL_PHONE.viewport;
    await announce(`keyboardWill${verb}`, data);
    await page.setViewportSize({ width, height: isShown ? height - KEYBOARD_HEIGHT : height });
    await announce(`keyboardDid${verb}`, data);
  }

  const iosOnly = {
    getResizeMode: () => ({ mode: 'native' }),
    setAccessoryBarVisible: ({ isVisible }: Options) => void (plugin.hasDoneKey = isVisible),
    setScroll: () => undefined,
    setStyle: () => undefined,
  };

  const plugin = {
    name: 'Keyboard',
    isShown: false,
    /** The plugin hides the bar that holds it each time that the app starts. */
    hasDoneKey: false,
    onKill: () => void (plugin.hasDoneKey = false),
    methods: { hide: () => setShown(false), ...(platform === 'ios' ? iosOnly : { show: () => setShown(true) }) },
    show: () => setShown(true),
    hide: () => setShown(false),
  };
  return plugin;
}
