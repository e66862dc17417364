import type { Device } from '../plugin';

export function app(device: Device) {
  const { bridge, page, platform } = device;

  async function setActive(isActive: boolean) {
    plugin.isActive = isActive;
    const change = isActive ? 'resume' : 'pause';
    await bridge.run(`
      Object.defineProperties(document, {
        hidden: { value: ${!isActive}, configurable: true },
        visibilityState: { value: '${isActive ? 'visible' : 'hidden'}', configurable: true },
      });
      document.dispatchEvent(new Event('visibilitychange'));
      Capacitor.triggerEvent('${change}', 'document');`);
    await bridge.emit('App', 'appStateChange', { isActive });
    await bridge.emit('App', change);
  }

  const androidOnly = {
    exitApp: () => void device.kill(),
    minimizeApp: () => setActive(false),
  };

  const plugin = {
    name: 'App',
    isActive: true,
    methods: {
      getInfo: () => ({ name: 'Case Tracker', id: 'org.example.casetracker', build: '1', version: '1.0.0' }),
      getState: () => ({ isActive: plugin.isActive }),
      getLaunchUrl: () => undefined,
      ...(platform === 'android' && androidOnly),
    },
    onKill() {
      plugin.isActive = true;
    },

    sendToBackground: () => setActive(false),
    resume: () => setActive(true),

    /** Android's back button. Ionic hears it only while the app listens to this plugin. */
    async pressBack() {
      const canGoBack = await page.evaluate('navigation.canGoBack');
      if (bridge.hasListener('App', 'backButton')) {
        await bridge.emit('App', 'backButton', { canGoBack });
        await bridge.run(`Capacitor.triggerEvent('backbutton', 'document')`);
      } else if (canGoBack) {
        await page.goBack();
      }
    },
  };
  return plugin;
}
