import type { Device } from '../plugin';
import { app } from './app';
import { calendar } from './calendar';
import { http } from './http';
import { inAppBrowser } from './in-app-browser';
import { keyboard } from './keyboard';
import { localNotifications } from './local-notifications';
import { network } from './network';
import { preferences } from './preferences';
import { purchases } from './purchases';
import { sqlite } from './sqlite';
import { systemBars } from './system-bars';

/** Each plugin is a member of the phone, under its name here. */
export const createPlugins = (device: Device) => ({
  app: app(device),
  browser: inAppBrowser(device),
  calendar: calendar(device),
  database: sqlite(device),
  http: http(device),
  keyboard: keyboard(device),
  network: network(device),
  notifications: localNotifications(device),
  preferences: preferences(),
  purchases: purchases(device),
  systemBars: systemBars(device),
});
