import type {NotificationContent} from '../../../domain/notifications/notification';

/** Receives the server's pushes. Each `subscribeTo…` returns a function that unsubscribes. */
export type PushMessaging = {
  /** Turns delivery on. Resolves to null while the device has no token. */
  getToken: () => Promise<string | null>;
  /** Turns delivery off at once, then invalidates the token. Rejects without a network. */
  deleteToken: () => Promise<void>;
  subscribeToTokenChanges: (listener: () => void) => () => void;
  subscribeToForegroundPushes: (listener: (push: NotificationContent) => void) => () => void;
  /** Also reports a tap that came before the call, such as the one that started the app. */
  subscribeToTaps: (listener: (link: string) => void) => () => void;
};
