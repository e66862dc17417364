import type { inAppBrowser } from './in-app-browser';

/** The app's own Android plugin, which erases every site's storage and cookies. */
export const webData = (browser: ReturnType<typeof inAppBrowser>) => ({
  name: 'WebData',
  methods: { clear: () => browser.eraseStorage() },
});
