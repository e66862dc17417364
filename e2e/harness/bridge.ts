import type { Page } from '@playwright/test';
import { APP_URL } from './addresses';
import { bridgeScript } from './bridge-script';
import type { Platform } from './browser-options';
import type { LeakFinder } from './leaks';
import { NativeError, type NativePlugin, type Options } from './plugin';

export interface Call {
  callbackId: string;
  pluginId: string;
  methodName: string;
  options: Options;
  /** Set on what is left of a call that WebKit could not clone. */
  isLost?: boolean;
}

type Interceptor = (options: Options, proceed: () => Promise<unknown>) => unknown;

/** The native end of Capacitor's bridge. The page's end is Capacitor's own script. */
export class Bridge {
  readonly calls: Call[] = [];
  /** Calls that an iPhone would drop without a word. A test fails if any is left here when it ends. */
  readonly lostCalls: string[] = [];
  /** The message of each call that a plugin rejected. */
  readonly rejections: string[] = [];
  wasIntercepted = false;
  /** Goes up each time that the app's process ends. */
  process = 0;
  plugins: NativePlugin[] = [];
  private listeners: Call[] = [];
  private retained: { pluginId: string; eventName: string; data: unknown }[] = [];
  private readonly interceptors = new Map<string, Interceptor>();
  private isConnected = false;

  constructor(
    private readonly page: Page,
    private readonly platform: Platform,
    private readonly leaks: LeakFinder,
  ) {}

  async install(plugins: NativePlugin[]) {
    this.plugins = plugins;
    this.page.on('request', (request) => {
      if (request.isNavigationRequest() && request.url().startsWith(APP_URL)) this.connect();
    });
    await this.page.exposeFunction('callNative', async (json: string) =>
      JSON.stringify(await this.answer(JSON.parse(json))),
    );
    await this.page.addInitScript(`if (location.origin === '${APP_URL}') { ${bridgeScript(this.platform, plugins)} }`);
  }

  /** The app's page is loading, and has no listeners yet. */
  connect() {
    this.listeners = [];
    this.isConnected = true;
  }

  /** The app's process has ended: whatever its page still asks goes unheard. */
  disconnect() {
    this.isConnected = false;
    this.process += 1;
    this.listeners = [];
    for (const plugin of this.plugins) plugin.onKill?.();
  }

  /** Puts a function in front of one method, to fail, delay or change it. Returns the way to remove it. */
  intercept(pluginId: string, methodName: string, interceptor: Interceptor) {
    const plugin = this.plugins.find(({ name }) => name === pluginId);
    if (!plugin?.methods[methodName]) throw new Error(`This phone has no ${pluginId}.${methodName}`);
    this.wasIntercepted = true;
    this.interceptors.set(`${pluginId}.${methodName}`, interceptor);
    return () => void this.interceptors.delete(`${pluginId}.${methodName}`);
  }

  /** Makes one method reject. Returns the way to mend it. */
  fail(pluginId: string, methodName: string, error = new NativeError('The phone refused.')) {
    return this.intercept(pluginId, methodName, () => Promise.reject(error));
  }

  /** Makes one method never answer. Returns the way to mend it for later calls. */
  stall(pluginId: string, methodName: string) {
    return this.intercept(pluginId, methodName, () => new Promise(() => undefined));
  }

  hasListener(pluginId: string, eventName: string) {
    return this.listenersOf(pluginId, eventName).length > 0;
  }

  /** With `retain`, an event that nobody hears waits for the first listener, as the tap that starts the app does. */
  async emit(pluginId: string, eventName: string, data: unknown = {}, { retain = false } = {}) {
    this.leaks.record(`${pluginId} event ${eventName}`, data);
    const listeners = this.listenersOf(pluginId, eventName);
    if (listeners.length === 0 && retain) this.retained.push({ pluginId, eventName, data });
    for (const listener of listeners) await this.run(`Capacitor.fromNative(${JSON.stringify(event(listener, data))})`);
  }

  /** Like a web view, says nothing when the page has gone meanwhile. */
  async run(script: string) {
    if (this.isConnected) await this.page.evaluate(script).catch(() => undefined);
  }

  /** For plugins that answer at once: waits until the page has had their replies, and asked them nothing more. */
  async untilQuiet(...plugins: NativePlugin[]) {
    const count = () => this.calls.filter(({ pluginId }) => plugins.some(({ name }) => name === pluginId)).length;
    let before;
    do {
      before = count();
      await this.roundTrip();
    } while (count() > before);
  }

  /** Twice, since a reply that is being sent may fall behind the first. */
  private async roundTrip() {
    await this.run('0');
    await this.run('0');
  }

  private listenersOf(pluginId: string, eventName: string) {
    return this.listeners.filter((call) => call.pluginId === pluginId && call.options.eventName === eventName);
  }

  /** The replies that the page gets for one call. */
  async answer(call: Call) {
    const { callbackId, pluginId, methodName, options = {} } = call;
    const plugin = this.plugins.find(({ name }) => name === pluginId);
    if (call.isLost) this.lostCalls.push(`${pluginId}.${methodName}`);
    if (!plugin || !this.isConnected || call.isLost) return [];
    const { process } = this;
    this.calls.push(call);
    if (methodName === 'addListener') return this.addListener(call);
    if (plugin.callbacks?.includes(methodName))
      return this.addListener({ ...call, options: { eventName: methodName } });
    if (methodName === 'removeListener') {
      this.listeners = this.listeners.filter((listener) => listener.callbackId !== options.callbackId);
      return [];
    }

    const name = `${pluginId}.${methodName}`;
    const isPrivate = plugin.mayHoldANumber?.(methodName, options);
    if (!isPrivate) this.leaks.record(name, options);
    const proceed = async () => {
      if (methodName !== 'removeAllListeners') return plugin.methods[methodName]!(options);
      this.listeners = this.listeners.filter((listener) => listener.pluginId !== pluginId);
      return undefined;
    };
    let outcome;
    try {
      const interceptor = this.interceptors.get(name);
      outcome = { success: true, data: await (interceptor ? interceptor(options, proceed) : proceed()) };
    } catch (error) {
      const { message, code, data } = error as NativeError;
      this.rejections.push(message);
      outcome = { success: false, error: { message, code, data } };
    }
    if (!isPrivate) this.leaks.record(`${name} result`, outcome);
    return process === this.process ? [{ callbackId, pluginId, methodName, ...outcome }] : [];
  }

  private addListener(call: Call) {
    this.listeners.push(call);
    const waiting = this.retained.filter(
      ({ pluginId, eventName }) => pluginId === call.pluginId && eventName === call.options.eventName,
    );
    this.retained = this.retained.filter((retained) => !waiting.includes(retained));
    return waiting.map(({ data }) => event(call, data));
  }
}

function event({ callbackId, pluginId, methodName }: Call, data: unknown) {
  return { callbackId, pluginId, methodName, success: true, save: true, data };
}
