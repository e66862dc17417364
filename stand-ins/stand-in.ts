import { z } from 'zod';
import type { App } from '../server/interfaces/http';
import type { Environment } from '../server/interfaces/settings';
import type { Html } from './html';

/** A reply that a control route sets. */
export const replySchema = z.object({ status: z.int().min(200).max(599).default(200), body: z.unknown().optional() });
export type Reply = z.infer<typeof replySchema>;

export interface StandInContext {
  /** The stand-ins' own address. */
  url: string;
  /** The address of the app and its API. */
  serverUrl: string;
  dataDir: string;
  /** Makes every receipt due, and returns when the server's jobs have checked them and sent the pushes. */
  checkNow: () => Promise<void>;
}

export interface StandIn {
  /** The settings that point the server at this stand-in. */
  settings?: Environment;
  /** Its part of the control page. */
  section?: { title: string; render: () => Html };
}

/** Adds a stand-in's routes to a scope of its own. */
export type StandInSetup = (app: App, context: StandInContext) => StandIn | Promise<StandIn>;
