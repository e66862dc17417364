import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test as base, type Page } from '@playwright/test';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { DriverService } from 'selenium-webdriver/remote/index.js';
import { COURT_API_URL } from '../harness/addresses';
import { startBackend, type Backend } from '../harness/backend';
import { Bridge } from '../harness/bridge';
import { bridgeScript } from '../harness/bridge-script';
import { SMALL_PHONE, USER_AGENTS } from '../harness/browser-options';
import { LeakFinder } from '../harness/leaks';
import { createPlugins } from '../harness/plugins';
import { startNetwork } from './network';

const ZONE = 'America/New_York';
const CALL_NATIVE = `const callNative = (body) => fetch('/native', { method: 'POST', body }).then((reply) => reply.text());`;

const notInWebKit = () => Promise.reject(new Error('The WebKit phone cannot do this'));

async function startBrowser(proxy: string, folder: string) {
  // The toolbar would otherwise keep the window wider than a phone.
  mkdirSync(join(folder, 'gtk-3.0'), { recursive: true });
  writeFileSync(join(folder, 'gtk-3.0/gtk.css'), '* { min-width: 0; padding: 0; margin: 0; font-size: 1px; }');
  const service = new DriverService.Builder('/usr/bin/WebKitWebDriver')
    .setLoopback(true)
    .setEnvironment({ ...process.env, XDG_CONFIG_HOME: folder, TZ: ZONE } as Record<string, string>)
    .build();
  const driver = await new Builder()
    .usingServer(await service.start())
    .withCapabilities({
      browserName: 'MiniBrowser',
      proxy: { proxyType: 'manual', httpProxy: proxy, sslProxy: proxy },
      'webkitgtk:browserOptions': { args: ['--automation', `--user-agent=${USER_AGENTS.ios}`] },
    })
    .build();
  const { width, height } = SMALL_PHONE.viewport;
  const toolbar = await driver.executeScript<number>('return outerHeight - innerHeight');
  await driver
    .manage()
    .window()
    .setRect({ width, height: height + toolbar });
  return { driver, stop: () => driver.quit().finally(() => service.kill()) };
}

type IPhone = ReturnType<typeof createPlugins> & { driver: WebDriver; leaks: LeakFinder };

/** The phone bundle in WebKitGTK, over the simulated iPhone's plugins. It has no in-app browser and no clock. */
export const test = base.extend<{ iPhone: IPhone }, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  async iPhone({ backend }, use, info) {
    // The bridge needs only this much of a page.
    const page = { evaluate: (source: string) => browser.driver.executeScript(source) } as unknown as Page;
    const leaks = new LeakFinder([COURT_API_URL]);
    const bridge = new Bridge(page, 'ios', leaks);
    const plugins = createPlugins({
      ...{ platform: 'ios', androidVersion: 16, zone: ZONE, isOnline: true, now: Date.now },
      ...{ page, bridge, leaks, servers: backend, killNow: notInWebKit, newWebViewContext: notInWebKit },
    });
    bridge.plugins = Object.values(plugins);
    const network = await startNetwork(backend, {
      startPage() {
        bridge.connect();
        return `{ ${CALL_NATIVE} ${bridgeScript('ios', bridge.plugins)} }`;
      },
      answer: (call) => bridge.answer(JSON.parse(call)),
    });
    const browser = await startBrowser(network.address, info.outputPath());

    await use({ ...plugins, driver: browser.driver, leaks });

    bridge.disconnect();
    await browser.stop().finally(network.stop);
    expect(bridge.lostCalls, 'Calls that WebKit cannot clone').toEqual([]);
    expect(plugins.crashReports.reports, 'Crash reports').toEqual([]);
    expect(leaks.find(), 'Places that an A-Number reached').toEqual([]);
  },
});
