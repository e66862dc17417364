import { randomUUID } from 'node:crypto';
import { expect, type BrowserContext, type Page } from '@playwright/test';
import { COURT_SITE_URL } from '../addresses';
import type { Device, Options } from '../plugin';

const NAME = 'CapgoInAppBrowser';

const MESSAGE_BRIDGE = `window.mobileApp = {
  postMessage: (message) => void postToNative(typeof message === 'string' ? message : JSON.stringify(message)),
};`;

function readMessage(text: string) {
  try {
    const message = JSON.parse(text);
    if (message?.constructor === Object) return message;
  } catch {
    // Passed on as it came, like any other message that is not an object.
  }
  return { rawMessage: text };
}

/** The Capgo in-app browser, as a real second page with storage of its own. */
export function inAppBrowser(device: Device) {
  const isAndroid = device.platform === 'android';
  let storage: BrowserContext | undefined;
  let view: { id: string; page: Page; options: Options; isPresented: boolean } | undefined;
  let opening: Promise<unknown> = Promise.resolve();

  /** The plugin writes these to the phone's log, whatever `loggingBehavior` says. */
  function log(line: string) {
    plugin.log.push(line);
    device.leaks.record('device log', line);
  }

  function openView() {
    if (!view) throw new Error('WebView is not initialized');
    return view;
  }

  /** The caller hears neither what a script returns nor what it throws. */
  const runScript = (page: Page, code: string) => page.evaluate(`${code}\n;undefined`).catch(() => undefined);

  async function openWebView(options: Options) {
    const { url, preShowScript, preShowScriptInjectionTime, isPresentAfterPageLoad } = options;
    if (preShowScript && !isPresentAfterPageLoad) {
      throw new Error('preShowScript requires isPresentAfterPageLoad to be true');
    }
    storage ??= await device.newWebViewContext();
    await storage.setOffline(!device.isOnline);
    const page = await storage.newPage();
    const id = randomUUID();
    const emit = (eventName: string, data = {}) => device.bridge.emit(NAME, eventName, { ...data, id });
    const opened = { id, page, options, isPresented: false };
    view = opened;

    await page.exposeFunction('postToNative', (text: string) => {
      log(`Received message from JavaScript: ${text}`);
      void emit('messageFromWebview', readMessage(text));
    });
    const isEarly = preShowScriptInjectionTime === 'documentStart';
    await page.addInitScript(`${MESSAGE_BRIDGE}\n${(isEarly && preShowScript) || ''}`);
    if (preShowScript && !isAndroid) log(`PreShowScript script: ${preShowScript}`);
    page.on('framenavigated', (frame) => frame === page.mainFrame() && emit('urlChangeEvent', { url: frame.url() }));
    page.on('load', async () => {
      // iOS has no error page, and never shows a view whose first load failed.
      if (!isAndroid && page.url().startsWith('chrome-error:')) return;
      if (preShowScript && !isEarly) await runScript(page, preShowScript);
      await emit('browserPageLoaded');
    });

    const loading = page.goto(url).then(
      () => true,
      () => emit('pageLoadError').then(() => false),
    );
    if (isPresentAfterPageLoad && isAndroid && !(await loading)) {
      view = undefined;
      await page.close();
      throw new Error('Initial page load failed: net::ERR_INTERNET_DISCONNECTED');
    }
    void loading.then((hasLoaded) => (opened.isPresented = hasLoaded && !options.hidden));
    return { id };
  }

  async function close() {
    await opening;
    const { id, page, options } = openView();
    view = undefined;
    const url = page.url();
    // On Android this option spares local storage.
    if (options.persistWebViewData === false && !isAndroid) await clearData(page);
    await page.close();
    await device.bridge.emit(NAME, 'closeEvent', { id, url });
  }

  async function clearData(page: Page) {
    await runScript(page, 'localStorage.clear(); sessionStorage.clear()');
    // Android's cookie jar is shared with the app's own web view, so the plugin leaves it.
    if (!isAndroid) await page.context().clearCookies();
  }

  const plugin = {
    name: NAME,
    log: [] as string[],
    /** Addresses handed to the system's browser. */
    openedOutside: [] as string[],
    get isOpen() {
      return view !== undefined;
    },

    methods: {
      open: ({ url }: Options) => void plugin.openedOutside.push(url),
      openWebView(options: Options) {
        const opened = openWebView(options);
        opening = opened.catch(() => undefined);
        return opened;
      },
      setUrl: ({ url }: Options) =>
        void openView()
          .page.goto(url)
          .catch(() => undefined),
      reload: () =>
        void openView()
          .page.reload()
          .catch(() => undefined),
      executeScript: ({ code }: Options) => void runScript(openView().page, code),
      close: () => (view || !isAndroid ? close() : undefined),
      /** Reaches only a web view that is still open. */
      clearAllBrowsingData: () => view && clearData(view.page),
      clearCookies: ({ url }: Options) =>
        openView()
          .page.context()
          .clearCookies({ domain: new URL(url).hostname }),
    },

    mayHoldANumber: (methodName: string) =>
      methodName === 'executeScript' && view?.page.url().startsWith(`${COURT_SITE_URL}/`) === true,

    onKill() {
      void view?.page.close();
      view = undefined;
    },

    /** Waits until the person sees a page, and gives it. */
    async shownPage() {
      await expect.poll(() => view?.isPresented, { message: 'The in-app browser is shown' }).toBe(true);
      return view!.page;
    },

    /** The person taps the toolbar's close button. */
    async closeByHand() {
      const shown = openView();
      if (shown.options.closeAction !== 'hide') return close();
      shown.isPresented = false;
      await device.bridge.emit(NAME, 'hideEvent', { id: shown.id, url: shown.page.url() });
    },

    /** Android's back button closes the page, whatever `closeAction` says. */
    async pressBack() {
      if (!openView().options.disableGoBackOnNativeApplication) await close();
    },

    /** What pages have left in the web view's local storage. */
    async leftoverData() {
      return (await storage?.storageState())?.origins.flatMap(({ localStorage }) => localStorage) ?? [];
    },
  };
  return plugin;
}
