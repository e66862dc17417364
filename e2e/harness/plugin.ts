import type { BrowserContext, Page } from '@playwright/test';
import type { Servers } from './addresses';
import type { Bridge } from './bridge';
import type { Platform } from './browser-options';
import type { LeakFinder } from './leaks';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- Whatever JSON the page sends.
export type Options = Record<string, any>;

/** The native side of one plugin. Beside these members it has whatever tests need to see and set. */
export interface NativePlugin {
  name: string;
  /** What a method returns resolves the call, and what it throws rejects it. A method left out is UNIMPLEMENTED. */
  methods: Record<string, (options: Options) => unknown>;
  /** Methods that take a listener. Each hears the event that has its name. */
  callbacks?: string[];
  /** Runs in the app's page before the app does. */
  script?: string;
  /** Exempts one call and its result from the search for leaks. */
  mayHoldANumber?(methodName: string, options: Options): boolean;
  /** Forgets what lives in the app's process. */
  onKill?(): void;
}

/** What a plugin can use of the phone. */
export interface Device {
  readonly platform: Platform;
  /** The oldest Android that the app runs on, or the latest. */
  readonly androidVersion: 7 | 16;
  readonly page: Page;
  readonly bridge: Bridge;
  readonly servers: Servers;
  readonly leaks: LeakFinder;
  readonly zone: string;
  isOnline: boolean;
  now(): number;
  killNow(): Promise<void>;
  /** A web view with its own storage, watched like the app's. */
  newWebViewContext(): Promise<BrowserContext>;
}

export class NativeError extends Error {
  constructor(
    message: string,
    readonly code?: string,
    readonly data?: unknown,
  ) {
    super(message);
  }
}

/** What Capacitor answers for a method that this version of the system lacks. */
export const unavailable = () => new NativeError('not available', 'UNAVAILABLE');

/** A system permission, which the person is asked for once. */
export class Permission {
  state: 'prompt' | 'granted' | 'denied' = 'prompt';
  /** What the person taps when asked. */
  answer: 'granted' | 'denied' = 'granted';
  timesAsked = 0;

  request() {
    if (this.state === 'prompt') {
      this.timesAsked += 1;
      this.state = this.answer;
    }
    return this.state;
  }
}
