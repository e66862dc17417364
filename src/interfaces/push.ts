export type PushPermission = 'granted' | 'denied' | 'prompt';

export interface PushListeners {
  onToken: (token: string) => void;
  /** A push came while the app was open. Its data is not checked yet. */
  onMessage: (data: unknown) => void;
  onTap: (data: unknown) => void;
}

export interface PushPlatform {
  listen(listeners: PushListeners): Promise<void>;
  /** Names the channel that Android lists in the app's notification settings. */
  nameChannel(name: string): Promise<void>;
  checkPermission(): Promise<PushPermission>;
  askPermission(): Promise<PushPermission>;
  /** Null while the phone has none. It then comes through `onToken`. */
  getToken(): Promise<string | null>;
  /** Firebase then makes no token by itself, until `getToken` is next called. */
  stopTokens(): Promise<void>;
  deleteToken(): Promise<void>;
}
