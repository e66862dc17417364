import type { Device } from '../plugin';
import { app } from './app';
import { calendar } from './calendar';
import { crashlytics } from './crashlytics';
import { firebaseMessaging } from './firebase-messaging';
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
export function createPlugins(device: Device) {
  const notifications = localNotifications(device);
  return {
    app: app(device),
    browser: inAppBrowser(device),
    calendar: calendar(device),
    crashReports: crashlytics(),
    database: sqlite(device),
    http: http(device),
    keyboard: keyboard(device),
    network: network(device),
    notifications,
    preferences: preferences(),
    purchases: purchases(device),
    push: firebaseMessaging(device, notifications.permission),
    systemBars: systemBars(device),
  };
}
