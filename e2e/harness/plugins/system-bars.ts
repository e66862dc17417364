import type { Device, Options } from '../plugin';

export function systemBars({ page, platform }: Device) {
  const plugin = {
    name: 'SystemBars',
    style: 'DEFAULT',
    methods: {
      setStyle({ style }: Options) {
        plugin.style = style;
      },
    },

    /** Puts the running app under a status bar and a home bar. iOS tells it through env(), Android through variables. */
    async cover(insets = { top: 47, bottom: 34 }) {
      if (platform === 'ios') {
        const devTools = await page.context().newCDPSession(page);
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        return;
      }
      await page.evaluate((sides) => {
        for (const [side, size] of Object.entries({ left: 0, right: 0, ...sides })) {
          document.documentElement.style.setProperty(`--safe-area-inset-${side}`, `${size}px`);
        }
      }, insets);
    },
  };
  return plugin;
}
