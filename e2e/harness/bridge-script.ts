import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import type { Platform } from './browser-options';
import type { NativePlugin } from './plugin';

const NATIVE_BRIDGE: Record<Platform, string> = {
  android: '@capacitor/android/capacitor/src/main/assets/native-bridge.js',
  ios: '@capacitor/ios/Capacitor/Capacitor/assets/native-bridge.js',
};

const TRANSPORT: Record<Platform, string> = {
  android: 'window.androidBridge = { postMessage: send };',
  // WebKit drops a message that holds a function, an AbortSignal or a Proxy, and so any reactive object.
  // iOS asks through prompt() whether to patch cookies and fetch.
  ios: `const postMessage = (call) => {
          try {
            call = structuredClone(call);
          } catch {
            call = { pluginId: call.pluginId, methodName: call.methodName, isLost: true };
          }
          send(JSON.stringify(call));
        };
        window.webkit = { messageHandlers: { bridge: { postMessage } } };
        window.prompt = () => 'false';`,
};

const header = ({ name, methods, callbacks = [] }: NativePlugin) => ({
  name,
  methods: [
    ...[...Object.keys(methods), 'removeAllListeners'].map((method) => ({ name: method, rtype: 'promise' })),
    ...callbacks.map((method) => ({ name: method, rtype: 'callback' })),
    { name: 'addListener' },
    { name: 'removeListener' },
  ],
});

/** What a phone runs in the page before the app. It needs a `callNative`, which takes a call and gives its replies, as JSON. */
export const bridgeScript = (platform: Platform, plugins: NativePlugin[]) => `
  const send = (json) => callNative(json).then((replies) => JSON.parse(replies).forEach((reply) => Capacitor.fromNative(reply)));
  ${TRANSPORT[platform]}
  window.Capacitor = { DEBUG: false, isLoggingEnabled: false, Plugins: {} };
  window.Capacitor.PluginHeaders = ${JSON.stringify(plugins.map(header))};
  ${readFileSync(createRequire(import.meta.url).resolve(NATIVE_BRIDGE[platform]), 'utf8')}
  ${plugins.map(({ script }) => script).join('\n')}
`;
